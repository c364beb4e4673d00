import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const FADE_IN = { duration: 150 };
const FADE_OUT = { duration: 900 };

interface FlashOnChangeProps {
  value: string | number | null;
  /** The owner of `value`. A recycled list cell gets a new one and does not flash. */
  itemId: string;
  children: ReactNode;
}

export function FlashOnChange({
  value,
  itemId,
  children,
}: FlashOnChangeProps): ReactElement {
  const { tones } = useTheme();
  const previous = useRef({ itemId, value });
  const opacity = useSharedValue(0);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const fillStyle = { backgroundColor: tones.brand.background };

  useEffect(() => {
    if (previous.current.itemId !== itemId) {
      opacity.set(0);
    } else if (previous.current.value !== value) {
      opacity.set(
        withSequence(withTiming(1, FADE_IN), withTiming(0, FADE_OUT)),
      );
    }
    previous.current = { itemId, value };
  }, [itemId, opacity, value]);

  return (
    <View style={styles.container}>
      <Animated.View
        testID="flash-tint"
        style={[styles.tint, fillStyle, opacityStyle]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'flex-start' },
  tint: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -spacing.xs,
    right: -spacing.xs,
    borderRadius: radii.small,
  },
});
