import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, type Spacing } from '../../theme/tokens';

interface ScrollContentProps extends ScrollViewProps {
  gap?: Spacing;
  gutter?: Spacing;
  ref?: Ref<ScrollView>;
}

export function ScrollContent({
  gap = 'md',
  gutter = 'lg',
  contentContainerStyle,
  ...scrollViewProps
}: ScrollContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const contentStyle = {
    flexGrow: 1,
    gap: spacing[gap],
    paddingHorizontal: spacing[gutter],
    paddingBottom: insets.bottom + spacing.lg,
  };

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}
