import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurrentPrice } from '../../services/auctionPrice';
import type { AuctionSummary } from '../../services/generatedApi';
import { formatRupees } from '../../utils/format/formatNumber';
import { Column } from '../ui/Column';
import { FlashOnChange } from '../ui/FlashOnChange';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface AuctionCardPricesProps {
  auction: AuctionSummary;
}

function getPriceKind({
  status,
  highestBid,
}: AuctionSummary): 'basePrice' | 'highestBid' | 'soldFor' {
  if (highestBid === null) {
    return 'basePrice';
  }
  return status === 'closed' ? 'soldFor' : 'highestBid';
}

export function AuctionCardPrices({
  auction,
}: AuctionCardPricesProps): ReactElement {
  const { t } = useTranslation('auctions');

  return (
    <Row gap="sm" align="flex-end">
      <Column>
        <Text variant="caption" tone="muted">
          {t(`card.${getPriceKind(auction)}`)}
        </Text>
        <FlashOnChange value={auction.highestBid} itemId={auction.id}>
          <Text variant="headline">
            {formatRupees(getCurrentPrice(auction))}
          </Text>
        </FlashOnChange>
      </Column>
      <Column flex={1}>
        <Text variant="bodyStrong" align="right">
          {t('card.bidCount', { count: auction.bidCount })}
        </Text>
        <Text variant="caption" tone="muted" align="right">
          {t('card.marketValue', { amount: formatRupees(auction.marketValue) })}
        </Text>
      </Column>
    </Row>
  );
}
