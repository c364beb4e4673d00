import { useMemo, type ReactElement } from 'react';
import Video from 'react-native-video';

import type { VideoPlayerProps } from '../types';

export function NativeVideoPlayer({
  uri,
  ...props
}: VideoPlayerProps): ReactElement {
  const source = useMemo(() => ({ uri }), [uri]);

  return (
    <Video
      {...props}
      source={source}
      controls
      resizeMode="contain"
      // The engine's sound is part of the inspection, and playback follows a tap.
      ignoreSilentSwitch="ignore"
    />
  );
}
