import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../../../device/DeviceContext';
import { useMediaUrl } from '../../../hooks/useMediaUrl';
import type { MediaItem } from '../../../services/generatedApi';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MediaImage } from '../../media/MediaImage';

interface MediaPreviewProps {
  item: MediaItem;
  label: string;
}

/** Shows a photo, or plays a video. A video that cannot play shows its poster. */
export function MediaPreview({ item, label }: MediaPreviewProps): ReactElement {
  const styles = useStyles();
  const { VideoPlayer } = useDevice();
  const fileUrl = useMediaUrl(item.url);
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
        <MediaImage
          path={hasPlaybackFailed ? item.thumbUrl : item.url}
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
