import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import type { MediaItem } from '../../services/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { sizes, spacing } from '../../theme/tokens';
import { PressableScale } from '../ui/PressableScale';
import { MediaThumbnail } from './MediaThumbnail';
import { PlayIndicator } from './PlayIndicator';

const THUMBNAIL_SIZE = 56;
const THUMBNAIL_GAP = spacing.sm;

interface ThumbnailStripProps {
  media: MediaItem[];
  activeIndex: number;
  onSelect: (index: number) => void;
}

export function ThumbnailStrip({
  media,
  activeIndex,
  onSelect,
}: ThumbnailStripProps): ReactElement {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);

  const centerActiveThumbnail = useCallback(() => {
    const left = sizes.gutter + activeIndex * (THUMBNAIL_SIZE + THUMBNAIL_GAP);
    scrollViewRef.current?.scrollTo({
      x: Math.max(left - (width - THUMBNAIL_SIZE) / 2, 0),
    });
  }, [activeIndex, width]);

  useEffect(centerActiveThumbnail, [centerActiveThumbnail]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={centerActiveThumbnail}
      contentContainerStyle={styles.content}
    >
      {media.map((item, index) => (
        <PressableScale
          key={item.id}
          role="tab"
          aria-label={t(`item.${item.kind}`, {
            position: index + 1,
            total: media.length,
          })}
          aria-selected={index === activeIndex}
          onPress={() => onSelect(index)}
          style={[styles.thumbnail, index === activeIndex && styles.active]}
        >
          <MediaThumbnail item={item} />
          {item.kind === 'video' && <PlayIndicator iconSize={18} />}
        </PressableScale>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: THUMBNAIL_GAP,
    paddingHorizontal: sizes.gutter,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    opacity: 0.6,
  },
  active: { borderWidth: 2, borderColor: colors.onFill, opacity: 1 },
}));
