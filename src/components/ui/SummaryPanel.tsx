import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';

interface SummaryPanelProps {
  children: ReactNode;
}

export function SummaryPanel({ children }: SummaryPanelProps): ReactElement {
  const styles = useStyles();

  return <View style={styles.panel}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  panel: {
    gap: 6,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    backgroundColor: colors.muted,
  },
}));
