import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';

interface StepProgressProps {
  label: string;
  /** One-based. */
  currentStep: number;
  stepCount: number;
}

export function StepProgress({
  label,
  currentStep,
  stepCount,
}: StepProgressProps): ReactElement {
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={currentStep}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.step, index < currentStep && styles.reachedStep]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  row: { flexDirection: 'row', gap: 6 },
  step: {
    flex: 1,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  reachedStep: { backgroundColor: colors.brand },
}));
