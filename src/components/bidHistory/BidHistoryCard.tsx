import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefetchOnChange } from '../../hooks/queries/useRefetchOnChange';
import { useServerTimeSelector } from '../../hooks/time/useServerTime';
import { api } from '../../services/api';
import type {
  AuctionDetail,
  BidHistoryItem,
} from '../../services/generatedApi';
import { formatRelativeTime } from '../../utils/format/formatDuration';
import { formatRupees } from '../../utils/format/formatNumber';
import { QueryFallback } from '../common/QueryFallback';
import { StaleMarker } from '../common/StaleMarker';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';
import { BidderAlias } from './BidderAlias';
import { PriceChart } from './PriceChart';

const RECENT_BID_COUNT = 3;

interface BidHistoryCardProps {
  auction: AuctionDetail;
}

export function BidHistoryCard({
  auction: { id: auctionId, bidCount },
}: BidHistoryCardProps): ReactElement {
  const { t } = useTranslation('auctionDetail', { keyPrefix: 'history' });
  const navigation = useNavigation();
  const query = api.useListBidHistoryQuery({ auctionId });
  const bids = query.currentData?.items;
  useRefetchOnChange(bidCount, query.refetch);

  return (
    <Card gap="md">
      <SectionHeader
        title={t('title')}
        trailing={
          bidCount > RECENT_BID_COUNT && (
            <TextLink
              label={t('all', { count: bidCount })}
              aria-label={t('allLabel', { count: bidCount })}
              onPress={() => navigation.navigate('BidHistory', { auctionId })}
            />
          )
        }
      />
      {bids ? (
        <>
          <PriceChart bids={bids} height={64} />
          <Column gap="sm">
            {bids.slice(0, RECENT_BID_COUNT).map(bid => (
              <RecentBidRow key={bid.id} bid={bid} />
            ))}
          </Column>
          <StaleMarker query={query} />
        </>
      ) : (
        <QueryFallback
          isCompact
          query={query}
          skeleton={<Skeleton height={120} />}
        />
      )}
    </Card>
  );
}

function RecentBidRow({ bid }: { bid: BidHistoryItem }): ReactElement {
  const age = useServerTimeSelector(nowMs =>
    formatRelativeTime(bid.placedAt, nowMs),
  );

  return (
    <Row accessible gap="md">
      <Column flex={1}>
        <Text tone="muted">
          <BidderAlias bid={bid} /> · {age}
        </Text>
      </Column>
      <Text variant="bodyStrong">{formatRupees(bid.amount)}</Text>
    </Row>
  );
}
