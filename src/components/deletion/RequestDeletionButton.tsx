import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../services/api';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { DeletionErrorBanner } from './DeletionErrorBanner';

export function RequestDeletionButton(): ReactElement {
  const { t } = useTranslation('deletion');
  const [requestDeletion, { error, isLoading, isSuccess, reset }] =
    api.useRequestDeletionMutation();
  // The screen shows the removal date only after the profile has been refetched.
  const { isFetching: isProfileFetching } = api.useGetMeQuery();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  async function confirmDeletion(): Promise<void> {
    await requestDeletion();
    setIsDialogVisible(false);
  }

  return (
    <>
      <DeletionErrorBanner error={error} onNavigate={reset} />
      <Button
        label={t('request')}
        icon="trash-can-outline"
        variant="destructive"
        isLoading={isSuccess && isProfileFetching}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        isDestructive
        title={t('dialog.title')}
        message={t('dialog.message')}
        confirmLabel={t('dialog.confirm')}
        cancelLabel={t('dialog.cancel')}
        isLoading={isLoading}
        onConfirm={confirmDeletion}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
