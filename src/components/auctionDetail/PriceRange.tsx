import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuctionDetail } from '../../services/generatedApi';
import { LabeledAmount } from '../common/LabeledAmount';
import { Column } from '../ui/Column';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';

interface PriceRangeProps {
  auction: AuctionDetail;
}

export function PriceRange({ auction }: PriceRangeProps): ReactElement {
  const { t } = useTranslation('auctionDetail', { keyPrefix: 'price' });

  return (
    <Column gap="sm">
      <ProgressBar
        label={t('progress')}
        progress={calculateProgress(auction)}
      />
      <Row gap="sm" align="flex-start">
        <LabeledAmount label={t('basePrice')} amount={auction.basePrice} />
        <LabeledAmount
          label={t('marketValue')}
          amount={auction.marketValue}
          align="right"
        />
      </Row>
    </Column>
  );
}

function calculateProgress({
  highestBid,
  basePrice,
  marketValue,
}: AuctionDetail): number {
  if (highestBid === null) {
    return 0;
  }
  return highestBid >= marketValue
    ? 1
    : (highestBid - basePrice) / (marketValue - basePrice);
}
