import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/common/BackHeader';
import { CheckoutPage } from '../../components/topUp/CheckoutPage';
import { Screen } from '../../components/ui/Screen';
import { TOP_UP_POLLING_INTERVAL_MS } from '../../config/topUps';
import { usePollingOptions } from '../../hooks/queries/usePollingOptions';
import { useAppDispatch } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/types';
import { api } from '../../services/api';

export function CheckoutScreen({
  route,
  navigation,
}: RootScreenProps<'Checkout'>): ReactElement {
  const { t } = useTranslation('wallet');
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { topUpId, checkoutUrl } = route.params;
  const { data: topUp } = api.useGetTopUpQuery(
    { topUpId },
    usePollingOptions(TOP_UP_POLLING_INTERVAL_MS),
  );
  const [hasReturned, setHasReturned] = useState(false);
  // A payment made in a UPI app gets its result without the page ever returning.
  const hasResult = topUp !== undefined && topUp.status !== 'pending';
  const shouldClose = isFocused && (hasReturned || hasResult);

  useEffect(() => {
    if (shouldClose) {
      dispatch(api.util.invalidateTags(['Wallet']));
      navigation.goBack();
    }
  }, [dispatch, navigation, shouldClose]);

  return (
    <Screen>
      <BackHeader
        title={t('checkout.title')}
        backIcon="close"
        backLabel={t('checkout.close')}
      />
      <CheckoutPage url={checkoutUrl} onReturn={() => setHasReturned(true)} />
    </Screen>
  );
}
