import { screen } from '@testing-library/react-native';

import {
  AUCTION_ROUTE,
  BID_ROUTE,
  buildAuctionWithBid,
  buildLeadingAuction,
  renderAuctionDetail,
  reviewAndConfirmBid,
  reviewBid,
} from '../../support/auctionDetail';
import {
  disconnectNetwork,
  reconnectNetwork,
} from '../../support/connectivity';
import { buildPage } from '../../support/factories/pages';
import { getCurrentRoute, navigateTo } from '../../support/renderApp';
import { advanceTime } from '../../support/timers';
import { pressButton, typeText } from '../../support/userActions';

const STOP_ROUTE = 'DELETE /auctions/auction-1/proxy-bid';
const PROXY_BID_AUCTION = buildLeadingAuction({ myMaximumAmount: 55_000 });

async function submitUnfundedBid(): Promise<void> {
  const { fakeApi } = await renderAuctionDetail();
  fakeApi.setError(BID_ROUTE, {
    status: 409,
    code: 'insufficient_balance',
    message: 'Add ₹4,000 to bid ₹60,000.',
    details: { deposit: 6_000, available: 2_000, shortfall: 4_000 },
  });
  await pressButton('Bid ₹50,000');
  await typeText('Bid amount', '60000');
  await reviewAndConfirmBid();
}

it('opens Add Funds with the shortfall and the auction to return to', async () => {
  await submitUnfundedBid();

  await pressButton('Add Funds');

  expect(getCurrentRoute()).toMatchObject({
    name: 'AddFunds',
    params: { amount: 4_000, returnAuctionId: 'auction-1' },
  });
});

it('restores the typed amount on the way back from Add Funds', async () => {
  await submitUnfundedBid();
  await pressButton('Add Funds');
  await advanceTime(1_000);

  await pressButton('Back');

  expect(screen.getByLabelText('Bid amount')).toHaveDisplayValue('₹60,000');
});

it('does not queue a bid that is confirmed offline', async () => {
  const context = await renderAuctionDetail();
  await pressButton('Bid ₹50,000');
  await reviewBid();
  await disconnectNetwork(context);

  await pressButton('Confirm ₹50,000');
  await reconnectNetwork(context);
  await advanceTime(5_000);

  expect(context.fakeApi.getRequests(BID_ROUTE)).toHaveLength(0);
});

it('starts from the minimum bid when the sheet is reopened', async () => {
  await renderAuctionDetail();
  await pressButton('Bid ₹50,000');
  await typeText('Bid amount', '60000');
  await reviewBid();
  await pressButton('Close');

  await pressButton('Bid ₹50,000');

  expect(screen.getByLabelText('Bid amount')).toHaveDisplayValue('₹50,000');
});

it('opens the sheet at the current maximum to change a proxy bid', async () => {
  await renderAuctionDetail(PROXY_BID_AUCTION);

  await pressButton('Change auto-bid');

  expect(screen.getByLabelText('Maximum amount')).toHaveDisplayValue('₹55,000');
});

it('stops a proxy bid after confirmation', async () => {
  const { fakeApi } = await renderAuctionDetail(PROXY_BID_AUCTION);
  fakeApi.setResponse(STOP_ROUTE, { auction: buildLeadingAuction() });
  await pressButton('Stop auto-bid');

  await pressButton('Yes, stop');

  expect(fakeApi.getRequests(STOP_ROUTE)).toHaveLength(1);
  expect(screen.queryByText('Auto-bid up to ₹55,000')).not.toBeOnTheScreen();
});

it('shows why a proxy bid could not be stopped', async () => {
  const { fakeApi } = await renderAuctionDetail(PROXY_BID_AUCTION);
  fakeApi.setTimeoutError(STOP_ROUTE);
  await pressButton('Stop auto-bid');

  await pressButton('Yes, stop');

  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
});

it('opens the sheet at the price of the list when the saved detail is older', async () => {
  const { fakeApi, realtime } = await renderAuctionDetail(
    buildLeadingAuction(),
  );
  const outbidAuction = buildAuctionWithBid(52_000, {
    myBidStatus: 'outbid',
    version: 3,
  });
  await pressButton('Back');
  fakeApi.setResponse('GET /auctions', buildPage([outbidAuction]));
  fakeApi.deferResponse(AUCTION_ROUTE);
  await realtime.sendEvent({ type: 'resync' });

  await navigateTo('AuctionDetail', {
    auctionId: 'auction-1',
    bidMode: 'single',
  });

  expect(screen.getByLabelText('Bid amount')).toHaveDisplayValue('₹52,500');
});
