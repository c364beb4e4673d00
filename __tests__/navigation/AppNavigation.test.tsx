import { act, screen } from '@testing-library/react-native';
import { ActivityIndicator, Linking } from 'react-native';

import { signOut, startSession } from '../../src/store/session/sessionThunks';
import { buildOperator, buildPartner } from '../support/factories/partners';
import { buildQueueCounts } from '../support/factories/requests';
import { FakeApi } from '../support/FakeApi';
import { createFakeDevice } from '../support/fakeDevice';
import { getCurrentRoute, renderApp } from '../support/renderApp';
import { flushUpdates } from '../support/timers';
import { pressButton, pressTab } from '../support/userActions';

describe('session', () => {
  it.each([
    { account: 'a visitor', partner: null, routeName: 'Welcome' },
    {
      account: 'a pending partner',
      partner: buildPartner({ status: 'pending' }),
      routeName: 'VerificationPending',
    },
    {
      account: 'a verified partner',
      partner: buildPartner(),
      routeName: 'Auctions',
    },
    { account: 'an operator', partner: buildOperator(), routeName: 'Operator' },
  ])('starts $account on $routeName', async ({ partner, routeName }) => {
    await renderApp({ partner });

    expect(getCurrentRoute().name).toBe(routeName);
  });

  it('shows Sign in with the reason after a suspension closes the socket', async () => {
    const { fakeApi, realtime } = await renderApp();
    const message = 'Your account is suspended. Reason: Unpaid purchase';
    fakeApi.setError('GET /me', {
      status: 401,
      code: 'account_suspended',
      message,
    });

    await realtime.closeConnection(4401);

    expect(getCurrentRoute().name).toBe('SignIn');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('shows Welcome after sign-out', async () => {
    const { store } = await renderApp();

    await act(() => store.dispatch(signOut()));

    expect(getCurrentRoute().name).toBe('Welcome');
  });
});

describe('a stored token without a profile', () => {
  async function renderWithStoredToken(fakeApi: FakeApi) {
    const device = createFakeDevice({ token: 'stored-token' });
    await renderApp({ fakeApi, device, partner: null });
  }

  it('shows a spinner while the profile loads', async () => {
    const fakeApi = new FakeApi();
    fakeApi.deferResponse('GET /me');

    await renderWithStoredToken(fakeApi);

    expect(screen.UNSAFE_queryAllByType(ActivityIndicator)).toHaveLength(1);
  });

  it('offers Retry when the profile cannot be loaded', async () => {
    const fakeApi = new FakeApi();
    fakeApi.setTimeoutError('GET /me');
    await renderWithStoredToken(fakeApi);
    fakeApi.setResponse('GET /me', buildPartner());

    await pressButton('Retry');

    expect(getCurrentRoute().name).toBe('Auctions');
  });
});

describe('tab bar', () => {
  it('opens and selects the pressed tab', async () => {
    await renderApp();

    await pressTab('Wallet');

    expect(getCurrentRoute().name).toBe('Wallet');
    expect(screen.getByRole('tab', { name: 'Wallet' })).toBeSelected();
  });

  it('shows the outbid count', async () => {
    const fakeApi = new FakeApi();
    fakeApi.setResponse('GET /bids/mine/counts', {
      leading: 1,
      outbid: 2,
      won: 0,
      lost: 0,
    });

    await renderApp({ fakeApi });

    expect(
      screen.getByRole('tab', { name: 'My Bids, 2 outbid' }),
    ).toHaveTextContent(/2/);
  });

  it("shows the sum of an operator's queues", async () => {
    const fakeApi = new FakeApi();
    fakeApi.setResponse(
      'GET /queue-counts',
      buildQueueCounts({
        partners: 3,
        bankTransfers: 1,
        withdrawals: 1,
        sales: 2,
      }),
    );

    await renderApp({ fakeApi, partner: buildOperator() });

    expect(
      screen.getByRole('tab', { name: 'Operator, 7 waiting' }),
    ).toBeOnTheScreen();
  });
});

describe('auction link', () => {
  const auctionRoute = {
    name: 'AuctionDetail',
    params: { auctionId: 'auction-1' },
  };

  beforeEach(() => {
    jest
      .mocked(Linking.getInitialURL)
      .mockResolvedValueOnce('motoboli://auctions/auction-1');
  });

  it('opens the auction at launch', async () => {
    await renderApp();

    expect(getCurrentRoute()).toEqual(auctionRoute);
  });

  it('opens the auction after sign-in', async () => {
    const { store } = await renderApp({ partner: null });

    await act(() =>
      store.dispatch(startSession({ token: 'token', partner: buildPartner() })),
    );
    await flushUpdates();

    expect(getCurrentRoute()).toEqual(auctionRoute);
  });
});
