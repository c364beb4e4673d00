import {
  LIST_POLLING_INTERVAL_MS,
  LIVE_AUCTION_POLLING_INTERVAL_MS,
} from '../../config/network';
import { usePollingOptions } from '../../hooks/queries/usePollingOptions';
import { useServerTimeSelector } from '../../hooks/time/useServerTime';
import { api } from '../../services/api';
import type { AuctionPhase } from '../../services/auctionPhase';
import type { AuctionDetail } from '../../services/generatedApi';
import type { QueryResult } from '../../services/queryResult';
import { getViewerPhase } from './auctionResult';

const POLLING_INTERVALS_MS: Record<AuctionPhase, number> = {
  upcoming: LIST_POLLING_INTERVAL_MS,
  opening: LIVE_AUCTION_POLLING_INTERVAL_MS,
  live: LIVE_AUCTION_POLLING_INTERVAL_MS,
  closing: LIVE_AUCTION_POLLING_INTERVAL_MS,
  confirming: LIVE_AUCTION_POLLING_INTERVAL_MS,
  closed: 0,
  cancelled: 0,
};

/** Loads an auction and polls it at the interval for its phase. */
export function useAuctionDetailQuery(
  auctionId: string,
): QueryResult<AuctionDetail> {
  const { currentData: auction } = api.endpoints.getAuction.useQueryState({
    auctionId,
  });
  const intervalMs = useServerTimeSelector(nowMs =>
    auction ? POLLING_INTERVALS_MS[getViewerPhase(auction, nowMs)] : 0,
  );

  return api.useGetAuctionQuery({ auctionId }, usePollingOptions(intervalMs));
}
