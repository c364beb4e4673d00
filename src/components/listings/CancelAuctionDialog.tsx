import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAXIMUM_NOTE_LENGTH } from '../../config/textLimits';
import { useAppDispatch } from '../../hooks/useStore';
import { api } from '../../services/api';
import { getErrorMessage } from '../../services/apiError';
import type { Listing } from '../../services/generatedApi';
import { toastShown } from '../../store/ui/toastsSlice';
import { formatVehicleName } from '../../utils/format/formatVehicle';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { TextField } from '../ui/TextField';

interface CancelAuctionDialogProps {
  isVisible: boolean;
  listing: Listing;
  onClose: () => void;
}

export function CancelAuctionDialog({
  isVisible,
  listing,
  onClose,
}: CancelAuctionDialogProps): ReactElement {
  const { t } = useTranslation('listing', { keyPrefix: 'cancellation' });
  const dispatch = useAppDispatch();
  const [reason, setReason] = useState('');
  const [cancelAuction, { isLoading, error, reset }] =
    api.useCancelAuctionMutation();
  const { bidCount, vehicle } = listing;

  function closeDialog(): void {
    reset();
    onClose();
  }

  async function confirmCancellation(): Promise<void> {
    const result = await cancelAuction({
      auctionId: listing.id,
      body: { reason: reason.trim() || null },
    });
    if (!result.error) {
      dispatch(
        toastShown({
          tone: 'positive',
          title: t('done'),
          message: formatVehicleName(vehicle),
        }),
      );
      closeDialog();
    }
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      title={t('title')}
      message={
        bidCount > 0
          ? t('withBids', { count: bidCount, model: vehicle.model })
          : t('withoutBids', { model: vehicle.model })
      }
      confirmLabel={t('confirm')}
      cancelLabel={t(
        listing.status === 'scheduled' ? 'keepScheduled' : 'keepLive',
      )}
      isLoading={isLoading}
      error={error && getErrorMessage(error)}
      onConfirm={confirmCancellation}
      onCancel={closeDialog}
    >
      <TextField
        label={t('reason')}
        placeholder={t('reasonHint')}
        maxLength={MAXIMUM_NOTE_LENGTH}
        returnKeyType="done"
        value={reason}
        onChangeText={setReason}
      />
    </ConfirmDialog>
  );
}
