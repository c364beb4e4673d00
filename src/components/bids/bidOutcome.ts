import type { AuctionSummary } from '../../services/generatedApi';
import type { AcceptedSubmission } from './useBidSubmission';

export type BidOutcome =
  | 'leading'
  | 'leadingByProxy'
  | 'won'
  | 'ended'
  | 'outbid'
  | 'instantlyOutbid'
  | 'tied';

/** Returns where an accepted bid stands in the current state of auction. */
export function getBidOutcome(
  { offer, responseAuction }: AcceptedSubmission,
  auction: AuctionSummary,
): BidOutcome {
  switch (auction.myBidStatus) {
    case 'won':
      return 'won';
    case 'lost':
    case 'void':
      return 'ended';
    case 'outbid':
      if (responseAuction?.myBidStatus !== 'outbid') {
        return 'outbid';
      }
      return responseAuction.highestBid === offer.amount
        ? 'tied'
        : 'instantlyOutbid';
    default:
      return offer.mode === 'proxy' ? 'leadingByProxy' : 'leading';
  }
}
