import { DOUBLE_TAP_INTERVAL_MS } from '../../src/components/bids/BidConfirmActions';
import type { AuctionDetail } from '../../src/services/generatedApi';
import { buildAuction } from './factories/auctions';
import { FakeApi } from './FakeApi';
import { navigateTo, renderApp } from './renderApp';
import { advanceTime } from './timers';
import { pressButton } from './userActions';

export const AUCTION_ROUTE = 'GET /auctions/auction-1';
export const BID_ROUTE = 'POST /auctions/auction-1/bids';
export const PROXY_BID_ROUTE = 'PUT /auctions/auction-1/proxy-bid';

export async function renderAuctionDetail(
  auction = buildAuction(),
  { fakeApi = new FakeApi(), ...options }: Parameters<typeof renderApp>[0] = {},
) {
  fakeApi.setResponse(AUCTION_ROUTE, auction);
  const context = await renderApp({ fakeApi, ...options });
  await navigateTo('AuctionDetail', { auctionId: auction.id });
  return { ...context, fakeApi };
}

/** An auction that another partner leads at highestBid. */
export function buildAuctionWithBid(
  highestBid: number,
  overrides: Partial<AuctionDetail> = {},
): AuctionDetail {
  return buildAuction({
    highestBid,
    minimumBid: highestBid + 500,
    bidCount: 1,
    version: 2,
    ...overrides,
  });
}

/** An auction that the signed-in partner leads at ₹50,000. */
export function buildLeadingAuction(
  overrides: Partial<AuctionDetail> = {},
): AuctionDetail {
  return buildAuctionWithBid(50_000, {
    myBidStatus: 'leading',
    myTopBid: 50_000,
    myHeldDeposit: 5_000,
    ...overrides,
  });
}

export async function reviewBid(): Promise<void> {
  await pressButton('Review bid');
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

export async function reviewAndConfirmBid(): Promise<void> {
  await reviewBid();
  await pressButton(/^Confirm/);
}
