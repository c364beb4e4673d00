import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import type { MediaItem } from '../../services/generatedApi';

interface MediaPagerProps {
  media: MediaItem[];
  activeIndex: number;
  onIndexChange: (index: number) => void;
  scrollEnabled?: boolean;
  renderItem: (item: MediaItem, index: number) => ReactNode;
}

/** Mounts only the active page and its neighbours, so that the rest download nothing. */
export function MediaPager({
  media,
  activeIndex,
  onIndexChange,
  scrollEnabled,
  renderItem,
}: MediaPagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const visibleIndexRef = useRef(activeIndex);
  const pageStyle = { width, flexGrow: 1 };
  const activeOffset = activeIndex * width;

  useEffect(() => {
    // A change that comes from a swipe must not interrupt that swipe.
    if (activeIndex !== visibleIndexRef.current) {
      visibleIndexRef.current = activeIndex;
      scrollViewRef.current?.scrollTo({ x: activeOffset, animated: false });
    }
  }, [activeIndex, activeOffset]);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.round(event.nativeEvent.contentOffset.x / width);
    if (index !== visibleIndexRef.current && media[index]) {
      visibleIndexRef.current = index;
      onIndexChange(index);
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="media-pager"
      horizontal
      pagingEnabled
      scrollEnabled={scrollEnabled}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onContentSizeChange={() =>
        scrollViewRef.current?.scrollTo({ x: activeOffset, animated: false })
      }
    >
      {media.map((item, index) => (
        <View key={item.id} style={pageStyle}>
          {Math.abs(index - activeIndex) <= 1 && renderItem(item, index)}
        </View>
      ))}
    </ScrollView>
  );
}
