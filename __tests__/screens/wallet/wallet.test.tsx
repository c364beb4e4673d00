import { fireEvent, screen } from '@testing-library/react-native';

import { disconnectNetwork } from '../../support/connectivity';
import { buildPage } from '../../support/factories/pages';
import {
  buildTopUp,
  buildTransaction,
  buildWallet,
} from '../../support/factories/wallet';
import { FakeApi } from '../../support/FakeApi';
import { getCurrentRoute } from '../../support/renderApp';
import { renderWallet } from '../../support/renderWallet';
import { flushUpdates } from '../../support/timers';
import { pressButton, pullToRefresh } from '../../support/userActions';

const SERVER_ERROR = {
  status: 503,
  code: 'service_unavailable',
  message: 'Try again soon.',
} as const;

describe('balance', () => {
  it('shows the available, held and total amounts', async () => {
    await renderWallet({
      wallet: { total: 50_000, held: 11_600, leadingBidCount: 2 },
    });

    expect(screen.getByLabelText('Available ₹38,400')).toBeOnTheScreen();
    expect(screen.getByLabelText('Held for 2 bids ₹11,600')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total ₹50,000')).toBeOnTheScreen();
  });

  it('shows a skeleton during the first load', async () => {
    const fakeApi = new FakeApi();
    fakeApi.deferResponse('GET /wallet');

    await renderWallet({ fakeApi });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('loads the balance and the transactions with one Retry', async () => {
    const fakeApi = new FakeApi();
    fakeApi.setError('GET /wallet', SERVER_ERROR);
    fakeApi.setError('GET /wallet/transactions', SERVER_ERROR);
    await renderWallet({ fakeApi });
    fakeApi.setResponse('GET /wallet', buildWallet());
    fakeApi.setResponse(
      'GET /wallet/transactions',
      buildPage([buildTransaction()]),
    );

    await pressButton('Retry');

    expect(screen.getByLabelText('Available ₹50,000')).toBeOnTheScreen();
    expect(screen.getByText('+₹10,000')).toBeOnTheScreen();
  });

  it('keeps the balance with a stale marker after a failed refresh', async () => {
    const { fakeApi } = await renderWallet();
    fakeApi.setError('GET /wallet', SERVER_ERROR);

    await pullToRefresh();

    expect(screen.getByText(/Could not refresh/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Available ₹50,000')).toBeOnTheScreen();
  });

  it('disables Add Funds offline, with the reason', async () => {
    const context = await renderWallet();

    await disconnectNetwork(context);

    expect(screen.getByRole('button', { name: 'Add Funds' })).toBeDisabled();
    expect(
      screen.getByText('Reconnect to add or withdraw funds.'),
    ).toBeOnTheScreen();
  });
});

describe('transactions', () => {
  it("explains the server's deposit rule when there are none", async () => {
    await renderWallet({
      wallet: { depositRule: { percent: 15, minimum: 3_000 } },
    });

    expect(
      screen.getByText('We hold 15% as a deposit, at least ₹3,000'),
    ).toBeOnTheScreen();
  });

  it('groups them by day in Indian Standard Time', async () => {
    await renderWallet({
      transactions: [
        buildTransaction({ id: '3', createdAt: '2027-01-09T10:00:00Z' }),
        buildTransaction({ id: '2', createdAt: '2027-01-08T18:30:00Z' }),
        buildTransaction({ id: '1', createdAt: '2027-01-08T18:29:00Z' }),
      ],
    });

    const texts = screen.getAllByText(/^(Today|Yesterday|[\d:]+\s[ap]m)$/);
    expect(texts.map(text => text.props.children)).toEqual([
      'Today',
      '3:30\u00A0pm',
      '12:00\u00A0am',
      'Yesterday',
      '11:59\u00A0pm',
    ]);
  });

  it('continues a day on the next page without a second heading', async () => {
    const fakeApi = new FakeApi();
    fakeApi.setResponse('GET /wallet/transactions', ({ params }) =>
      params.cursor
        ? buildPage([buildTransaction({ id: '1', amount: 7_000 })])
        : buildPage([buildTransaction({ id: '2' })], 'cursor-2'),
    );
    await renderWallet({ fakeApi });

    fireEvent(screen.getByText('Today'), 'endReached');
    await flushUpdates();

    expect(screen.getByText('+₹7,000')).toBeOnTheScreen();
    expect(screen.getAllByText('Today')).toHaveLength(1);
  });

  it('opens the auction of a deposit', async () => {
    const auction = {
      id: 'auction-1',
      lotNumber: 1042,
      vehicleName: 'Bajaj Pulsar 150',
    };
    await renderWallet({
      transactions: [buildTransaction({ type: 'hold', auction })],
    });

    await pressButton(/Bajaj Pulsar 150/);

    expect(getCurrentRoute()).toEqual({
      name: 'AuctionDetail',
      params: { auctionId: 'auction-1' },
    });
  });

  it('shows why a withdrawal was declined', async () => {
    await renderWallet({
      transactions: [
        buildTransaction({
          type: 'withdrawal',
          status: 'failed',
          failureReason: 'The IFSC is wrong.',
        }),
      ],
    });

    expect(screen.getByText('Declined')).toBeOnTheScreen();
    expect(screen.getByText('The IFSC is wrong.')).toBeOnTheScreen();
  });

  it('shows the bank reference of a completed withdrawal', async () => {
    await renderWallet({
      transactions: [
        buildTransaction({ type: 'withdrawal', bankReference: '123456789012' }),
      ],
    });

    expect(screen.getByText('UTR 123456789012')).toBeOnTheScreen();
  });

  it('reopens the checkout of a pending top-up', async () => {
    const { id: topUpId, checkoutUrl } = buildTopUp();
    await renderWallet({
      transactions: [buildTransaction({ status: 'pending', refId: topUpId })],
    });

    await pressButton('Open payment page');

    expect(getCurrentRoute()).toEqual({
      name: 'Checkout',
      params: { topUpId, checkoutUrl },
    });
  });

  it('reports a checkout that cannot be reopened', async () => {
    const { fakeApi } = await renderWallet({
      transactions: [buildTransaction({ status: 'pending' })],
    });
    fakeApi.setError('GET /top-ups/*', SERVER_ERROR);

    await pressButton('Open payment page');

    expect(
      screen.getByText('We could not open the payment page'),
    ).toBeOnTheScreen();
  });
});
