import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useStore';
import { api } from '../../services/api';
import { toastShown } from '../../store/toastsSlice';
import { ErrorBanner } from '../common/ErrorBanner';
import { Button } from '../ui/Button';

interface CancelDeletionButtonProps {
  isProfileFetching: boolean;
}

export function CancelDeletionButton({
  isProfileFetching,
}: CancelDeletionButtonProps): ReactElement {
  const { t } = useTranslation('deletion');
  const dispatch = useAppDispatch();
  const [cancelDeletion, { error, isLoading, isSuccess }] =
    api.useCancelDeletionMutation();

  async function handlePress(): Promise<void> {
    const result = await cancelDeletion();
    if (!result.error) {
      dispatch(
        toastShown({
          tone: 'positive',
          title: t('cancelledTitle'),
          message: t('cancelledMessage'),
        }),
      );
    }
  }

  return (
    <>
      <ErrorBanner error={error} />
      <Button
        label={t('cancel')}
        isLoading={isLoading || (isSuccess && isProfileFetching)}
        onPress={handlePress}
      />
    </>
  );
}
