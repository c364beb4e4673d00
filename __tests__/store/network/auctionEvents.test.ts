import { screen } from '@testing-library/react-native';

import {
  AUCTION_ROUTE,
  renderAuctionDetail,
} from '../../support/auctionDetail';
import {
  buildAuction,
  buildAuctionEvent,
} from '../../support/factories/auctions';
import { buildPage } from '../../support/factories/pages';
import { buildOperator } from '../../support/factories/partners';
import { buildQueueCounts } from '../../support/factories/requests';
import { navigateTo, renderApp } from '../../support/renderApp';
import { renderAuctions } from '../../support/renderAuctions';
import { advanceTime } from '../../support/timers';

const VEHICLE_NAME = 'Royal Enfield Classic 350';
const MAXIMUM_REFETCH_DELAY_MS = 2_000;

describe.each(['closed', 'cancelled'] as const)('a %s event', status => {
  it('removes the auction from Live', async () => {
    const { realtime } = await renderAuctions([buildAuction()]);

    await realtime.sendEvent(buildAuctionEvent(status, { status }));

    expect(screen.queryByText(VEHICLE_NAME)).not.toBeOnTheScreen();
  });

  it('causes no request from a partner who has not bid', async () => {
    const { fakeApi, realtime } = await renderAuctions([buildAuction()]);
    const requestCount = fakeApi.getRequests().length;

    await realtime.sendEvent(buildAuctionEvent(status, { status }));
    await advanceTime(MAXIMUM_REFETCH_DELAY_MS);

    expect(fakeApi.getRequests()).toHaveLength(requestCount);
  });
});

it('dispatches nothing for a bid on an auction that is not loaded', async () => {
  const { store, realtime } = await renderAuctions([buildAuction()]);
  await advanceTime(1_000);
  const subscriber = jest.fn();
  store.subscribe(subscriber);

  await realtime.sendEvent(buildAuctionEvent('bid', { id: 'auction-2' }));

  expect(subscriber).not.toHaveBeenCalled();
});

it('keeps a closed auction in the watchlist', async () => {
  const { fakeApi, realtime } = await renderApp();
  fakeApi.setResponse('GET /watchlist', buildPage([buildAuction()]));
  await navigateTo('Watchlist');

  await realtime.sendEvent(buildAuctionEvent('closed', { status: 'closed' }));

  expect(screen.getByText('Closed')).toBeOnTheScreen();
});

it('loads the reason when the auction on screen is cancelled', async () => {
  const { fakeApi, realtime } = await renderAuctionDetail();
  fakeApi.setResponse(
    AUCTION_ROUTE,
    buildAuction({
      status: 'cancelled',
      cancellationReason: 'Listed twice',
      version: 2,
    }),
  );

  await realtime.sendEvent(
    buildAuctionEvent('cancelled', { status: 'cancelled' }),
  );

  expect(screen.getByText(/Listed twice/)).toBeOnTheScreen();
});

it('refetches a list once for a burst of opened auctions', async () => {
  const { fakeApi, realtime } = await renderAuctions([]);

  for (const id of ['auction-1', 'auction-2', 'auction-3']) {
    await realtime.sendEvent(buildAuctionEvent('opened', { id }));
  }
  await advanceTime(MAXIMUM_REFETCH_DELAY_MS);

  expect(fakeApi.getRequests('GET /auctions')).toHaveLength(2);
});

it('refetches again for an auction that opens after a burst', async () => {
  const { fakeApi, realtime } = await renderAuctions([]);
  await realtime.sendEvent(buildAuctionEvent('opened'));
  await advanceTime(MAXIMUM_REFETCH_DELAY_MS);

  await realtime.sendEvent(buildAuctionEvent('opened', { id: 'auction-2' }));
  await advanceTime(MAXIMUM_REFETCH_DELAY_MS);

  expect(fakeApi.getRequests('GET /auctions')).toHaveLength(3);
});

it('does not refetch Live when an auction is scheduled', async () => {
  const { fakeApi, realtime } = await renderAuctions([]);

  await realtime.sendEvent(
    buildAuctionEvent('scheduled', { status: 'scheduled' }),
  );
  await advanceTime(MAXIMUM_REFETCH_DELAY_MS);

  expect(fakeApi.getRequests('GET /auctions')).toHaveLength(1);
});

it("updates an operator's queue count after a close", async () => {
  const { fakeApi, realtime } = await renderApp({ partner: buildOperator() });
  fakeApi.setResponse('GET /queue-counts', buildQueueCounts({ sales: 1 }));

  await realtime.sendEvent(buildAuctionEvent('closed', { status: 'closed' }));
  await advanceTime(MAXIMUM_REFETCH_DELAY_MS);

  expect(screen.getByLabelText('Operator, 1 waiting')).toBeOnTheScreen();
});
