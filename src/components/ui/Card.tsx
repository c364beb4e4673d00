import type { ReactElement } from 'react';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing, type Spacing } from '../../theme/tokens';
import { Column, type ColumnProps } from './Column';

interface CardProps extends ColumnProps {
  padding?: Spacing;
}

export function Card({
  padding = 'lg',
  style,
  ...columnProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const paddingStyle = {
    paddingVertical: spacing[padding],
    paddingHorizontal: spacing[padding],
  };

  return <Column style={[styles.card, paddingStyle, style]} {...columnProps} />;
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
