import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
} from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePullToRefresh } from '../../hooks/queries/usePullToRefresh';
import { useQueryFreshness } from '../../hooks/queries/useQueryFreshness';
import {
  getItemKey,
  getUniqueItems,
  type ListItem,
  type PagedQueryResult,
} from '../../services/queryResult';
import { sizes, spacing } from '../../theme/tokens';
import { NextPageFooter } from './NextPageFooter';
import { QueryFallback } from './QueryFallback';
import { StaleMarker } from './StaleMarker';

interface PagedListProps<Item> extends Omit<
  FlashListProps<Item>,
  'data' | 'onRefresh'
> {
  query: PagedQueryResult<Item>;
  skeleton: ReactNode;
  emptyState: ReactElement;
  /** Replaces query.refetch on a pull, for a screen that has other queries too. */
  onRefresh?: () => unknown;
  ref?: Ref<FlashListRef<Item>>;
}

/** Renders every state of an infinite query, with pull to refresh and paging. */
export function PagedList<Item extends ListItem>({
  query,
  skeleton,
  emptyState,
  onRefresh = query.refetch,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const refreshProps = usePullToRefresh(onRefresh);
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const pages = query.currentData?.pages;
  const items = useMemo(() => getUniqueItems(pages), [pages]);
  useQueryFreshness(query);

  const contentStyle = {
    flexGrow: 1,
    paddingHorizontal: sizes.gutter,
    paddingBottom: spacing.lg + (hasTabBar ? 0 : insets.bottom),
  };

  async function loadNextPage(): Promise<void> {
    if (
      !query.hasNextPage ||
      query.isFetchingNextPage ||
      query.isFetchNextPageError
    ) {
      return;
    }
    if (query.isFetching) {
      // RTK Query ignores a page request during a poll; refetch joins that poll.
      await query.refetch();
    }
    query.fetchNextPage();
  }

  // Socket events can remove every loaded item, and an empty list never reaches its end.
  const isAwaitingItems = items.length === 0 && query.hasNextPage;
  const refillList = useEffectEvent(loadNextPage);
  useEffect(() => {
    if (isAwaitingItems) {
      void refillList();
    }
  }, [isAwaitingItems]);

  return (
    <>
      {!query.isFetchNextPageError && !query.isFetchingNextPage && (
        <StaleMarker query={query} style={styles.staleMarker} />
      )}
      <FlashList
        data={items}
        keyExtractor={getItemKey}
        contentContainerStyle={contentStyle}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // The default would leave a new first item above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<RefreshControl {...refreshProps} />}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        ItemSeparatorComponent={ItemSeparator}
        ListEmptyComponent={
          pages ? (
            <>{!isAwaitingItems && emptyState}</>
          ) : (
            <QueryFallback query={query} skeleton={skeleton} />
          )
        }
        ListFooterComponent={<NextPageFooter query={query} />}
        {...listProps}
      />
    </>
  );
}

function ItemSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { height: spacing.md },
  staleMarker: { paddingBottom: spacing.sm },
});
