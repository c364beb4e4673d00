import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Upload } from '../../../store/listing/uploadsSlice';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { Icon } from '../../ui/Icon';
import { PressableScale } from '../../ui/PressableScale';
import { ProgressBar } from '../../ui/ProgressBar';
import { RemoteImage } from '../../ui/RemoteImage';
import { Text } from '../../ui/Text';
import { TileCornerIcon } from './TileCornerIcon';

interface UploadTileProps {
  upload: Upload;
  name: string;
  onRetry: () => void;
  onRemove: () => void;
}

export function UploadTile({
  upload: { media, status, progress, isFileInvalid },
  name,
  onRetry,
  onRemove,
}: UploadTileProps): ReactElement {
  const { t } = useTranslation('listing');
  const styles = useStyles();

  function getProgressText(): string {
    if (status === 'queued') {
      return t('media.queued');
    }
    return progress < 1
      ? t('media.percent', { percent: Math.floor(progress * 100) })
      : t('media.processing');
  }

  return (
    <View style={styles.tile}>
      {media.kind === 'photo' && !isFileInvalid && (
        <RemoteImage uri={media.previewUri} style={StyleSheet.absoluteFill} />
      )}
      {status === 'failed' && isFileInvalid && (
        <View style={[styles.overlay, styles.failed]}>
          <Icon name="alert-circle-outline" size={26} tone="onFill" />
          <Text variant="label" tone="onFill">
            {t('media.invalid')}
          </Text>
        </View>
      )}
      {status === 'failed' && !isFileInvalid && (
        <PressableScale
          aria-label={t('media.retryLabel', { name })}
          onPress={onRetry}
          style={[styles.overlay, styles.failed]}
        >
          <Icon name="refresh" size={26} tone="onFill" />
          <Text variant="label" tone="onFill">
            {t('media.retry')}
          </Text>
        </PressableScale>
      )}
      {status !== 'failed' && (
        <View style={styles.overlay}>
          <Text variant="label" tone="onFill" isTabular numberOfLines={1}>
            {getProgressText()}
          </Text>
          <ProgressBar
            label={t('media.uploadingLabel', { name })}
            progress={progress}
            isOnFill
          />
        </View>
      )}
      <PressableScale
        aria-label={t('media.removeLabel', { name })}
        onPress={onRemove}
        style={styles.remove}
      >
        <TileCornerIcon icon="close" />
      </PressableScale>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  tile: { flex: 1, backgroundColor: colors.mediaBackground },
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    backgroundColor: colors.mediaScrim,
  },
  // The padding keeps the retry icon clear of the remove button's touch target.
  failed: { paddingTop: spacing.xxxl, backgroundColor: colors.dangerScrim },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
}));
