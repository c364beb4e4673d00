import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/useIsOffline';
import type { TopUpDetail } from '../../services/generatedApi';
import { formatRupees } from '../../utils/format/formatNumber';
import { Banner } from '../ui/Banner';
import { useTopUpBanner } from './useTopUpBanner';

interface TopUpBannerProps {
  topUp: TopUpDetail;
}

export function TopUpBanner({ topUp }: TopUpBannerProps): ReactElement | null {
  const { t } = useTranslation(['wallet', 'common']);
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { isDismissed, returnAuctionId, dismissBanner } = useTopUpBanner(topUp);
  const amount = formatRupees(topUp.amount);

  if (isDismissed) {
    return null;
  }

  if (topUp.status === 'success') {
    const actions =
      returnAuctionId === undefined
        ? []
        : [
            {
              label: t('topUp.backToAuction'),
              onPress: () =>
                navigation.navigate('AuctionDetail', {
                  auctionId: returnAuctionId,
                }),
            },
          ];
    return (
      <Banner
        tone="positive"
        isInline
        title={t('topUp.successTitle', { amount })}
        message={t('topUp.successMessage')}
        actions={actions}
      />
    );
  }

  const dismissAction = {
    label: t('common:actions.dismiss'),
    onPress: dismissBanner,
  };

  if (topUp.status === 'failed') {
    const retryAction = {
      label: t('topUp.tryAgain'),
      onPress: () =>
        navigation.navigate('AddFunds', {
          amount: topUp.amount,
          returnAuctionId,
        }),
    };
    return (
      <Banner
        tone="negative"
        title={t('topUp.failedTitle', { amount })}
        message={topUp.failureReason ?? undefined}
        actions={isOffline ? [dismissAction] : [retryAction, dismissAction]}
      />
    );
  }

  const checkoutAction = {
    label: t('topUp.openCheckout'),
    onPress: () =>
      navigation.navigate('Checkout', {
        topUpId: topUp.id,
        checkoutUrl: topUp.checkoutUrl,
      }),
  };
  return (
    <Banner
      tone="caution"
      icon="clock-outline"
      title={t('topUp.pendingTitle', { amount })}
      message={t(
        topUp.isAwaitingOperator
          ? 'topUp.awaitingOperatorMessage'
          : 'topUp.pendingMessage',
      )}
      actions={
        isOffline || topUp.isAwaitingOperator
          ? [dismissAction]
          : [checkoutAction, dismissAction]
      }
    />
  );
}
