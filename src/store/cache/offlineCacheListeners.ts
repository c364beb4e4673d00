import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../../services/api';
import { isPagedData } from '../../services/queryResult';
import { selectPartner } from '../session/accountSlice';
import type { RootState, StartListening } from '../types';
import { isAuctionEndpoint, restoreNewerAuctions } from './auctionCache';
import { responseCached, selectCachedData } from './offlineCacheSlice';

/** Storage is unencrypted, so bank details and other partners' data stay out of it. */
const CACHED_ENDPOINTS = [
  api.endpoints.auctions,
  api.endpoints.getAuction,
  api.endpoints.watchlist,
  api.endpoints.myBids,
  api.endpoints.getMyBidCounts,
  api.endpoints.getSale,
  api.endpoints.getWallet,
  api.endpoints.transactions,
  api.endpoints.notifications,
];

const isQueryFulfilled = isAnyOf(
  ...CACHED_ENDPOINTS.map(endpoint => endpoint.matchFulfilled),
);
const isQueryPending = isAnyOf(
  ...CACHED_ENDPOINTS.map(endpoint => endpoint.matchPending),
);

const ISO_MINUTE_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

type QueryEntries = Parameters<typeof api.util.upsertQueryEntries>[0];

export function addOfflineCacheListeners(startListening: StartListening): void {
  startListening({
    matcher: isQueryFulfilled,
    effect: ({ meta, payload }, { dispatch, getState }) => {
      const key = getEntryKey(getState(), meta.arg.queryCacheKey);
      const data = keepFirstPage(payload);
      const savedData = selectCachedData(getState(), key);
      // Each pause in typing is a new search, and its results would evict a useful entry.
      if (
        !hasSearchText(meta.arg.originalArgs) &&
        serializeContent(data) !== serializeContent(savedData)
      ) {
        dispatch(responseCached({ key, data }));
      }
    },
  });

  // A query that starts without data shows the saved response until it has its own.
  startListening({
    matcher: isQueryPending,
    effect: ({ meta }, { dispatch, getState }) => {
      const { endpointName, originalArgs: arg, queryCacheKey } = meta.arg;
      const state = getState();
      const hasData = state.api.queries[queryCacheKey]?.data !== undefined;
      const value = selectCachedData(state, getEntryKey(state, queryCacheKey));
      if (hasData || value === undefined) {
        return;
      }
      // TypeScript cannot relate endpointName to the types of arg and value.
      const entries = [{ endpointName, arg, value }] as QueryEntries;
      dispatch(
        api.util.upsertQueryEntries(entries, { keepRequestState: true }),
      );
      if (isAuctionEndpoint(endpointName)) {
        dispatch(restoreNewerAuctions(value, state));
      }
    },
  });
}

function getEntryKey(state: RootState, queryCacheKey: string): string {
  return `${selectPartner(state)?.id}/${queryCacheKey}`;
}

function keepFirstPage(data: unknown): unknown {
  return isPagedData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

function hasSearchText(queryArg: unknown): boolean {
  return Boolean((queryArg as { search?: string } | undefined)?.search);
}

/** serverTime differs in every response, but the offline banner shows only its minute. */
function serializeContent(data: unknown): string {
  return JSON.stringify(data, (field, value: unknown) =>
    field === 'serverTime' ? String(value).slice(0, ISO_MINUTE_LENGTH) : value,
  );
}
