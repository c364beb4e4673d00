import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getResponseError } from '../../services/apiError';
import { ErrorBanner } from '../common/ErrorBanner';
import { Banner } from '../ui/Banner';

interface TopUpErrorBannerProps {
  error: unknown;
}

export function TopUpErrorBanner({
  error,
}: TopUpErrorBannerProps): ReactElement {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();
  const responseError = getResponseError(error);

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
          onPress: () => navigation.navigate('DataDeletion'),
        },
      ]}
    />
  );
}
