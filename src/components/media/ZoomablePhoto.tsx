import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useMediaUrl } from '../../hooks/useMediaUrl';
import type { MediaItem } from '../../services/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MediaThumbnail } from './MediaThumbnail';
import { useZoomGesture } from './useZoomGesture';

const DEFAULT_ASPECT_RATIO = 4 / 3;

interface ZoomablePhotoProps {
  photo: MediaItem;
  label: string;
  /** Only the active photo downloads its full-size file. */
  isActive: boolean;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export function ZoomablePhoto({
  photo,
  label,
  isActive,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const uri = useMediaUrl(photo.url);
  const photoAspectRatio = useAspectRatio(useMediaUrl(photo.thumbUrl));
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const { gesture, zoomStyle } = useZoomGesture({
    frame: { width, height, photoAspectRatio },
    isZoomed,
    onZoomChange,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={event => setLayout(event.nativeEvent.layout)}
        style={styles.frame}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <MediaThumbnail
            item={photo}
            resizeMode="contain"
            placeholderMessage={t('photoFailed')}
            style={styles.thumbnail}
          />
          {isActive && (
            <Image
              source={{ uri }}
              accessible
              aria-label={label}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

function useAspectRatio(uri: string): number {
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);

  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setAspectRatio(width / height),
      () => setAspectRatio(DEFAULT_ASPECT_RATIO),
    );
  }, [uri]);

  return aspectRatio;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, overflow: 'hidden' },
  thumbnail: { backgroundColor: colors.mediaBackground },
}));
