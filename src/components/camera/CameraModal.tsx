import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LocalMedia, MediaKind } from '../../device/types';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { darkColors } from '../../theme/tokens';
import { CameraControls } from './CameraControls';
import { CameraErrorState } from './CameraErrorState';
import { CameraHeader } from './CameraHeader';
import { CameraPermissionPrompt } from './CameraPermissionPrompt';
import { CameraPreview } from './CameraPreview';
import { useCameraPermission } from './useCameraPermission';
import { useCameraSession } from './useCameraSession';

interface CameraModalProps {
  initialMode: MediaKind;
  /** The caller lowers the matching count after each onCapture. */
  remainingPhotoCount: number;
  remainingVideoCount: number;
  onCapture: (media: LocalMedia) => void;
  onClose: () => void;
}

/** A full-screen camera that is open for as long as it is mounted. */
export function CameraModal({
  initialMode,
  remainingPhotoCount,
  remainingVideoCount,
  onCapture,
  onClose,
}: CameraModalProps): ReactElement {
  const { t } = useTranslation('camera');
  const insets = useSafeAreaInsets();
  const permission = useCameraPermission();
  const session = useCameraSession(initialMode, onCapture);

  const insetStyle = { paddingTop: insets.top, paddingBottom: insets.bottom };
  const isUsable =
    permission.status === 'granted' && session.errorReason === null;
  const remainingCount =
    session.mode === 'photo' ? remainingPhotoCount : remainingVideoCount;
  // Closing would discard a running recording, so the back button stops it first.
  const handleBack = session.isRecording ? session.stopRecording : onClose;

  return (
    <Modal
      aria-label={t('title')}
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={handleBack}
    >
      <ThemeProvider preference="dark">
        <StatusBar barStyle="light-content" />
        <View style={[styles.page, insetStyle]}>
          <CameraHeader
            session={session}
            remainingCount={isUsable ? remainingCount : null}
            onClose={onClose}
          />
          <CameraPermissionPrompt {...permission} />
          {session.errorReason && (
            <CameraErrorState
              reason={session.errorReason}
              onRetry={session.restartCamera}
              onClose={onClose}
            />
          )}
          {isUsable && (
            <>
              <CameraPreview session={session} />
              <CameraControls
                session={session}
                isLimitReached={remainingCount <= 0}
                onDone={onClose}
              />
            </>
          )}
        </View>
      </ThemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: darkColors.mediaBackground },
});
