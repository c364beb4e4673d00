import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAppDispatch } from '../../../hooks/useStore';
import type { AuctionDetail } from '../../../services/generatedApi';
import { findErrorStep } from '../../../services/listing/listingDraft';
import type { Terms } from '../../../services/listing/termsForm';
import { saveListing } from '../../../store/listing/listingThunks';
import { toastShown } from '../../../store/ui/toastsSlice';
import type { StepProps } from '../StepLayout';
import { useWaitForUploads } from './useWaitForUploads';

interface SendListingOptions extends Pick<StepProps, 'draft' | 'onStepChange'> {
  onSaved: (auction: AuctionDetail) => void;
}

/** The returned function rejects only with an error that belongs on the last step. */
export function useSendListing({
  draft,
  onStepChange,
  onSaved,
}: SendListingOptions): (terms: Terms) => Promise<void> {
  const { t } = useTranslation('listing');
  const dispatch = useAppDispatch();
  const waitForUploads = useWaitForUploads(draft.id);

  return async terms => {
    Keyboard.dismiss();
    const failedUploads = await waitForUploads();
    if (failedUploads.length > 0) {
      onStepChange('media');
      dispatch(
        toastShown({
          tone: 'caution',
          title: t('form.blockedByUploads.title'),
          message: t('form.blockedByUploads.message'),
        }),
      );
      return;
    }

    try {
      onSaved(await dispatch(saveListing(draft, terms)));
    } catch (error) {
      const step = findErrorStep(error);
      if (step === 'terms') {
        throw error;
      }
      onStepChange(step, error);
    }
  };
}
