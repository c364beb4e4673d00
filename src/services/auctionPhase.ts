import type { AuctionState } from './generatedApi';

/** A bid in this period before endAt extends the auction. */
const EXTENSION_WINDOW_MS = 120_000;

export type AuctionTiming = Pick<AuctionState, 'status' | 'startAt' | 'endAt'>;

/**
 * `opening` and `confirming` last from startAt or endAt until the server reports
 * the new status. `closing` is the extension window.
 */
export type AuctionPhase =
  | 'upcoming'
  | 'opening'
  | 'live'
  | 'closing'
  | 'confirming'
  | 'closed'
  | 'cancelled';

export function getAuctionPhase(
  { status, startAt, endAt }: AuctionTiming,
  nowMs: number,
): AuctionPhase {
  if (status === 'closed' || status === 'cancelled') {
    return status;
  }
  if (status === 'scheduled') {
    return nowMs < Date.parse(startAt) ? 'upcoming' : 'opening';
  }
  const remainingMs = Date.parse(endAt) - nowMs;
  if (remainingMs <= 0) {
    return 'confirming';
  }
  return remainingMs <= EXTENSION_WINDOW_MS ? 'closing' : 'live';
}

export function isStatusChangeDue(
  auction: AuctionTiming,
  nowMs: number,
): boolean {
  const phase = getAuctionPhase(auction, nowMs);
  return phase === 'opening' || phase === 'confirming';
}
