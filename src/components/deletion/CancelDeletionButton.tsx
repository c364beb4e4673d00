import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useStore';
import { api } from '../../services/api';
import { toastShown } from '../../store/ui/toastsSlice';
import { ErrorBanner } from '../common/ErrorBanner';
import { Button } from '../ui/Button';

export function CancelDeletionButton(): ReactElement {
  const { t } = useTranslation('deletion');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [cancelDeletion, { error, isLoading }] =
    api.useCancelDeletionMutation();

  async function handlePress(): Promise<void> {
    const result = await cancelDeletion();
    if (result.error) {
      return;
    }
    dispatch(
      toastShown({
        tone: 'positive',
        title: t('cancelledTitle'),
        message: t('cancelledMessage'),
      }),
    );
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <ErrorBanner error={error} />
      <Button label={t('cancel')} isLoading={isLoading} onPress={handlePress} />
    </>
  );
}
