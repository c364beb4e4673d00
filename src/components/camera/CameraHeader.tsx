import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { RecordingTimer } from './RecordingTimer';
import type { CameraSession } from './useCameraSession';

interface CameraHeaderProps {
  session: CameraSession;
  /** null hides the count. */
  remainingCount: number | null;
  onClose: () => void;
}

export function CameraHeader({
  session,
  remainingCount,
  onClose,
}: CameraHeaderProps): ReactElement {
  const { t } = useTranslation('camera');

  if (session.isRecording) {
    return (
      <Row justify="center" style={styles.header}>
        <RecordingTimer />
      </Row>
    );
  }
  return (
    <Row justify="space-between" style={styles.header}>
      <IconButton
        icon="close"
        variant="translucent"
        label={t('close')}
        onPress={onClose}
      />
      {remainingCount !== null && (
        <Badge
          label={t(`${session.mode}.remaining`, { count: remainingCount })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    marginVertical: spacing.sm,
    paddingHorizontal: sizes.gutter,
  },
});
