import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { VideoPlayerProps } from '../../src/device/types';
import { FILL_PARENT_STYLE } from './fillParentStyle';

export function BrowserVideoPlayer({
  uri,
  accessibilityLabel,
  style,
  onLoad,
  onError,
}: VideoPlayerProps): ReactElement {
  return (
    <View style={style}>
      <video
        src={uri}
        aria-label={accessibilityLabel}
        autoPlay
        controls
        playsInline
        onLoadedData={() => onLoad?.()}
        onError={() => onError()}
        style={FILL_PARENT_STYLE}
      />
    </View>
  );
}
