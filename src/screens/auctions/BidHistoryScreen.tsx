import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuctionDetailQuery } from '../../components/auctionDetail/useAuctionDetailQuery';
import { BidHistoryRow } from '../../components/bidHistory/BidHistoryRow';
import { PriceChartCard } from '../../components/bidHistory/PriceChartCard';
import { BackHeader } from '../../components/common/BackHeader';
import { PagedList } from '../../components/common/PagedList';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { useRefetchOnChange } from '../../hooks/queries/useRefetchOnChange';
import type { RootScreenProps } from '../../navigation/types';
import { api } from '../../services/api';
import type { BidHistoryItem } from '../../services/generatedApi';
import { getUniqueItems } from '../../services/queryResult';
import { formatVehicleName } from '../../utils/format/formatVehicle';

const SKELETON_ROW_COUNT = 5;

export function BidHistoryScreen({
  route,
}: RootScreenProps<'BidHistory'>): ReactElement {
  const { auctionId } = route.params;
  const { t } = useTranslation('auctionDetail', { keyPrefix: 'history' });
  const { currentData: auction } = useAuctionDetailQuery(auctionId);
  const query = api.useBidHistoryInfiniteQuery({ auctionId });
  useRefetchOnChange(auction?.bidCount, query.refetch);

  return (
    <Screen>
      <BackHeader
        title={t('title')}
        subtitle={auction && formatVehicleName(auction.vehicle)}
      />
      <PagedList
        query={query}
        renderItem={renderBid}
        ListHeaderComponent={
          <PriceChartCard bids={getUniqueItems(query.currentData?.pages)} />
        }
        skeleton={<HistorySkeleton />}
        emptyState={
          <EmptyState
            icon="gavel"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function renderBid({
  item,
  index,
}: ListRenderItemInfo<BidHistoryItem>): ReactElement {
  return <BidHistoryRow bid={item} isHighest={index === 0} />;
}

function HistorySkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={194} radius="card" />
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Skeleton key={index} height={66} radius="card" />
      ))}
    </>
  );
}
