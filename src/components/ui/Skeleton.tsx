import { useEffect, type ReactElement } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { Theme } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';

const PULSE_OPACITY = 0.45;
const PULSE_TIMING = { duration: 800 };
const REPEAT_FOREVER = -1;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: keyof Theme['radii'] | 'none';
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width = '100%',
  height = 16,
  radius = 'small',
  style,
}: SkeletonProps): ReactElement {
  const { colors, radii } = useTheme();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const blockStyle = {
    width,
    height,
    borderRadius: radius === 'none' ? 0 : radii[radius],
    backgroundColor: colors.border,
  };

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(
        withRepeat(
          withTiming(PULSE_OPACITY, PULSE_TIMING),
          REPEAT_FOREVER,
          true,
        ),
      );
    }
  }, [isMotionReduced, opacity]);

  return <Animated.View style={[blockStyle, style, pulseStyle]} />;
}
