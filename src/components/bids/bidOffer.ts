import type { AuctionSummary, DepositRule } from '../../services/generatedApi';

const UNUSUAL_AMOUNT_FACTOR = 1.5;

export type BidMode = 'single' | 'proxy';

/** A single bid of amount, or a proxy bid whose maximum is amount. */
export interface BidOffer {
  mode: BidMode;
  amount: number;
}

export function calculateDeposit(
  amount: number,
  { percent, minimum }: DepositRule,
): number {
  return Math.max(Math.ceil((amount * percent) / 100), minimum);
}

/** A running proxy bid can be lowered to the current price. */
export function getMinimumAmount(
  auction: AuctionSummary,
  mode: BidMode,
): number {
  const isChangingMaximum =
    mode === 'proxy' && auction.myMaximumAmount !== null;
  return isChangingMaximum && auction.highestBid !== null
    ? auction.highestBid
    : auction.minimumBid;
}

export function getInitialAmount(
  auction: AuctionSummary,
  mode: BidMode,
): number {
  return mode === 'proxy' && auction.myMaximumAmount !== null
    ? auction.myMaximumAmount
    : auction.minimumBid;
}

/** Detects a likely typing error, such as an extra zero. */
export function isUnusuallyHigh(
  amount: number,
  { marketValue, minimumBid }: AuctionSummary,
): boolean {
  return amount > UNUSUAL_AMOUNT_FACTOR * Math.max(marketValue, minimumBid);
}

/** Returns true if auction proves that the server stored an offer made on previousAuction. */
export function isOfferRecorded(
  { mode, amount }: BidOffer,
  previousAuction: AuctionSummary,
  auction: AuctionSummary,
): boolean {
  if (mode === 'single') {
    return auction.myTopBid === amount && previousAuction.myTopBid !== amount;
  }
  // An earlier proxy bid can raise myTopBid, but not above its own maximum.
  // An event updates highestBid, whereas previousAuction.myTopBid can be stale.
  const previousLimit =
    previousAuction.myMaximumAmount ?? previousAuction.highestBid ?? 0;
  return (
    auction.myMaximumAmount === amount ||
    (auction.myTopBid ?? 0) > previousLimit
  );
}
