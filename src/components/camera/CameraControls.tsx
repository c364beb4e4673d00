import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MEDIA_KINDS } from '../../services/vehicleEnums';
import { sizes, spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { LastCaptureThumbnail } from './LastCaptureThumbnail';
import { ShutterButton } from './ShutterButton';
import type { CameraSession } from './useCameraSession';

interface CameraControlsProps {
  session: CameraSession;
  isLimitReached: boolean;
  onDone: () => void;
}

export function CameraControls({
  session,
  isLimitReached,
  onDone,
}: CameraControlsProps): ReactElement {
  const { t } = useTranslation('camera');
  const { mode, isRecording } = session;
  const canCapture = session.isReady && !session.isCapturing && !isLimitReached;
  const modeOptions = MEDIA_KINDS.map(value => ({
    value,
    label: t(`${value}.mode`),
  }));

  return (
    <Column gap="md" style={styles.controls}>
      <Text
        variant="small"
        tone={isLimitReached ? 'caution' : 'muted'}
        align="center"
      >
        {t(isLimitReached ? `${mode}.limitReached` : `${mode}.hint`)}
      </Text>
      <View style={styles.modeSelector}>
        {!isRecording && (
          <SegmentedControl
            options={modeOptions}
            value={mode}
            onChange={session.selectMode}
          />
        )}
      </View>
      <Row>
        <Column flex={1} align="flex-start">
          <LastCaptureThumbnail capturedMedia={session.capturedMedia} />
        </Column>
        <ShutterButton
          appearance={isRecording ? 'stop' : mode}
          label={isRecording ? t('stopRecording') : t(`${mode}.capture`)}
          disabled={!isRecording && !canCapture}
          onPress={isRecording ? session.stopRecording : session.captureMedia}
        />
        <Column flex={1} align="flex-end">
          {session.capturedMedia.length > 0 && !isRecording && (
            <Button label={t('done')} size="compact" onPress={onDone} />
          )}
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { padding: sizes.gutter, paddingTop: spacing.md },
  // Keeps its height while empty, so that the preview does not resize during a recording.
  modeSelector: {
    width: 200,
    minHeight: sizes.touchTarget,
    alignSelf: 'center',
  },
});
