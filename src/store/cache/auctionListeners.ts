import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../../services/api';
import type { StartListening } from '../types';
import {
  applyViewerChange,
  AUCTION_ENDPOINTS,
  restoreNewerAuctions,
  updateCachedAuction,
} from './auctionCache';

const { endpoints } = api;

const isDetailResponse = isAnyOf(
  endpoints.getAuction.matchFulfilled,
  endpoints.updateAuction.matchFulfilled,
  endpoints.cancelAuction.matchFulfilled,
);
const isBidResponse = isAnyOf(
  endpoints.placeBid.matchFulfilled,
  endpoints.setProxyBid.matchFulfilled,
  endpoints.stopProxyBid.matchFulfilled,
);
const isQueryResponse = isAnyOf(
  ...AUCTION_ENDPOINTS.map(name => endpoints[name].matchFulfilled),
);

/** Keeps the cached copies of an auction equal to the newest one. */
export function addAuctionListeners(startListening: StartListening): void {
  addVersionListener(startListening);
  addWatchListeners(startListening);

  startListening({
    matcher: isDetailResponse,
    effect: ({ payload }, { dispatch }) =>
      dispatch(updateCachedAuction(payload)),
  });

  startListening({
    matcher: isBidResponse,
    effect: ({ payload }, { dispatch }) =>
      dispatch(applyViewerChange(payload.auction)),
  });
}

/** Restores a newer version that a slow response has replaced, before React renders. */
function addVersionListener(startListening: StartListening): void {
  startListening({
    matcher: isQueryResponse,
    effect: ({ payload }, { dispatch, getOriginalState }) =>
      dispatch(restoreNewerAuctions(payload, getOriginalState())),
  });
}

/** Sets isWatched when the request starts, and reverts it if the request fails. */
function addWatchListeners(startListening: StartListening): void {
  const watchMutations = [
    { endpoint: endpoints.watchAuction, isWatched: true },
    { endpoint: endpoints.unwatchAuction, isWatched: false },
  ];

  for (const { endpoint, isWatched } of watchMutations) {
    const isRequestAction = isAnyOf(
      endpoint.matchPending,
      endpoint.matchFulfilled,
      endpoint.matchRejected,
    );

    startListening({
      matcher: isRequestAction,
      effect: ({ meta }, { dispatch }) =>
        dispatch(
          applyViewerChange({
            id: meta.arg.originalArgs.auctionId,
            isWatched:
              meta.requestStatus === 'rejected' ? !isWatched : isWatched,
          }),
        ),
    });
  }
}
