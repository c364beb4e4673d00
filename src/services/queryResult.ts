import { getServerTimeField } from './serverTime';

/** The part of a query hook's result that the shared components read. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  startedTimeStamp?: number;
  refetch: () => unknown;
}

export interface PagedQueryResult<Item> extends QueryResult<{
  pages: { items: Item[] }[];
}> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

interface PagedData {
  pages: unknown[];
  pageParams: unknown[];
}

export function isPagedData(data: unknown): data is PagedData {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** Returns the server time at which data was fetched, if its response states it. */
export function getDataTime(data: unknown): string | null {
  return getServerTimeField(isPagedData(data) ? data.pages[0] : data);
}

/** A sale has no id of its own. */
export type ListItem = { id: string } | { auctionId: string };

export function getItemKey(item: ListItem): string {
  return 'id' in item ? item.id : item.auctionId;
}

/** An item whose sort position changes between two requests can be on two pages. */
export function getUniqueItems<Item extends ListItem>(
  pages: { items: Item[] }[] = [],
): Item[] {
  const items = pages.flatMap(page => page.items);
  return [...new Map(items.map(item => [getItemKey(item), item])).values()];
}
