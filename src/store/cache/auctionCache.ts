import { api } from '../../services/api';
import type { AuctionSummary } from '../../services/generatedApi';
import type { AppThunk, RootState } from '../types';

export const AUCTION_ENDPOINTS = [
  'auctions',
  'myBids',
  'watchlist',
  'listings',
  'getAuction',
] as const;

type AuctionData = AuctionSummary | { pages: { items: AuctionSummary[] }[] };

/** An update without a version always applies. */
type AuctionUpdate = Pick<AuctionSummary, 'id'> & Partial<AuctionSummary>;

/** queryData must belong to one of AUCTION_ENDPOINTS. */
export function extractAuctions(queryData: unknown): AuctionSummary[] {
  if (queryData === undefined) {
    return [];
  }
  const data = queryData as AuctionData;
  return 'pages' in data ? data.pages.flatMap(page => page.items) : [data];
}

/** Returns every cached copy of every auction. */
export function getCachedAuctions(state: RootState): AuctionSummary[] {
  return Object.values(state.api.queries)
    .filter(entry =>
      AUCTION_ENDPOINTS.some(name => name === entry?.endpointName),
    )
    .flatMap(entry => extractAuctions(entry?.data));
}

/** Writes update to each cached copy that is not newer. Other items keep their identity. */
export function updateCachedAuction(update: AuctionUpdate): AppThunk {
  function patchData(data: unknown): void {
    extractAuctions(data)
      .filter(auction => auction.id === update.id)
      .forEach(auction => patchAuction(auction, update));
  }

  return (dispatch, getState) => {
    for (const name of AUCTION_ENDPOINTS) {
      for (const arg of api.util.selectCachedArgsForQuery(getState(), name)) {
        // TypeScript cannot relate a union of names to its union of arguments.
        dispatch(api.util.updateQueryData(name, arg as never, patchData));
      }
    }
  };
}

function patchAuction(auction: AuctionSummary, update: AuctionUpdate): void {
  if (update.version !== undefined && update.version < auction.version) {
    return;
  }
  // A list item and a detail differ in their fields and in the shape of vehicle.
  const sharedFields = Object.entries(update).filter(
    ([field]) => field in auction && field !== 'vehicle',
  );
  Object.assign(auction, Object.fromEntries(sharedFields));
}
