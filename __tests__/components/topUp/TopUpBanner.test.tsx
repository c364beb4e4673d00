import { screen } from '@testing-library/react-native';

import { TOP_UP_POLLING_INTERVAL_MS } from '../../../src/config/topUps';
import type { TopUpDetail } from '../../../src/services/generatedApi';
import { setAppState } from '../../support/appState';
import { buildNotification } from '../../support/factories/notifications';
import { buildPage } from '../../support/factories/pages';
import {
  buildTopUp,
  buildTransaction,
  buildWallet,
} from '../../support/factories/wallet';
import { type FakeApi } from '../../support/FakeApi';
import { getCurrentRoute, navigateTo } from '../../support/renderApp';
import { renderWallet } from '../../support/renderWallet';
import type { TestContext } from '../../support/testContext';
import { advanceTime, getTestTime } from '../../support/timers';
import {
  pressButton,
  pressTab,
  pullToRefresh,
} from '../../support/userActions';

const PENDING_TITLE = 'Top-up of ₹10,000 is pending';
const SUCCESS_TITLE = '₹10,000 added';

function renderBanner(overrides?: Partial<TopUpDetail>) {
  return renderWallet({
    wallet: { latestTopUp: buildTopUp(overrides) },
    transactions: [],
  });
}

function confirmTopUp(fakeApi: FakeApi, id = 'top-up-1') {
  fakeApi.setResponse(
    'GET /wallet',
    buildWallet({ latestTopUp: buildTopUp({ id, status: 'success' }) }),
  );
  fakeApi.setResponse(
    'GET /wallet/transactions',
    buildPage([buildTransaction({ refId: id })]),
  );
}

async function startTopUpFromAuction() {
  const context = await renderWallet();
  await navigateTo('AddFunds', {
    amount: 10_000,
    returnAuctionId: 'auction-1',
  });
  await pressButton('Pay ₹10,000');
  return context;
}

async function restartApp({ device, fakeApi }: TestContext) {
  await setAppState('background');
  screen.unmount();
  await renderWallet({ device, fakeApi, partner: null });
}

describe('a pending top-up', () => {
  it('reopens its checkout', async () => {
    await renderBanner();

    await pressButton('Open payment page');

    expect(getCurrentRoute()).toMatchObject({
      name: 'Checkout',
      params: { topUpId: 'top-up-1' },
    });
  });

  it('says that a reported transfer is being checked', async () => {
    await renderBanner({ isAwaitingOperator: true });

    expect(
      screen.getByText(/Our team is checking your transfer/),
    ).toBeOnTheScreen();
  });

  it('shows its result within the fast polling interval', async () => {
    const { fakeApi } = await renderBanner();

    confirmTopUp(fakeApi);
    await advanceTime(TOP_UP_POLLING_INTERVAL_MS);

    expect(screen.getByText(SUCCESS_TITLE)).toBeOnTheScreen();
  });

  it('updates its transaction together with the banner', async () => {
    const { fakeApi } = await renderWallet({
      wallet: { latestTopUp: buildTopUp() },
      transactions: [buildTransaction({ status: 'pending' })],
    });

    confirmTopUp(fakeApi);
    await advanceTime(TOP_UP_POLLING_INTERVAL_MS);

    expect(screen.getByText('+₹10,000')).toBeOnTheScreen();
  });

  it('does not poll fast when it is an hour old', async () => {
    const { fakeApi } = await renderBanner({ updatedAt: getTestTime(-3_600) });
    const requestCount = fakeApi.getRequests('GET /wallet').length;

    await advanceTime(TOP_UP_POLLING_INTERVAL_MS);

    expect(fakeApi.getRequests('GET /wallet')).toHaveLength(requestCount);
  });

  it('is still shown on the next visit', async () => {
    await renderBanner();

    await pressTab('Auctions');
    await pressTab('Wallet');

    expect(screen.getByText(PENDING_TITLE)).toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    const context = await renderBanner();
    await pressButton('Dismiss');

    await restartApp(context);

    expect(screen.getByLabelText('Available ₹50,000')).toBeOnTheScreen();
    expect(screen.queryByText(PENDING_TITLE)).not.toBeOnTheScreen();
  });

  it('shows its result after it was dismissed', async () => {
    const { fakeApi } = await renderBanner();
    await pressButton('Dismiss');

    confirmTopUp(fakeApi);
    await advanceTime(TOP_UP_POLLING_INTERVAL_MS);

    expect(screen.getByText(SUCCESS_TITLE)).toBeOnTheScreen();
  });
});

describe('a failed top-up', () => {
  it('gives its reason', async () => {
    await renderBanner({
      status: 'failed',
      failureReason: 'No transfer arrived.',
    });

    expect(screen.getByText('No transfer arrived.')).toBeOnTheScreen();
  });

  it('offers the same amount again', async () => {
    await renderBanner({ status: 'failed', amount: 12_000 });

    await pressButton('Try again');

    expect(
      screen.getByRole('button', { name: 'Pay ₹12,000' }),
    ).toBeOnTheScreen();
  });
});

describe('a successful top-up', () => {
  it('is shown for one visit only', async () => {
    await renderBanner({ status: 'success' });
    expect(screen.getByText(SUCCESS_TITLE)).toBeOnTheScreen();

    await pressTab('Auctions');
    await pressTab('Wallet');

    expect(screen.queryByText(SUCCESS_TITLE)).not.toBeOnTheScreen();
  });

  it('leads back to its auction, even after a restart', async () => {
    const context = await startTopUpFromAuction();
    confirmTopUp(context.fakeApi);
    await restartApp(context);

    await pressButton('Back to the auction');

    expect(getCurrentRoute()).toEqual({
      name: 'AuctionDetail',
      params: { auctionId: 'auction-1' },
    });
  });

  it("does not offer another top-up's auction", async () => {
    const { fakeApi } = await startTopUpFromAuction();
    await pressButton('Close payment');

    confirmTopUp(fakeApi, 'top-up-2');
    await pullToRefresh();

    expect(screen.getByText(SUCCESS_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('Back to the auction')).not.toBeOnTheScreen();
  });

  it('is not repeated in a toast', async () => {
    const { fakeApi, realtime } = await renderBanner();
    const notification = buildNotification({
      kind: 'top_up_succeeded',
      title: 'Toast title',
      auctionId: null,
    });

    confirmTopUp(fakeApi);
    await realtime.sendEvent({ type: 'notification', notification });

    expect(screen.getByText(SUCCESS_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('Toast title')).not.toBeOnTheScreen();
  });
});
