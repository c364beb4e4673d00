import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clampTransform,
  IDENTITY_TRANSFORM,
  zoomAtPoint,
  type ZoomFrame,
} from './zoomTransform';

const DOUBLE_TAP_SCALE = 2.5;
const MAXIMUM_TAP_DISTANCE = 24;

interface ZoomOptions {
  frame: ZoomFrame;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

interface ZoomGesture {
  gesture: ComposedGesture;
  zoomStyle: AnimatedStyle<ViewStyle>;
}

export function useZoomGesture({
  frame,
  isZoomed,
  onZoomChange,
}: ZoomOptions): ZoomGesture {
  const transform = useSharedValue({ ...IDENTITY_TRANSFORM });

  useEffect(() => {
    if (!isZoomed) {
      transform.set(withTiming({ ...IDENTITY_TRANSFORM }));
    }
  }, [isZoomed, transform]);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const current = transform.get();
      const focalPoint = { x: focalX, y: focalY };
      transform.set(
        zoomAtPoint(current, current.scale * scaleChange, focalPoint, frame),
      );
    },
    onDeactivate: () => {
      scheduleOnRN(onZoomChange, transform.get().scale > 1);
    },
  });

  // At the original size a drag belongs to the pager.
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(
        clampTransform({ scale, x: x + changeX, y: y + changeY }, frame),
      );
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAXIMUM_TAP_DISTANCE,
    onActivate: tapPoint => {
      const scale = isZoomed ? 1 : DOUBLE_TAP_SCALE;
      transform.set(
        withTiming({ ...zoomAtPoint(transform.get(), scale, tapPoint, frame) }),
      );
      scheduleOnRN(onZoomChange, !isZoomed);
    },
  });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture: useSimultaneousGestures(pinch, pan, doubleTap), zoomStyle };
}
