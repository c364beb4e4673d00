import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '../../hooks/useIsOffline';
import type { AuctionSummary } from '../../services/generatedApi';
import { Button } from '../ui/Button';

interface MyBidActionProps {
  auction: AuctionSummary;
}

/** The button for the partner's next step on auction, if there is one. */
export function MyBidAction({
  auction: { id: auctionId, status, myBidStatus, myMaximumAmount },
}: MyBidActionProps): ReactElement | null {
  const { t } = useTranslation('myBids');
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  if (myBidStatus === 'won') {
    return (
      <Button
        label={t('viewSale')}
        variant="tinted"
        size="compact"
        onPress={() => navigation.navigate('Sale', { auctionId })}
        style={styles.button}
      />
    );
  }
  if (status !== 'live' || myMaximumAmount !== null) {
    return null;
  }
  const isOutbid = myBidStatus === 'outbid';
  const bidMode = isOutbid ? 'single' : 'proxy';

  return (
    <Button
      label={t(isOutbid ? 'bidAgain' : 'startProxyBid')}
      variant={isOutbid ? 'primary' : 'tinted'}
      size="compact"
      disabled={isOffline}
      onPress={() =>
        navigation.navigate('AuctionDetail', { auctionId, bidMode })
      }
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
