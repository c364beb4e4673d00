import { screen } from '@testing-library/react-native';

import {
  AUCTION_ROUTE,
  buildAuctionWithBid,
  renderAuctionDetail,
} from '../../support/auctionDetail';
import { buildBidHistoryItem } from '../../support/factories/bids';
import { buildPage } from '../../support/factories/pages';
import { FakeApi } from '../../support/FakeApi';
import { navigateTo, renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/timers';

const HISTORY_ROUTE = 'GET /auctions/auction-1/bids';
const BIDS = [
  buildBidHistoryItem({ id: 'bid-2', amount: 52_000, bidderNumber: 2 }),
  buildBidHistoryItem({ id: 'bid-1', amount: 50_000, isMine: true }),
];

async function renderBidHistory(fakeApi = new FakeApi()): Promise<void> {
  await renderApp({ fakeApi });
  await navigateTo('BidHistory', { auctionId: 'auction-1' });
}

it('names bidders by alias and the viewer as "You"', async () => {
  const fakeApi = new FakeApi();
  fakeApi.setResponse(HISTORY_ROUTE, buildPage(BIDS));

  await renderBidHistory(fakeApi);

  expect(screen.getByText('Bidder 2')).toBeOnTheScreen();
  expect(screen.getByText('You')).toBeOnTheScreen();
});

it('says that there are no bids', async () => {
  await renderBidHistory();

  expect(screen.getByText('No bids yet')).toBeOnTheScreen();
});

it('updates the chart when a poll reports a new bid', async () => {
  const { fakeApi } = await renderAuctionDetail(buildAuctionWithBid(50_000));
  fakeApi.setResponse(HISTORY_ROUTE, buildPage(BIDS));
  fakeApi.setResponse(
    AUCTION_ROUTE,
    buildAuctionWithBid(52_000, { bidCount: 2, version: 3 }),
  );

  await advanceTime(3_000);

  expect(
    screen.getByLabelText('The price rose from ₹50,000 to ₹52,000'),
  ).toBeOnTheScreen();
});

it('does not reload the history while the bid count is unchanged', async () => {
  const { fakeApi } = await renderAuctionDetail(buildAuctionWithBid(50_000));

  await advanceTime(9_000);

  expect(fakeApi.getRequests(HISTORY_ROUTE)).toHaveLength(1);
});
