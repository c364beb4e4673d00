import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraErrorReason } from '../../device/types';
import { EmptyState } from '../ui/EmptyState';
import { ScrollContent } from '../ui/ScrollContent';

interface CameraErrorStateProps {
  reason: CameraErrorReason;
  onRetry: () => void;
  onClose: () => void;
}

export function CameraErrorState({
  reason,
  onRetry,
  onClose,
}: CameraErrorStateProps): ReactElement {
  const { t } = useTranslation('camera');
  const canRetry = reason === 'failed';

  return (
    <ScrollContent>
      <EmptyState
        icon="camera-off-outline"
        tone={canRetry ? 'negative' : 'neutral'}
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
        action={{
          label: t(`${reason}.action`),
          onPress: canRetry ? onRetry : onClose,
        }}
      />
    </ScrollContent>
  );
}
