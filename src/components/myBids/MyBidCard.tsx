import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuctionSummary } from '../../services/generatedApi';
import { AuctionRowHeader } from '../auctions/AuctionRowHeader';
import { ProxyBidPanel } from '../bids/ProxyBidPanel';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { PressableScale } from '../ui/PressableScale';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { MyBidAction } from './MyBidAction';
import { MyBidAmounts } from './MyBidAmounts';
import { MyBidStatus } from './MyBidStatus';

interface MyBidCardProps {
  auction: AuctionSummary;
}

export const MyBidCard = memo(function MyBidCardContent({
  auction,
}: MyBidCardProps): ReactElement {
  const { t } = useTranslation('myBids');
  const navigation = useNavigation();
  const { id: auctionId, cancellationReason: reason } = auction;

  function openAuction(): void {
    navigation.navigate('AuctionDetail', { auctionId });
  }

  function openProxyBid(): void {
    navigation.navigate('AuctionDetail', { auctionId, bidMode: 'proxy' });
  }

  return (
    <Card padding="md" gap="md">
      <PressableScale onPress={openAuction}>
        <AuctionRowHeader
          vehicle={auction.vehicle}
          badge={<MyBidStatus auction={auction} />}
        />
      </PressableScale>
      <Divider />
      <Row gap="sm" wrap>
        <MyBidAmounts auction={auction} onPress={openAuction} />
        <MyBidAction auction={auction} />
      </Row>
      <ProxyBidPanel auction={auction} onChange={openProxyBid} />
      {auction.status === 'cancelled' && (
        <Text variant="small" tone="muted">
          {reason ? t('cancelledWithReason', { reason }) : t('cancelled')}
        </Text>
      )}
    </Card>
  );
});
