import { act, screen } from '@testing-library/react-native';

import { TOAST_DURATION_MS } from '../src/components/common/ToastHost';
import { OFFLINE_PROBE_INTERVAL_MS } from '../src/config/network';
import { selectServerOffsetMs } from '../src/store/network/serverClockSlice';
import { setAppState } from './support/appState';
import { disconnectNetwork } from './support/connectivity';
import { buildNotification } from './support/factories/notifications';
import { buildPartner } from './support/factories/partners';
import { FakeApi } from './support/FakeApi';
import { getCurrentRoute, navigateTo, renderApp } from './support/renderApp';
import { advanceTime, flushUpdates } from './support/timers';
import { pressButton } from './support/userActions';

const OFFLINE_TEXT = 'You are offline.';
const POLLED_ROUTE = 'GET /bids/mine/counts';

async function renderOfflineApp() {
  const context = await renderApp();
  await disconnectNetwork(context);
  return context;
}

describe('offline', () => {
  it('shows the banner when the device has no network', async () => {
    await renderOfflineApp();

    expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
  });

  it('shows the banner when the server is unreachable', async () => {
    const fakeApi = new FakeApi();
    fakeApi.isReachable = false;

    await renderApp({ fakeApi });

    expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
  });

  it('refetches once a probe succeeds', async () => {
    const { fakeApi } = await renderOfflineApp();

    fakeApi.isReachable = true;
    await advanceTime(OFFLINE_PROBE_INTERVAL_MS);

    expect(screen.queryByText(OFFLINE_TEXT)).not.toBeOnTheScreen();
    expect(fakeApi.getRequests(POLLED_ROUTE)).toHaveLength(2);
  });

  it('is online after one probe when the OS wrongly reports no network on resume', async () => {
    const { device } = await renderApp();
    await setAppState('background');
    await setAppState('active');

    act(() => device.connectivity.setConnected(false));
    await flushUpdates();

    expect(screen.queryByText(OFFLINE_TEXT)).not.toBeOnTheScreen();
  });

  it('stays signed in after a cold start with no network', async () => {
    const { device, fakeApi } = await renderOfflineApp();
    await setAppState('background');
    screen.unmount();

    await renderApp({ device, fakeApi, partner: null });

    expect(getCurrentRoute().name).toBe('Auctions');
  });
});

describe('polling', () => {
  it('polls a focused screen every 30 seconds', async () => {
    const { fakeApi } = await renderApp();

    await advanceTime(30_000);

    expect(fakeApi.getRequests(POLLED_ROUTE)).toHaveLength(2);
  });

  it('stops while another screen has focus', async () => {
    const { fakeApi } = await renderApp();
    await navigateTo('Watchlist');

    await advanceTime(30_000);

    expect(fakeApi.getRequests(POLLED_ROUTE)).toHaveLength(1);
  });
});

describe('background', () => {
  it('stops polling', async () => {
    const { fakeApi } = await renderApp();

    await setAppState('background');
    await advanceTime(30_000);

    expect(fakeApi.getRequests(POLLED_ROUTE)).toHaveLength(1);
  });

  it('closes the socket', async () => {
    const { realtime } = await renderApp();

    await setAppState('background');

    expect(realtime.getLatestSocket().close).toHaveBeenCalled();
  });

  it('refetches on resume', async () => {
    const { fakeApi } = await renderApp();
    await setAppState('background');

    await setAppState('active');

    expect(fakeApi.getRequests(POLLED_ROUTE)).toHaveLength(2);
  });

  it('opens a new socket on resume', async () => {
    const { realtime } = await renderApp();
    await setAppState('background');
    const socketCount = realtime.sockets.length;

    await setAppState('active');

    expect(realtime.sockets).toHaveLength(socketCount + 1);
    expect(realtime.getLatestSocket().close).not.toHaveBeenCalled();
  });

  it('adds the time in deep sleep to the server clock while offline', async () => {
    const { store } = await renderOfflineApp();
    const offsetMs = selectServerOffsetMs(store.getState());
    await setAppState('background');

    jest.setSystemTime(Date.now() + 600_000);
    await setAppState('active');

    expect(selectServerOffsetMs(store.getState())).toBe(offsetMs + 600_000);
  });

  it('corrects a device clock change in the background on resume', async () => {
    const { store } = await renderApp();
    const offsetMs = selectServerOffsetMs(store.getState());
    await setAppState('background');

    jest.setSystemTime(Date.now() + 3_600_000);
    await setAppState('active');

    expect(selectServerOffsetMs(store.getState())).toBe(offsetMs);
  });
});

describe('live updates', () => {
  it('opens no socket for a pending partner', async () => {
    const { realtime } = await renderApp({
      partner: buildPartner({ status: 'pending' }),
    });

    expect(realtime.sockets).toHaveLength(0);
  });

  it.each([
    { kind: 'outbid', auctionId: 'auction-1', routeName: 'AuctionDetail' },
    { kind: 'won', auctionId: 'auction-1', routeName: 'Sale' },
    { kind: 'top_up_succeeded', auctionId: null, routeName: 'Wallet' },
  ] as const)(
    'opens $routeName from a $kind toast',
    async ({ routeName, ...fields }) => {
      const { realtime } = await renderApp();
      const notification = buildNotification({
        ...fields,
        title: 'Toast title',
      });
      await realtime.sendEvent({ type: 'notification', notification });

      await pressButton(/Toast title/);

      expect(getCurrentRoute().name).toBe(routeName);
    },
  );

  it('shows one toast for repeated outbids on an auction', async () => {
    const { realtime } = await renderApp();

    for (const id of ['notification-1', 'notification-2']) {
      await realtime.sendEvent({
        type: 'notification',
        notification: buildNotification({ id }),
      });
    }

    expect(screen.getAllByText('You were outbid')).toHaveLength(1);
  });

  it('dismisses a toast after its duration', async () => {
    const { realtime } = await renderApp();
    await realtime.sendEvent({
      type: 'notification',
      notification: buildNotification(),
    });

    await advanceTime(TOAST_DURATION_MS);

    expect(screen.queryByText('You were outbid')).not.toBeOnTheScreen();
  });
});
