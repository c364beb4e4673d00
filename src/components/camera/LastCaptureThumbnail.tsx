import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import type { LocalMedia } from '../../device/types';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { useAnnouncement } from '../ui/useAnnouncement';

interface LastCaptureThumbnailProps {
  capturedMedia: LocalMedia[];
}

export function LastCaptureThumbnail({
  capturedMedia,
}: LastCaptureThumbnailProps): ReactElement | null {
  const { t } = useTranslation('camera');
  const styles = useStyles();
  const count = capturedMedia.length;
  const lastCapture = capturedMedia[count - 1];
  const label = lastCapture && t('addedCount', { count });
  useAnnouncement(label);

  if (lastCapture === undefined) {
    return null;
  }
  return (
    <View accessible role="img" aria-label={label} style={styles.tile}>
      {lastCapture.kind === 'photo' ? (
        <Image source={{ uri: lastCapture.previewUri }} style={styles.tile} />
      ) : (
        <Icon name="video" size={26} tone="onFill" />
      )}
      <Badge tone="brand" label={String(count)} style={styles.count} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  tile: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.muted,
  },
  count: { position: 'absolute', top: -spacing.md, right: -spacing.md },
}));
