import { api } from '../../services/api';
import type {
  AuctionStatus,
  AuctionSummary,
} from '../../services/generatedApi';
import type { AppThunk, RootState } from '../types';
import {
  isUpdateApplicable,
  mergeAuction,
  type AuctionUpdate,
} from './mergeAuction';

export const AUCTION_ENDPOINTS = [
  'auctions',
  'myBids',
  'watchlist',
  'listings',
  'getAuction',
] as const;

type AuctionEndpoint = (typeof AUCTION_ENDPOINTS)[number];

interface AuctionQuery {
  name: AuctionEndpoint;
  arg: unknown;
  data: unknown;
}

type AuctionData = AuctionSummary | { pages: { items: AuctionSummary[] }[] };

/** queryData must belong to one of AUCTION_ENDPOINTS. */
function extractAuctions(queryData: unknown): AuctionSummary[] {
  if (queryData === undefined) {
    return [];
  }
  const data = queryData as AuctionData;
  return 'pages' in data ? data.pages.flatMap(page => page.items) : [data];
}

/** Writes update to each cached copy that is not newer. Other items keep their identity. */
export function updateCachedAuction(
  update: AuctionUpdate,
  endpointNames: readonly AuctionEndpoint[] = AUCTION_ENDPOINTS,
): AppThunk {
  return (dispatch, getState) => {
    for (const { name, arg, data } of getAuctionQueries(getState())) {
      if (
        endpointNames.includes(name) &&
        extractAuctions(data).some(auction =>
          isUpdateApplicable(auction, update),
        )
      ) {
        // TypeScript cannot relate a union of names to its union of arguments.
        dispatch(
          api.util.updateQueryData(name, arg as never, (draft: unknown) =>
            patchQueryData(
              draft as AuctionData,
              update,
              getListStatus(name, arg),
            ),
          ),
        );
      }
    }
  };
}

/**
 * Writes the viewer's own change now, and again after each running query. A proxy maximum or
 * isWatched changes no version, so a response that predates the change would overwrite it.
 */
export function applyViewerChange(update: AuctionUpdate): AppThunk {
  return dispatch => {
    dispatch(updateCachedAuction(update));
    for (const query of dispatch(api.util.getRunningQueriesThunk())) {
      void query.then(({ endpointName }) => {
        // A detail response is copied to every list, but a list response replaces only itself.
        if (endpointName === 'getAuction') {
          dispatch(updateCachedAuction(update));
        } else if (isAuctionEndpoint(endpointName)) {
          dispatch(updateCachedAuction(update, [endpointName]));
        }
      });
    }
  };
}

/** Applies each auction of previousState that is newer than its copy in queryData. */
export function restoreNewerAuctions(
  queryData: unknown,
  previousState: RootState,
): AppThunk {
  return dispatch => {
    const versions = new Map(
      extractAuctions(queryData).map(({ id, version }) => [id, version]),
    );
    getAuctionQueries(previousState)
      .flatMap(({ data }) => extractAuctions(data))
      .filter(({ id, version }) => version > (versions.get(id) ?? Infinity))
      .forEach(auction => dispatch(updateCachedAuction(auction)));
  };
}

export function isAuctionEndpoint(name?: string): name is AuctionEndpoint {
  return AUCTION_ENDPOINTS.some(endpoint => endpoint === name);
}

function getAuctionQueries(state: RootState): AuctionQuery[] {
  return Object.values(state.api.queries).flatMap(query =>
    query && isAuctionEndpoint(query.endpointName)
      ? { name: query.endpointName, arg: query.originalArgs, data: query.data }
      : [],
  );
}

/** Returns the auction status to which a query is restricted, if there is one. */
function getListStatus(
  name: AuctionEndpoint,
  arg: unknown,
): AuctionStatus | undefined {
  return name === 'auctions' || name === 'listings'
    ? (arg as { status?: AuctionStatus }).status
    : undefined;
}

/** An auction whose status differs from listStatus leaves the list. */
function patchQueryData(
  data: AuctionData,
  update: AuctionUpdate,
  listStatus?: AuctionStatus,
): void {
  if (
    'pages' in data &&
    listStatus &&
    update.status &&
    update.status !== listStatus
  ) {
    for (const page of data.pages) {
      page.items = page.items.filter(auction => auction.id !== update.id);
    }
  }
  extractAuctions(data)
    .filter(auction => isUpdateApplicable(auction, update))
    .forEach(auction => mergeAuction(auction, update));
}
