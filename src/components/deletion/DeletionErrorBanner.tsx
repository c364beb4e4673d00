import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, getResponseError } from '../../services/apiError';
import { ErrorBanner } from '../common/ErrorBanner';
import { Banner } from '../ui/Banner';

interface DeletionErrorBannerProps {
  error: unknown;
  /** Called when the partner leaves to resolve the cause of error. */
  onNavigate: () => void;
}

export function DeletionErrorBanner({
  error,
  onNavigate,
}: DeletionErrorBannerProps): ReactElement {
  const { t } = useTranslation('deletion');
  const navigation = useNavigation();
  const code = getResponseError(error)?.code;

  if (code !== 'leading_auction' && code !== 'wallet_not_empty') {
    return <ErrorBanner error={error} />;
  }

  function handleActionPress(): void {
    onNavigate();
    if (code === 'leading_auction') {
      navigation.navigate('Tabs', { screen: 'MyBids' }, { pop: true });
    } else {
      navigation.navigate('Withdraw');
    }
  }

  return (
    <Banner
      tone="caution"
      title={t('errors.title')}
      message={getErrorMessage(error)}
      actions={[
        { label: t(`errors.actions.${code}`), onPress: handleActionPress },
      ]}
    />
  );
}
