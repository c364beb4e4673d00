import type { BidHistoryItem } from '../../services/generatedApi';

/** The newest price has no end time, so it gets this share of the elapsed time. */
const LAST_STEP_SHARE = 0.1;

export interface PriceStep {
  id: string;
  /** How long the price stood; at least 1, since a proxy bid answers in no time. */
  durationSec: number;
  /** From 0 for the lowest price to 1 for the highest. */
  level: number;
  previousLevel: number;
}

/** Converts bids, ordered oldest first, to the steps of a price chart. */
export function calculatePriceSteps(bids: BidHistoryItem[]): PriceStep[] {
  const amounts = bids.map(({ amount }) => amount);
  const timesSec = bids.map(getTimeSec);
  const lowestAmount = Math.min(...amounts);
  const amountRange = Math.max(...amounts) - lowestAmount;
  const elapsedSec = Math.max(...timesSec) - Math.min(...timesSec);

  function getLevel({ amount }: BidHistoryItem): number {
    return amountRange === 0 ? 1 : (amount - lowestAmount) / amountRange;
  }

  return bids.map((bid, index) => {
    const nextBid = bids[index + 1];
    const durationSec = nextBid
      ? getTimeSec(nextBid) - getTimeSec(bid)
      : elapsedSec * LAST_STEP_SHARE;
    return {
      id: bid.id,
      durationSec: Math.max(durationSec, 1),
      level: getLevel(bid),
      previousLevel: getLevel(bids[index - 1] ?? bid),
    };
  });
}

function getTimeSec({ placedAt }: BidHistoryItem): number {
  return Date.parse(placedAt) / 1000;
}
