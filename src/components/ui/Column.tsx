import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type Spacing } from '../../theme/tokens';

export interface ColumnProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({
  gap = 'none',
  align,
  justify,
  flex,
  style,
  ...viewProps
}: ColumnProps): ReactElement {
  const layoutStyle: ViewStyle = {
    flex,
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };

  return <View style={[layoutStyle, style]} {...viewProps} />;
}
