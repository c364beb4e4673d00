import { useEffect, useRef, type Ref } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

interface ErrorScroller {
  scrollRef: Ref<ScrollView>;
  /** For onLayout of a direct child of the scroll view. */
  handleTargetLayout: (event: LayoutChangeEvent) => void;
}

/** Reveals the error of a field that, unlike a text input, cannot take the focus. */
export function useScrollToError(error: unknown): ErrorScroller {
  const scrollRef = useRef<ScrollView>(null);
  const targetY = useRef(0);

  useEffect(() => {
    if (error) {
      scrollRef.current?.scrollTo({ y: targetY.current });
    }
  }, [error]);

  return {
    scrollRef,
    handleTargetLayout(event) {
      targetY.current = event.nativeEvent.layout.y;
    },
  };
}
