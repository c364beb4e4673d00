import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { spacing } from '../../theme/tokens';
import type { ColumnProps } from './Column';

interface RowProps extends ColumnProps {
  wrap?: boolean;
}

export function Row({
  gap = 'none',
  align = 'center',
  justify,
  flex,
  wrap = false,
  style,
  ...viewProps
}: RowProps): ReactElement {
  const layoutStyle: ViewStyle = {
    flex,
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };

  return <View style={[layoutStyle, style]} {...viewProps} />;
}
