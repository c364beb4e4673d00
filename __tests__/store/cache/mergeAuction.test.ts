import { mergeAuction } from '../../../src/store/cache/mergeAuction';
import { buildLeadingAuction } from '../../support/auctionDetail';
import { buildAuctionEvent } from '../../support/factories/auctions';

it('releases the deposit of a leader whom an event outbids', () => {
  const auction = buildLeadingAuction({ myHeldDeposit: 5_000, version: 2 });
  const event = buildAuctionEvent('bid', { highestBid: 51_000, version: 3 });

  mergeAuction(auction, event.auction);

  expect(auction).toMatchObject({ myBidStatus: 'outbid', myHeldDeposit: 0 });
});

it('takes only the state from a newer copy whose viewer fields are older', () => {
  const auction = buildLeadingAuction({ myMaximumAmount: 60_000, version: 3 });

  mergeAuction(auction, {
    id: auction.id,
    highestBid: 52_500,
    version: 4,
    myBidStatus: 'outbid',
    myMaximumAmount: null,
    viewerVersion: 2,
  });

  expect(auction).toMatchObject({
    highestBid: 52_500,
    myBidStatus: 'leading',
    myMaximumAmount: 60_000,
  });
});

it('takes only the viewer fields from a response that an event has overtaken', () => {
  const auction = buildLeadingAuction({ myMaximumAmount: 55_000, version: 2 });
  const event = buildAuctionEvent('bid', { highestBid: 56_500, version: 3 });
  mergeAuction(auction, event.auction);

  mergeAuction(
    auction,
    buildLeadingAuction({ myMaximumAmount: 60_000, version: 2 }),
  );

  expect(auction).toMatchObject({
    highestBid: 56_500,
    myBidStatus: 'leading',
    myMaximumAmount: 60_000,
  });
});
