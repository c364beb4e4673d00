import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getCurrentPrice } from '../../services/auctionPrice';
import type { AuctionDetail } from '../../services/generatedApi';
import { formatRupees } from '../../utils/format/formatNumber';
import { BidStatusBadge } from '../auctions/BidStatusBadge';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { FlashOnChange } from '../ui/FlashOnChange';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { ClosingTimeRow } from './ClosingTimeRow';
import { PriceRange } from './PriceRange';

interface PriceCardProps {
  auction: AuctionDetail;
}

export function PriceCard({ auction }: PriceCardProps): ReactElement {
  const { t } = useTranslation('auctionDetail', { keyPrefix: 'price' });
  const { status, highestBid, bidCount } = auction;
  const bidLabelKey = status === 'closed' ? 'winningBid' : 'highestBid';
  const priceLabel = t(highestBid === null ? 'basePrice' : bidLabelKey);

  return (
    <Card gap="md">
      <Column gap="sm">
        <Row gap="sm" justify="space-between">
          <Column flex={1}>
            <Text variant="caption" tone="muted">
              {priceLabel} · {t('bidCount', { count: bidCount })}
            </Text>
          </Column>
          <BidStatusBadge
            status={auction.myBidStatus}
            variant="long"
            style={styles.badge}
          />
        </Row>
        <FlashOnChange value={highestBid} itemId={auction.id}>
          <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {formatRupees(getCurrentPrice(auction))}
          </Text>
        </FlashOnChange>
        <PriceRange auction={auction} />
      </Column>
      <Divider />
      <ClosingTimeRow auction={auction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The badge is taller than its row's text, and must not move the price when it appears.
  badge: { marginVertical: -5 },
});
