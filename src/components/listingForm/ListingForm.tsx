import { useState, type ReactElement, type ReactNode } from 'react';

import { useAppDispatch } from '../../hooks/useStore';
import type { AuctionDetail } from '../../services/generatedApi';
import type {
  ListingDraft,
  ListingStep,
} from '../../services/listing/listingDraft';
import { draftStepChanged } from '../../store/listing/listingDraftsSlice';
import { formatVehicleName } from '../../utils/format/formatVehicle';
import { ExitGuard } from './ExitGuard';
import { InspectionStep } from './inspection/InspectionStep';
import { ListingFormHeader } from './ListingFormHeader';
import { MediaStep } from './media/MediaStep';
import { TermsStep } from './terms/TermsStep';
import { useDraftMedia } from './useDraftMedia';
import { VehicleStep } from './vehicle/VehicleStep';

interface ListingFormProps {
  draft: ListingDraft;
  headerAction?: ReactNode;
  onSaved: (auction: AuctionDetail) => void;
}

export function ListingForm({
  draft,
  headerAction,
  onSaved,
}: ListingFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const media = useDraftMedia(draft);
  const [saveError, setSaveError] = useState<unknown>();

  function changeStep(step: ListingStep, error?: unknown): void {
    setSaveError(error);
    dispatch(draftStepChanged({ draftId: draft.id, step }));
  }

  const vehicleName = formatVehicleName(draft.values.vehicle);
  const stepProps = { draft, media, saveError, onStepChange: changeStep };

  return (
    <>
      <ListingFormHeader
        mode={draft.mode}
        subtitle={draft.step === 'vehicle' ? undefined : vehicleName}
        trailing={headerAction}
      />
      {draft.step === 'vehicle' && <VehicleStep {...stepProps} />}
      {draft.step === 'media' && <MediaStep {...stepProps} />}
      {draft.step === 'inspection' && <InspectionStep {...stepProps} />}
      {draft.step === 'terms' && <TermsStep {...stepProps} onSaved={onSaved} />}
      <ExitGuard draft={draft} onStepChange={changeStep} />
    </>
  );
}
