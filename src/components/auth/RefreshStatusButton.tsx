import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useStore';
import type { PartnerProfile } from '../../services/generatedApi';
import { errorToastShown, toastShown } from '../../store/ui/toastsSlice';
import { Button } from '../ui/Button';

interface RefreshStatusButtonProps {
  /** Must reject when the request fails. */
  fetchPartner: () => Promise<PartnerProfile>;
}

/** Reports an unchanged status in a toast, since the screen itself stays the same. */
export function RefreshStatusButton({
  fetchPartner,
}: RefreshStatusButtonProps): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'verification' });
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshStatus(): Promise<void> {
    setIsRefreshing(true);
    try {
      const { status } = await fetchPartner();
      if (status === 'pending') {
        dispatch(toastShown({ tone: 'brand', title: t('unchanged') }));
      }
    } catch (error) {
      dispatch(errorToastShown(t('refreshFailed'), error));
    }
    setIsRefreshing(false);
  }

  return (
    <Button
      label={t('refresh')}
      icon="refresh"
      isLoading={isRefreshing}
      onPress={refreshStatus}
    />
  );
}
