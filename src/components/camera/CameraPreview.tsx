import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../../device/DeviceContext';
import { sizes, spacing } from '../../theme/tokens';
import { Banner } from '../ui/Banner';
import { Spinner } from '../ui/Spinner';
import type { CameraSession } from './useCameraSession';

interface CameraPreviewProps {
  session: CameraSession;
}

export function CameraPreview({ session }: CameraPreviewProps): ReactElement {
  const { t } = useTranslation('camera');
  const { CameraViewfinder } = useDevice();

  return (
    <View style={styles.preview}>
      <CameraViewfinder {...session.viewfinderProps} />
      {!session.isReady && <Spinner label={t('starting')} tone="onFill" />}
      {session.hasCaptureFailed && (
        <View style={styles.banner}>
          <Banner tone="negative" message={t(`${session.mode}.failed`)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, justifyContent: 'center' },
  banner: {
    position: 'absolute',
    top: spacing.sm,
    left: sizes.gutter,
    right: sizes.gutter,
  },
});
