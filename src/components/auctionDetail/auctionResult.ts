import {
  getAuctionPhase,
  type AuctionPhase,
} from '../../services/auctionPhase';
import type { AuctionSummary } from '../../services/generatedApi';

export type AuctionResult = 'won' | 'lost' | 'sold' | 'unsold' | 'cancelled';

/** Returns null until the result for this viewer is known. */
export function getAuctionResult({
  status,
  myBidStatus,
  highestBid,
}: AuctionSummary): AuctionResult | null {
  if (status === 'cancelled') {
    return 'cancelled';
  }
  if (status !== 'closed') {
    return null;
  }
  if (myBidStatus === null) {
    return highestBid === null ? 'unsold' : 'sold';
  }
  // A socket event reports the close before a request updates myBidStatus.
  return myBidStatus === 'won' || myBidStatus === 'lost' ? myBidStatus : null;
}

/** Like getAuctionPhase, but stays `confirming` until the viewer's result is known. */
export function getViewerPhase(
  auction: AuctionSummary,
  nowMs: number,
): AuctionPhase {
  const phase = getAuctionPhase(auction, nowMs);
  return phase === 'closed' && getAuctionResult(auction) === null
    ? 'confirming'
    : phase;
}
