import { screen } from '@testing-library/react-native';

import {
  AUCTION_ROUTE,
  BID_ROUTE,
  buildAuctionWithBid,
  buildLeadingAuction,
  PROXY_BID_ROUTE,
  renderAuctionDetail,
  reviewAndConfirmBid,
} from '../../support/auctionDetail';
import { buildAuctionEvent } from '../../support/factories/auctions';
import { buildOwnBid } from '../../support/factories/bids';
import { navigateTo } from '../../support/renderApp';
import { advanceTime, flushUpdates } from '../../support/timers';
import { pressButton, typeText } from '../../support/userActions';

const OUTBID_AUCTION = buildAuctionWithBid(50_500, {
  myBidStatus: 'outbid',
  myTopBid: 50_000,
});

function buildBidEvent(highestBid: number, version: number) {
  const minimumBid = highestBid + 500;
  return buildAuctionEvent('bid', { highestBid, minimumBid, version });
}

async function submitProxyBid(maximumAmount: string) {
  await navigateTo('AuctionDetail', {
    auctionId: 'auction-1',
    bidMode: 'proxy',
  });
  await typeText('Maximum amount', maximumAmount);
  await reviewAndConfirmBid();
}

describe('a bid event before the next poll', () => {
  it.each([
    { highestBid: 55_000, expectedStatus: 'You are leading' },
    { highestBid: 55_001, expectedStatus: 'You are outbid' },
  ])(
    'shows "$expectedStatus" at $highestBid against a maximum of 55000',
    async ({ highestBid, expectedStatus }) => {
      const { realtime } = await renderAuctionDetail(
        buildLeadingAuction({ myMaximumAmount: 55_000 }),
      );

      await realtime.sendEvent(buildBidEvent(highestBid, 3));

      expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
    },
  );

  it('removes a proxy bid whose maximum it exceeds', async () => {
    const { realtime } = await renderAuctionDetail(
      buildLeadingAuction({ myMaximumAmount: 55_000 }),
    );

    await realtime.sendEvent(buildBidEvent(56_000, 3));

    expect(screen.queryByText(/^Auto-bid up to/)).not.toBeOnTheScreen();
  });

  it('does not let a bid of the exceeded maximum confirm a lost proxy bid', async () => {
    const { fakeApi, realtime } = await renderAuctionDetail(
      buildLeadingAuction({ myMaximumAmount: 55_000 }),
    );
    const poll = fakeApi.deferResponse(AUCTION_ROUTE);
    fakeApi.setTimeoutError(PROXY_BID_ROUTE);
    await realtime.sendEvent(buildBidEvent(56_000, 4));
    await submitProxyBid('60000');

    poll.resolve(
      buildAuctionWithBid(56_000, {
        myBidStatus: 'outbid',
        myTopBid: 52_500,
        version: 4,
      }),
    );
    await advanceTime(3_000);

    expect(screen.getByText('We do not know the result yet')).toBeOnTheScreen();
  });
});

describe('a response that is older than the last event', () => {
  it('reports an accepted bid as outbid by the competing bid', async () => {
    const { fakeApi, realtime } = await renderAuctionDetail();
    const bidResponse = fakeApi.deferResponse(BID_ROUTE);
    await pressButton('Bid ₹50,000');
    await reviewAndConfirmBid();
    await realtime.sendEvent(buildBidEvent(51_000, 3));

    bidResponse.resolve({ bid: buildOwnBid(), auction: buildLeadingAuction() });
    await flushUpdates();

    expect(screen.getByText('You have been outbid')).toBeOnTheScreen();
  });

  it('reports a proxy bid as leading at the price that it has since bid', async () => {
    const { fakeApi, realtime } = await renderAuctionDetail(OUTBID_AUCTION);
    const bidResponse = fakeApi.deferResponse(PROXY_BID_ROUTE);
    await submitProxyBid('60000');
    await realtime.sendEvent(buildBidEvent(52_000, 4));

    bidResponse.resolve({
      auction: buildLeadingAuction({
        highestBid: 51_000,
        myTopBid: 51_000,
        myMaximumAmount: 60_000,
        version: 3,
      }),
    });
    await flushUpdates();

    expect(screen.getByText(/^You are leading at ₹52,000/)).toBeOnTheScreen();
  });

  it("takes the partner's status from a poll", async () => {
    const { fakeApi, realtime } = await renderAuctionDetail(OUTBID_AUCTION);
    const poll = fakeApi.deferResponse(AUCTION_ROUTE);
    await advanceTime(3_000);
    await realtime.sendEvent(buildBidEvent(52_000, 4));

    poll.resolve(buildLeadingAuction({ myMaximumAmount: 60_000, version: 3 }));
    await flushUpdates();

    expect(screen.getByText('You are leading')).toBeOnTheScreen();
  });
});
