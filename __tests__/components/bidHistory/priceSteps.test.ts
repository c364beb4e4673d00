import { calculatePriceSteps } from '../../../src/components/bidHistory/priceSteps';
import { buildBidHistoryItem } from '../../support/factories/bids';
import { getTestTime } from '../../support/timers';

it('sizes each step by its price and by how long it stood', () => {
  const bids = [
    buildBidHistoryItem({ amount: 50_000, placedAt: getTestTime(0) }),
    buildBidHistoryItem({ amount: 51_000, placedAt: getTestTime(80) }),
    buildBidHistoryItem({ amount: 54_000, placedAt: getTestTime(100) }),
  ];

  expect(calculatePriceSteps(bids)).toMatchObject([
    { durationSec: 80, previousLevel: 0, level: 0 },
    { durationSec: 20, previousLevel: 0, level: 0.25 },
    { durationSec: 10, previousLevel: 0.25, level: 1 },
  ]);
});

it('gives a size to two simultaneous equal bids', () => {
  const bids = [buildBidHistoryItem(), buildBidHistoryItem()];

  expect(calculatePriceSteps(bids)).toMatchObject([
    { durationSec: 1, level: 1 },
    { durationSec: 1, level: 1 },
  ]);
});
