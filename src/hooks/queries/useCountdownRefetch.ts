import { useEffect, useEffectEvent } from 'react';

import { LIVE_AUCTION_POLLING_INTERVAL_MS } from '../../config/network';
import {
  isStatusChangeDue,
  type AuctionTiming,
} from '../../services/auctionPhase';
import { useServerTimeSelector } from '../time/useServerTime';
import { useIsOffline } from '../useIsOffline';
import { usePollingOptions } from './usePollingOptions';

/**
 * Calls refetch when the countdown of an auction in pages ends. The server's job
 * runs slightly later, so the call repeats until the auction's status has changed.
 */
export function useCountdownRefetch(
  pages: { items: AuctionTiming[] }[] | undefined,
  refetch: () => unknown,
): void {
  const isOffline = useIsOffline();
  const isChangeDue = useServerTimeSelector(nowMs =>
    (pages ?? []).some(page =>
      page.items.some(auction => isStatusChangeDue(auction, nowMs)),
    ),
  );
  const { pollingInterval } = usePollingOptions(
    isChangeDue && !isOffline ? LIVE_AUCTION_POLLING_INTERVAL_MS : 0,
  );
  const refetchPages = useEffectEvent(refetch);

  useEffect(() => {
    if (pollingInterval > 0) {
      refetchPages();
      const timer = setInterval(() => refetchPages(), pollingInterval);
      return () => clearInterval(timer);
    }
  }, [pollingInterval]);
}
