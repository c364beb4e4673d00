import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../../../device/DeviceContext';
import { useMediaUrl } from '../../../hooks/useMediaUrl';
import type { MediaItem } from '../../../services/generatedApi';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RemoteImage } from '../../ui/RemoteImage';

interface MediaPreviewProps {
  item: MediaItem;
  label: string;
}

/** Shows a photo, or plays a video. A video that cannot play shows its poster. */
export function MediaPreview({ item, label }: MediaPreviewProps): ReactElement {
  const styles = useStyles();
  const { VideoPlayer } = useDevice();
  const fileUrl = useMediaUrl(item.url);
  const posterUrl = useMediaUrl(item.thumbUrl);
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);

  return (
    <View style={styles.frame}>
      {item.kind === 'video' && !hasPlaybackFailed ? (
        <VideoPlayer
          uri={fileUrl}
          accessibilityLabel={label}
          onError={() => setHasPlaybackFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <RemoteImage
          uri={hasPlaybackFailed ? posterUrl : fileUrl}
          label={label}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  frame: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.mediaBackground,
  },
}));
