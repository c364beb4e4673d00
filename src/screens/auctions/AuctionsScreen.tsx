import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { AuctionList } from '../../components/auctions/AuctionList';
import { AuctionsEmptyState } from '../../components/auctions/AuctionsEmptyState';
import { AuctionsHeader } from '../../components/auctions/AuctionsHeader';
import { useAuctionSearch } from '../../components/auctions/useAuctionSearch';
import { FilterSheet } from '../../components/filters/FilterSheet';
import { Screen } from '../../components/ui/Screen';
import { usePollingOptions } from '../../hooks/queries/usePollingOptions';
import { api } from '../../services/api';
import type { AuctionSummary } from '../../services/generatedApi';
import { useIsShortWindow } from '../../theme/useIsShortWindow';

export function AuctionsScreen(): ReactElement {
  const search = useAuctionSearch();
  const query = api.useAuctionsInfiniteQuery(
    search.queryArguments,
    usePollingOptions(),
  );
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  // In a short window the header scrolls with the list, to leave room for the cards.
  const isHeaderFixed = !useIsShortWindow();
  const listRef = useRef<FlashListRef<AuctionSummary>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [search.queryArguments]);

  function openFilterSheet(): void {
    Keyboard.dismiss();
    setIsFilterSheetOpen(true);
  }

  const header = (
    <AuctionsHeader search={search} onOpenFilters={openFilterSheet} />
  );

  return (
    <Screen>
      {isHeaderFixed && header}
      <AuctionList
        ref={listRef}
        query={query}
        header={isHeaderFixed ? undefined : header}
        emptyState={<AuctionsEmptyState search={search} />}
      />
      <FilterSheet
        isVisible={isFilterSheetOpen}
        isUpcoming={search.segment === 'scheduled'}
        filters={search.filters}
        onApply={search.setFilters}
        onClose={() => setIsFilterSheetOpen(false)}
      />
    </Screen>
  );
}
