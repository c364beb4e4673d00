import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDevice } from '../../device/DeviceContext';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import type { MediaItem } from '../../services/generatedApi';
import { Column } from '../ui/Column';
import { EmptyState } from '../ui/EmptyState';
import { Spinner } from '../ui/Spinner';

interface VideoPlaybackProps {
  video: MediaItem;
  label: string;
}

/** Starts to download and play on mount. */
export function VideoPlayback({
  video,
  label,
}: VideoPlaybackProps): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const { VideoPlayer } = useDevice();
  const uri = useMediaUrl(video.url);
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>(
    'loading',
  );

  if (status === 'failed') {
    return (
      <EmptyState
        icon="video-off-outline"
        tone="neutral"
        title={t('videoFailed')}
        message={t('videoFailedMessage')}
        action={{
          label: t('common:actions.retry'),
          icon: 'refresh',
          onPress: () => setStatus('loading'),
        }}
      />
    );
  }
  return (
    <Column flex={1} align="center" justify="center">
      <VideoPlayer
        uri={uri}
        accessibilityLabel={label}
        onLoad={() => setStatus('ready')}
        onError={() => setStatus('failed')}
        style={StyleSheet.absoluteFill}
      />
      {status === 'loading' && (
        <Spinner label={t('loadingVideo')} size="large" tone="onFill" />
      )}
    </Column>
  );
}
