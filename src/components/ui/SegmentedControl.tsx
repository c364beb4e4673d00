import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { CountBadge } from './CountBadge';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
  hasDot?: boolean;
  badgeCount?: number;
}

interface SegmentedControlProps<Value extends string> {
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.touchTarget,
              options.length === 2 && styles.equalWidth,
            ]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.hasDot && <View style={styles.dot} />}
              <Text
                variant="bodyStrong"
                tone={isSelected ? 'neutral' : 'muted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {option.label}
              </Text>
              <CountBadge count={option.badgeCount ?? 0} />
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.muted,
  },
  // Three labels fit a 320-point screen only when each width follows its label.
  touchTarget: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  equalWidth: { flexBasis: 0 },
  segment: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field - spacing.xs,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.control },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  label: { flexShrink: 1 },
}));
