import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetServerTime } from '../../hooks/time/useServerTime';
import type { BidHistoryItem } from '../../services/generatedApi';
import { formatDateTime } from '../../utils/format/formatDate';
import { formatRupees } from '../../utils/format/formatNumber';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { IconCircle } from '../ui/IconCircle';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { BidderAlias } from './BidderAlias';

interface BidHistoryRowProps {
  bid: BidHistoryItem;
  isHighest: boolean;
}

export function BidHistoryRow({
  bid,
  isHighest,
}: BidHistoryRowProps): ReactElement {
  const { t } = useTranslation('auctionDetail');
  const getServerTime = useGetServerTime();

  return (
    <Card accessible padding="md">
      <Row gap="md">
        <IconCircle
          icon={isHighest ? 'gavel' : 'account-outline'}
          tone={bid.isMine ? 'brand' : 'neutral'}
        />
        <Column flex={1}>
          <BidderAlias bid={bid} />
          <Text variant="caption" tone="muted">
            {formatDateTime(bid.placedAt, getServerTime())}
          </Text>
        </Column>
        <Column align="flex-end">
          <Text variant="subheading">{formatRupees(bid.amount)}</Text>
          {isHighest && (
            <Text variant="captionStrong" tone="positive">
              {t('history.highest')}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}
