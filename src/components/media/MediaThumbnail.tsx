import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useMediaUrl } from '../../hooks/useMediaUrl';
import type { MediaItem } from '../../services/generatedApi';
import { RemoteImage } from '../ui/RemoteImage';

interface MediaThumbnailProps extends Omit<
  ComponentProps<typeof RemoteImage>,
  'uri'
> {
  item: MediaItem;
}

/** Fills its parent with a photo's reduced copy or a video's poster frame. */
export function MediaThumbnail({
  item,
  style,
  ...imageProps
}: MediaThumbnailProps): ReactElement {
  const uri = useMediaUrl(item.thumbUrl);

  return (
    <RemoteImage
      uri={uri}
      style={[StyleSheet.absoluteFill, style]}
      {...imageProps}
    />
  );
}
