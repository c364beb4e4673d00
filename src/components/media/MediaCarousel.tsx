import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { MediaItem } from '../../services/generatedApi';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { PressableScale } from '../ui/PressableScale';
import { RemoteImage } from '../ui/RemoteImage';
import { MediaPager } from './MediaPager';
import { MediaThumbnail } from './MediaThumbnail';
import { PlayIndicator } from './PlayIndicator';

export const CAROUSEL_ASPECT_RATIO = 1.3;
/** The height of the bottom strip that the following content may cover. */
export const CAROUSEL_OVERLAP = radii.dialog;

interface MediaCarouselProps {
  media: MediaItem[];
  onOpen: (mediaId: string) => void;
}

export function MediaCarousel({
  media,
  onOpen,
}: MediaCarouselProps): ReactElement {
  const { t } = useTranslation('media');
  const [selectedIndex, setSelectedIndex] = useState(0);
  const total = media.length;
  // An operator can remove media from a scheduled auction while it is on screen.
  const activeIndex = Math.min(selectedIndex, total - 1);
  const firstVideo = media.find(({ kind }) => kind === 'video');

  function renderItem(item: MediaItem, index: number): ReactElement {
    const isVideo = item.kind === 'video';
    return (
      <Pressable
        role="button"
        aria-label={
          isVideo
            ? t('playVideo')
            : t('openPhoto', { position: index + 1, total })
        }
        onPress={() => onOpen(item.id)}
        style={styles.page}
      >
        <MediaThumbnail
          item={item}
          placeholderMessage={isVideo ? undefined : t('photoFailed')}
        />
        {isVideo && <PlayIndicator />}
      </Pressable>
    );
  }

  if (total === 0) {
    return (
      <RemoteImage
        uri={null}
        placeholderIcon="motorbike"
        placeholderMessage={t('noPhotos')}
        style={styles.carousel}
      />
    );
  }
  return (
    <View style={styles.carousel}>
      <MediaPager
        media={media}
        activeIndex={activeIndex}
        onIndexChange={setSelectedIndex}
        renderItem={renderItem}
      />
      {firstVideo && (
        <PressableScale
          aria-label={t('watchVideo')}
          onPress={() => onOpen(firstVideo.id)}
          style={[styles.overlay, styles.videoButton]}
        >
          <Badge tone="overlay" icon="play" label={t('video')} />
        </PressableScale>
      )}
      {total > 1 && (
        <View style={[styles.overlay, styles.position]}>
          <Badge
            tone="overlay"
            isTabular
            label={t('position', { position: activeIndex + 1, total })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { width: '100%', aspectRatio: CAROUSEL_ASPECT_RATIO },
  page: { flex: 1 },
  overlay: {
    position: 'absolute',
    bottom: CAROUSEL_OVERLAP + spacing.xs,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  videoButton: { left: sizes.gutter },
  position: { right: sizes.gutter, pointerEvents: 'none' },
});
