import type { AuctionSummary } from './generatedApi';

export function getCurrentPrice(auction: AuctionSummary): number {
  return auction.highestBid ?? auction.basePrice;
}
