import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';

import { useCountdownRefetch } from '../../hooks/queries/useCountdownRefetch';
import type { AuctionSummary } from '../../services/generatedApi';
import type { PagedQueryResult } from '../../services/queryResult';
import { sizes } from '../../theme/tokens';
import { PagedList } from '../common/PagedList';
import { AuctionCard } from './AuctionCard';
import { AuctionCardSkeleton } from './AuctionCardSkeleton';

interface AuctionListProps {
  query: PagedQueryResult<AuctionSummary>;
  emptyState: ReactElement;
  /** Scrolls with the cards, at the full width of the screen. */
  header?: ReactElement;
  ref?: Ref<FlashListRef<AuctionSummary>>;
}

export function AuctionList({
  query,
  emptyState,
  header,
  ref,
}: AuctionListProps): ReactElement {
  useCountdownRefetch(query.currentData?.pages, query.refetch);

  return (
    <PagedList
      ref={ref}
      query={query}
      renderItem={renderCard}
      skeleton={
        <>
          <AuctionCardSkeleton />
          <AuctionCardSkeleton />
        </>
      }
      emptyState={emptyState}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
    />
  );
}

function renderCard({ item }: { item: AuctionSummary }): ReactElement {
  return <AuctionCard auction={item} />;
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -sizes.gutter },
});
