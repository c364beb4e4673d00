import { useEffect, useState } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const OPEN_SPRING = {
  mass: 1,
  stiffness: 320,
  damping: 32,
  overshootClamping: true,
};
const CLOSE_TIMING = { duration: 220 };
const RESTORE_DELAY_MS = 200;
const DISMISS_DISTANCE = 100;
/** Points per second. */
const DISMISS_VELOCITY = 800;

interface SheetAnimationOptions {
  isVisible: boolean;
  isDismissible: boolean;
  onClose: () => void;
}

interface SheetAnimation {
  /** Stays true until the closing animation ends. */
  isMounted: boolean;
  dragGesture: PanGesture;
  sheetStyle: AnimatedStyle<ViewStyle>;
  backdropStyle: AnimatedStyle<ViewStyle>;
}

export function useSheetAnimation({
  isVisible,
  isDismissible,
  onClose,
}: SheetAnimationOptions): SheetAnimation {
  const { height: hiddenOffset } = useWindowDimensions();
  const offset = useSharedValue(hiddenOffset);
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (isVisible) {
      offset.set(withSpring(0, OPEN_SPRING));
    } else if (isMounted) {
      // The callback also runs on interruption; a reopened sheet stays mounted.
      offset.set(
        withTiming(hiddenOffset, CLOSE_TIMING, () => {
          scheduleOnRN(setIsMounted, false);
        }),
      );
    }
  }, [hiddenOffset, isMounted, isVisible, offset]);

  const dragGesture = usePanGesture({
    testID: 'sheet-drag',
    enabled: isVisible && isDismissible,
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      offset.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        // If onClose hides the sheet, the closing animation replaces this spring.
        offset.set(withDelay(RESTORE_DELAY_MS, withSpring(0, OPEN_SPRING)));
        scheduleOnRN(onClose);
      } else {
        offset.set(withSpring(0, OPEN_SPRING));
      }
    },
  });

  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: 1 - offset.get() / hiddenOffset,
  }));

  return { isMounted, dragGesture, sheetStyle, backdropStyle };
}
