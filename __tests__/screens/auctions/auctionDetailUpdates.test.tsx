import { act, screen } from '@testing-library/react-native';

import { INITIAL_RECONNECT_DELAY_MS } from '../../../src/config/network';
import { setAppState } from '../../support/appState';
import {
  AUCTION_ROUTE,
  buildAuctionWithBid,
  buildLeadingAuction,
  renderAuctionDetail,
} from '../../support/auctionDetail';
import { disconnectNetwork } from '../../support/connectivity';
import {
  buildAuction,
  buildAuctionEvent,
} from '../../support/factories/auctions';
import { advanceTime, getTestTime } from '../../support/timers';

it('polls a live auction every 3 seconds', async () => {
  const { fakeApi } = await renderAuctionDetail();
  fakeApi.setResponse(AUCTION_ROUTE, buildAuctionWithBid(52_000));

  await advanceTime(3_000);

  expect(screen.getByText('Bid ₹52,500')).toBeOnTheScreen();
});

it('does not poll a closed auction', async () => {
  const { fakeApi } = await renderAuctionDetail(
    buildAuction({ status: 'closed' }),
  );

  await advanceTime(30_000);

  expect(fakeApi.getRequests(AUCTION_ROUTE)).toHaveLength(1);
});

it('offers Bid within one poll of the start time', async () => {
  const { fakeApi } = await renderAuctionDetail(
    buildAuction({ status: 'scheduled', startAt: getTestTime(1) }),
  );
  fakeApi.setResponse(AUCTION_ROUTE, buildAuction({ version: 2 }));
  await advanceTime(2_000);

  await advanceTime(3_000);

  expect(screen.getByText('Bid ₹50,000')).toBeOnTheScreen();
});

it('keeps the data and marks it stale after a failed poll', async () => {
  const { fakeApi } = await renderAuctionDetail();
  fakeApi.setTimeoutError(AUCTION_ROUTE);

  await advanceTime(3_000);

  expect(screen.getByText(/^Could not refresh/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Bid ₹50,000')).toBeEnabled();
});

describe('a missed extension', () => {
  async function reachOriginalEnd() {
    const originalEndAt = getTestTime(1);
    const { fakeApi } = await renderAuctionDetail(
      buildAuction({ originalEndAt, endAt: originalEndAt }),
    );
    fakeApi.setResponse(
      AUCTION_ROUTE,
      buildAuctionWithBid(50_000, { originalEndAt, endAt: getTestTime(119) }),
    );
    await advanceTime(2_000);
  }

  it('shows "Confirming result" until the next poll', async () => {
    await reachOriginalEnd();

    expect(screen.getByText('Confirming result')).toBeOnTheScreen();
  });

  it('shows the new time after the next poll', async () => {
    await reachOriginalEnd();

    await advanceTime(1_000);

    expect(screen.getByRole('timer')).toHaveTextContent(/01:5\d/);
  });
});

it('disables Bid offline, with the reason', async () => {
  const context = await renderAuctionDetail();

  await disconnectNetwork(context);

  expect(screen.getByLabelText('Bid ₹50,000')).toBeDisabled();
  expect(screen.getByText('Reconnect to bid.')).toBeOnTheScreen();
});

it("shows no result between the closing event and the partner's own result", async () => {
  const { fakeApi, realtime } = await renderAuctionDetail(
    buildLeadingAuction(),
  );
  fakeApi.deferResponse(AUCTION_ROUTE);

  await realtime.sendEvent(
    buildAuctionEvent('closed', {
      status: 'closed',
      highestBid: 50_000,
      version: 3,
    }),
  );

  expect(screen.getByText('Confirming result')).toBeOnTheScreen();
});

it('shows the result of an auction that closed while the socket was down', async () => {
  const { fakeApi, realtime } = await renderAuctionDetail(
    buildLeadingAuction(),
  );
  await realtime.closeConnection();
  fakeApi.setResponse(
    AUCTION_ROUTE,
    buildLeadingAuction({ status: 'closed', myBidStatus: 'won', version: 3 }),
  );

  await advanceTime(INITIAL_RECONNECT_DELAY_MS);
  await realtime.sendEvent({ type: 'ready' });

  expect(screen.getByText('You won')).toBeOnTheScreen();
});

it('enables Bid on resume when the OS reports no network but the API answers', async () => {
  const { device } = await renderAuctionDetail();
  await setAppState('background');
  act(() => device.connectivity.setConnected(false));
  expect(screen.getByLabelText('Bid ₹50,000')).toBeDisabled();

  await setAppState('active');

  expect(screen.getByLabelText('Bid ₹50,000')).toBeEnabled();
});
