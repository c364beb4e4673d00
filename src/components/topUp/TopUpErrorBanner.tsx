import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getResponseError } from '../../services/apiError';
import { ErrorBanner } from '../common/ErrorBanner';
import { Banner } from '../ui/Banner';

interface TopUpErrorBannerProps {
  error: unknown;
}

export function TopUpErrorBanner({
  error,
}: TopUpErrorBannerProps): ReactElement | null {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();
  const [handledError, setHandledError] = useState<unknown>();
  const responseError = getResponseError(error);

  function openDeletionRequest(): void {
    setHandledError(error);
    navigation.navigate('DataDeletion');
  }

  if (error === handledError) {
    return null;
  }
  if (responseError?.code !== 'deletion_pending') {
    return <ErrorBanner error={error} />;
  }
  return (
    <Banner
      tone="caution"
      message={responseError.message}
      actions={[
        {
          label: t('addFunds.viewDeletionRequest'),
          onPress: openDeletionRequest,
        },
      ]}
    />
  );
}
