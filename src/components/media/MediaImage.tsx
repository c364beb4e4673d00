import type { ReactElement } from 'react';

import { useIsOffline } from '../../hooks/useIsOffline';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { RemoteImage, type RemoteImageProps } from '../ui/RemoteImage';

export interface MediaImageProps extends Omit<
  RemoteImageProps,
  'uri' | 'retryKey'
> {
  /** A media URL as the API sends it. Null shows the placeholder. */
  path: string | null;
}

/** An image from the API. If it fails, it loads again after a reconnection. */
export function MediaImage({
  path,
  ...imageProps
}: MediaImageProps): ReactElement {
  const uri = useMediaUrl(path);
  const isOffline = useIsOffline();

  return <RemoteImage uri={uri} retryKey={isOffline} {...imageProps} />;
}
