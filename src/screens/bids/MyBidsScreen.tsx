import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { QueryView } from '../../components/common/QueryView';
import { MyBidsEmptyState } from '../../components/myBids/MyBidsEmptyState';
import { MyBidsList } from '../../components/myBids/MyBidsList';
import { MyBidsSkeleton } from '../../components/myBids/MyBidsSkeleton';
import { hasBids } from '../../components/myBids/sections';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { TabHeader } from '../../components/ui/TabHeader';
import { usePollingOptions } from '../../hooks/queries/usePollingOptions';
import { usePullToRefresh } from '../../hooks/queries/usePullToRefresh';
import { useQueryFreshness } from '../../hooks/queries/useQueryFreshness';
import { api } from '../../services/api';

export function MyBidsScreen(): ReactElement {
  const { t } = useTranslation('myBids');
  const countsQuery = api.useGetMyBidCountsQuery(
    undefined,
    usePollingOptions(),
  );
  const refreshProps = usePullToRefresh(countsQuery.refetch);
  const counts = countsQuery.currentData;
  // QueryView does this only while there are no bids.
  useQueryFreshness(countsQuery);

  return (
    <Screen>
      <TabHeader title={t('title')} />
      {counts && hasBids(counts) ? (
        <MyBidsList counts={counts} refetchCounts={countsQuery.refetch} />
      ) : (
        <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
          <QueryView query={countsQuery} skeleton={<MyBidsSkeleton />}>
            {() => <MyBidsEmptyState section="all" />}
          </QueryView>
        </ScrollContent>
      )}
    </Screen>
  );
}
