import { act } from '@testing-library/react-native';

import { useRealtimeUpdates } from '../../../src/hooks/lifecycle/useRealtimeUpdates';
import { api } from '../../../src/services/api';
import {
  buildAuction,
  buildAuctionEvent,
} from '../../support/factories/auctions';
import { buildOwnBid } from '../../support/factories/bids';
import { buildNotification } from '../../support/factories/notifications';
import { buildPage } from '../../support/factories/pages';
import { buildWallet } from '../../support/factories/wallet';
import { FakeApi } from '../../support/FakeApi';
import { renderHookWithProviders } from '../../support/renderWithProviders';
import { advanceTime, flushUpdates } from '../../support/timers';

const auctionId = 'auction-1';

function useAuctionQueries() {
  useRealtimeUpdates();
  return {
    items:
      api.useAuctionsInfiniteQuery({ status: 'live' }).data?.pages[0]?.items ??
      [],
    myBid: api.useMyBidsInfiniteQuery({}).data?.pages[0]?.items[0],
    watchedItem: api.useWatchlistInfiniteQuery().data?.pages[0]?.items[0],
    detail: api.useGetAuctionQuery({ auctionId }).data,
    wallet: api.useGetWalletQuery().data,
    placeBid: api.usePlaceBidMutation()[0],
    setProxyBid: api.useSetProxyBidMutation()[0],
    watchAuction: api.useWatchAuctionMutation()[0],
  };
}

async function renderAuctionQueries() {
  const fakeApi = new FakeApi();
  const page = buildPage([buildAuction(), buildAuction({ id: 'auction-2' })]);
  fakeApi.setResponse('GET /auctions', page);
  fakeApi.setResponse('GET /bids/mine', page);
  fakeApi.setResponse('GET /watchlist', page);
  const context = renderHookWithProviders(useAuctionQueries, { fakeApi });
  await flushUpdates();
  return context;
}

describe('events', () => {
  it('writes a bid to every query that holds the auction', async () => {
    const { result, realtime } = await renderAuctionQueries();

    await realtime.sendEvent(buildAuctionEvent('bid', { highestBid: 51_000 }));

    const { items, myBid, watchedItem, detail } = result.current;
    const prices = [items[0], myBid, watchedItem, detail].map(
      auction => auction?.highestBid,
    );
    expect(prices).toEqual([51_000, 51_000, 51_000, 51_000]);
  });

  it('keeps the identity of the other items', async () => {
    const { result, realtime } = await renderAuctionQueries();
    const otherItem = result.current.items[1];

    await realtime.sendEvent(buildAuctionEvent('bid', { highestBid: 51_000 }));

    expect(result.current.items[1]).toBe(otherItem);
  });

  it('sends no request for a bid', async () => {
    const { fakeApi, realtime } = await renderAuctionQueries();
    const requestCount = fakeApi.getRequests().length;

    await realtime.sendEvent(buildAuctionEvent('bid', { highestBid: 51_000 }));

    expect(fakeApi.getRequests()).toHaveLength(requestCount);
  });

  it('ignores an event with an older version', async () => {
    const { result, realtime } = await renderAuctionQueries();
    await realtime.sendEvent(
      buildAuctionEvent('bid', { highestBid: 52_000, version: 3 }),
    );

    await realtime.sendEvent(
      buildAuctionEvent('bid', { highestBid: 51_000, version: 2 }),
    );

    expect(result.current.detail?.highestBid).toBe(52_000);
  });

  it('refetches the list when an auction opens', async () => {
    const { result, fakeApi, realtime } = await renderAuctionQueries();
    fakeApi.setResponse(
      'GET /auctions',
      buildPage([buildAuction({ id: 'auction-3' })]),
    );

    await realtime.sendEvent(buildAuctionEvent('opened', { id: 'auction-3' }));
    await advanceTime(2_000);

    expect(result.current.items).toMatchObject([{ id: 'auction-3' }]);
  });

  it('refetches the wallet after a notification', async () => {
    const { result, fakeApi, realtime } = await renderAuctionQueries();
    fakeApi.setResponse('GET /wallet', buildWallet({ total: 7_000 }));

    await realtime.sendEvent({
      type: 'notification',
      notification: buildNotification(),
    });

    expect(result.current.wallet?.total).toBe(7_000);
  });

  it('refetches the auction after a notification', async () => {
    const { result, fakeApi, realtime } = await renderAuctionQueries();
    fakeApi.setResponse(
      'GET /auctions/*',
      buildAuction({ myBidStatus: 'outbid' }),
    );

    await realtime.sendEvent({
      type: 'notification',
      notification: buildNotification(),
    });

    expect(result.current.detail?.myBidStatus).toBe('outbid');
  });

  it('does not refetch the wallet for a watchlist reminder', async () => {
    const { fakeApi, realtime } = await renderAuctionQueries();

    await realtime.sendEvent({
      type: 'notification',
      notification: buildNotification({ kind: 'auction_closing' }),
    });

    expect(fakeApi.getRequests('GET /wallet')).toHaveLength(1);
  });

  it('shows the result of an auction that closed while the socket was down', async () => {
    const { result, fakeApi, realtime } = await renderAuctionQueries();
    await realtime.closeConnection();
    fakeApi.setResponse(
      'GET /auctions/*',
      buildAuction({ status: 'closed', version: 2 }),
    );
    await advanceTime(1_000);

    await realtime.sendEvent({ type: 'ready' });

    expect(result.current.detail?.status).toBe('closed');
  });
});

describe('responses', () => {
  it('keeps a newer version when an older response arrives', async () => {
    const { result, fakeApi, realtime } = await renderAuctionQueries();
    await realtime.sendEvent(buildAuctionEvent('bid', { highestBid: 51_000 }));

    await realtime.sendEvent({ type: 'resync' });

    expect(fakeApi.getRequests('GET /auctions')).toHaveLength(2);
    expect(result.current.items[0]?.highestBid).toBe(51_000);
    expect(result.current.detail?.highestBid).toBe(51_000);
  });

  it("applies a bid response's viewer fields at an equal version", async () => {
    const { result, fakeApi, realtime } = await renderAuctionQueries();
    const auction = buildAuction({ myBidStatus: 'leading', version: 2 });
    fakeApi.setResponse('POST /auctions/*/bids', {
      bid: buildOwnBid(),
      auction,
    });
    await realtime.sendEvent(buildAuctionEvent('bid', { version: 2 }));

    await act(() =>
      result.current.placeBid({ auctionId, bidRequest: { amount: 50_000 } }),
    );
    await flushUpdates();

    expect(result.current.items[0]?.myBidStatus).toBe('leading');
    expect(result.current.detail?.myBidStatus).toBe('leading');
  });

  it('keeps a new proxy maximum when an earlier poll is answered later', async () => {
    const { result, fakeApi, realtime } = await renderAuctionQueries();
    const poll = fakeApi.deferResponse('GET /auctions/*');
    await realtime.sendEvent({ type: 'resync' });
    fakeApi.setResponse('PUT /auctions/*/proxy-bid', {
      auction: buildAuction({ myMaximumAmount: 70_000 }),
    });
    const proxyBidRequest = { maximumAmount: 70_000 };
    await act(() => result.current.setProxyBid({ auctionId, proxyBidRequest }));

    poll.resolve(buildAuction({ myMaximumAmount: 60_000 }));
    await flushUpdates();

    expect(result.current.detail?.myMaximumAmount).toBe(70_000);
  });

  it.each([
    ['GET /wallet', buildWallet()],
    ['GET /bids/mine', buildPage()],
  ] as const)(
    'keeps the proxy maximum of a later poll when %s is answered last',
    async (route, body) => {
      const { result, fakeApi, realtime, store } = await renderAuctionQueries();
      const slowResponse = fakeApi.deferResponse(route);
      await realtime.sendEvent({ type: 'resync' });
      fakeApi.setResponse('PUT /auctions/*/proxy-bid', {
        auction: buildAuction({ myMaximumAmount: 60_000 }),
      });
      const proxyBidRequest = { maximumAmount: 60_000 };
      await act(() =>
        result.current.setProxyBid({ auctionId, proxyBidRequest }),
      );
      fakeApi.setResponse(
        'GET /auctions/*',
        buildAuction({ myMaximumAmount: 70_000 }),
      );
      await act(() =>
        store.dispatch(
          api.endpoints.getAuction.initiate(
            { auctionId },
            { forceRefetch: true },
          ),
        ),
      );

      slowResponse.resolve(body);
      await flushUpdates();

      expect(result.current.detail?.myMaximumAmount).toBe(70_000);
    },
  );

  it('keeps isWatched when an earlier poll is answered later', async () => {
    const { result, fakeApi, realtime } = await renderAuctionQueries();
    const poll = fakeApi.deferResponse('GET /auctions');
    await realtime.sendEvent({ type: 'resync' });
    fakeApi.setResponse('PUT /auctions/*/watch');
    await act(() => result.current.watchAuction({ auctionId }));

    poll.resolve(buildPage([buildAuction({ isWatched: false })]));
    await flushUpdates();

    expect(result.current.items[0]?.isWatched).toBe(true);
  });

  it('sets isWatched before the server answers', async () => {
    const { result, fakeApi } = await renderAuctionQueries();
    fakeApi.deferResponse('PUT /auctions/*/watch');

    act(() => {
      result.current.watchAuction({ auctionId });
    });
    await flushUpdates();

    expect(result.current.items[0]?.isWatched).toBe(true);
  });

  it('reverts isWatched when the request fails', async () => {
    const { result, fakeApi } = await renderAuctionQueries();
    fakeApi.setConnectionError('PUT /auctions/*/watch');

    await act(() => result.current.watchAuction({ auctionId }));
    await flushUpdates();

    expect(result.current.items[0]?.isWatched).toBe(false);
  });
});
