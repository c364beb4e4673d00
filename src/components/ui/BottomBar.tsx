import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';

interface BottomBarProps {
  children: ReactNode;
}

export function BottomBar({ children }: BottomBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.md),
  };

  return <View style={[styles.bar, insetStyle]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: sizes.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
