import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BidHistoryItem } from '../../services/generatedApi';
import { Text } from '../ui/Text';

interface BidderAliasProps {
  bid: BidHistoryItem;
}

export function BidderAlias({ bid }: BidderAliasProps): ReactElement {
  const { t } = useTranslation('auctionDetail', { keyPrefix: 'history' });

  return bid.isMine ? (
    <Text variant="bodyStrong" tone="brand">
      {t('you')}
    </Text>
  ) : (
    <Text weight="medium">{t('bidder', { number: bid.bidderNumber })}</Text>
  );
}
