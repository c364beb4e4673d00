import {
  calculateDeposit,
  getMinimumAmount,
  isOfferRecorded,
  isUnusuallyHigh,
} from '../../../src/components/bids/bidOffer';
import { buildAuction, DEPOSIT_RULE } from '../../support/factories/auctions';

it.each([
  [1_000, 2_000],
  [50_000, 5_000],
  [50_001, 5_001],
])('calculates the deposit for %d as %d', (amount, expectedDeposit) => {
  expect(calculateDeposit(amount, DEPOSIT_RULE)).toBe(expectedDeposit);
});

it.each([
  ['single', 55_000, 50_500],
  ['proxy', null, 50_500],
  ['proxy', 55_000, 50_000],
] as const)(
  'sets the %s minimum with own maximum %s to %d',
  (mode, myMaximumAmount, expectedAmount) => {
    const auction = buildAuction({
      highestBid: 50_000,
      minimumBid: 50_500,
      myMaximumAmount,
    });

    expect(getMinimumAmount(auction, mode)).toBe(expectedAmount);
  },
);

it.each([
  { minimumBid: 50_000, limit: 105_000 },
  { minimumBid: 100_000, limit: 150_000 },
])(
  'warns above $limit when the minimum bid is $minimumBid',
  ({ minimumBid, limit }) => {
    const auction = buildAuction({ marketValue: 70_000, minimumBid });

    expect(isUnusuallyHigh(limit, auction)).toBe(false);
    expect(isUnusuallyHigh(limit + 1, auction)).toBe(true);
  },
);

describe('isOfferRecorded', () => {
  const proxyOffer = { mode: 'proxy', amount: 60_000 } as const;

  it('ignores an equal single bid that existed before the offer', () => {
    const auction = buildAuction({ myTopBid: 50_000 });

    expect(
      isOfferRecorded({ mode: 'single', amount: 50_000 }, auction, auction),
    ).toBe(false);
  });

  it('finds a proxy bid by its maximum', () => {
    const auction = buildAuction({ myMaximumAmount: 60_000 });

    expect(isOfferRecorded(proxyOffer, buildAuction(), auction)).toBe(true);
  });

  it('finds a proxy bid that has since been outbid', () => {
    const auction = buildAuction({ myTopBid: 50_000, myBidStatus: 'outbid' });

    expect(isOfferRecorded(proxyOffer, buildAuction(), auction)).toBe(true);
  });

  it('ignores a bid that the previous maximum placed', () => {
    const previousAuction = buildAuction({
      myTopBid: 50_000,
      myMaximumAmount: 55_000,
    });
    const auction = { ...previousAuction, myTopBid: 52_500 };

    expect(isOfferRecorded(proxyOffer, previousAuction, auction)).toBe(false);
  });
});
