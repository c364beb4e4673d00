import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/useIsOffline';
import { useAppDispatch } from '../../hooks/useStore';
import { api } from '../../services/api';
import { errorToastShown } from '../../store/ui/toastsSlice';
import { Row } from '../ui/Row';
import { Spinner } from '../ui/Spinner';
import { TextLink } from '../ui/TextLink';

interface OpenCheckoutLinkProps {
  topUpId: string;
}

/** A transaction has no checkout URL, so the link fetches its top-up when pressed. */
export function OpenCheckoutLink({
  topUpId,
}: OpenCheckoutLinkProps): ReactElement {
  const { t } = useTranslation('wallet');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [getTopUp] = api.useLazyGetTopUpQuery();
  const [isLoading, setIsLoading] = useState(false);

  async function openCheckout(): Promise<void> {
    setIsLoading(true);
    try {
      const { checkoutUrl } = await getTopUp({ topUpId }).unwrap();
      if (navigation.isFocused()) {
        navigation.navigate('Checkout', { topUpId, checkoutUrl });
      }
    } catch (error) {
      dispatch(errorToastShown(t('topUp.openCheckoutError'), error));
    }
    setIsLoading(false);
  }

  return (
    <Row gap="sm">
      <TextLink
        label={t('topUp.openCheckout')}
        variant="label"
        disabled={isOffline || isLoading}
        onPress={openCheckout}
      />
      {isLoading && <Spinner label={t('checkout.loading')} />}
    </Row>
  );
}
