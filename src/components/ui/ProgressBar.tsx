import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1; other values are clamped. */
  progress: number;
  /** Draws the bar in white, for use on a photo or a solid fill. */
  isOnFill?: boolean;
}

export function ProgressBar({
  label,
  progress,
  isOnFill = false,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  const widthStyle: ViewStyle = { width: `${percent}%` };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isOnFill && styles.trackOnFill]}
    >
      <View style={[styles.bar, isOnFill && styles.barOnFill, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: {
    alignSelf: 'stretch',
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
  },
  trackOnFill: { backgroundColor: colors.onFillTint },
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.brand },
  barOnFill: { backgroundColor: colors.onFill },
}));
