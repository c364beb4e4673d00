import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../../services/api';
import { isPagedData } from '../../services/queryResult';
import { selectPartner } from '../session/accountSlice';
import type { RootState, StartListening } from '../types';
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

type QueryEntries = Parameters<typeof api.util.upsertQueryEntries>[0];

export function addOfflineCacheListeners(startListening: StartListening): void {
  startListening({
    matcher: isQueryFulfilled,
    effect: ({ meta, payload }, { dispatch, getState }) => {
      const key = getEntryKey(getState(), meta.arg.queryCacheKey);
      dispatch(responseCached({ key, data: keepFirstPage(payload) }));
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
      if (!hasData && value !== undefined) {
        const entries = [{ endpointName, arg, value }] as QueryEntries;
        dispatch(
          api.util.upsertQueryEntries(entries, { keepRequestState: true }),
        );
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
