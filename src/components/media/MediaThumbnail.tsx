import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { MediaItem } from '../../services/generatedApi';
import { MediaImage, type MediaImageProps } from './MediaImage';

interface MediaThumbnailProps extends Omit<MediaImageProps, 'path'> {
  item: MediaItem;
}

/** Fills its parent with a photo's reduced copy or a video's poster frame. */
export function MediaThumbnail({
  item,
  style,
  ...imageProps
}: MediaThumbnailProps): ReactElement {
  return (
    <MediaImage
      path={item.thumbUrl}
      style={[StyleSheet.absoluteFill, style]}
      {...imageProps}
    />
  );
}
