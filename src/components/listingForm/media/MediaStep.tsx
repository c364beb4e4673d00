import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../../hooks/useStore';
import type { MediaKind } from '../../../services/generatedApi';
import { MEDIA_KINDS } from '../../../services/vehicleEnums';
import { uploadQueued } from '../../../store/listing/uploadsSlice';
import { CameraModal } from '../../camera/CameraModal';
import { ErrorBanner } from '../../common/ErrorBanner';
import { Banner } from '../../ui/Banner';
import { StepLayout, type StepProps } from '../StepLayout';
import { MediaSection } from './MediaSection';

export function MediaStep({
  draft,
  media,
  onStepChange,
}: StepProps): ReactElement {
  const { t } = useTranslation('listing');
  const dispatch = useAppDispatch();
  const [cameraMode, setCameraMode] = useState<MediaKind | null>(null);

  return (
    <StepLayout
      draft={draft}
      onStepChange={onStepChange}
      action={{
        label: t('form.steps.media.next'),
        onPress: () => onStepChange('inspection'),
      }}
    >
      {draft.isVehicleExpired && (
        <Banner tone="caution" message={t('media.expired')} />
      )}
      {draft.mode !== 'new' && (
        <Banner tone="brand" message={t('media.savedAtOnce')} />
      )}
      <ErrorBanner error={media.loadError} onRetry={media.refetch} />
      {MEDIA_KINDS.map(kind => (
        <MediaSection
          key={kind}
          kind={kind}
          draftId={draft.id}
          media={media}
          onOpenCamera={() => setCameraMode(kind)}
        />
      ))}
      {cameraMode && (
        <CameraModal
          initialMode={cameraMode}
          remainingPhotoCount={media.photo.remainingCount}
          remainingVideoCount={media.video.remainingCount}
          onCapture={capture =>
            dispatch(uploadQueued({ draftId: draft.id, media: capture }))
          }
          onClose={() => setCameraMode(null)}
        />
      )}
    </StepLayout>
  );
}
