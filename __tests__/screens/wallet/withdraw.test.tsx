import { screen } from '@testing-library/react-native';

import { buildPartner } from '../../support/factories/partners';
import { buildTransaction, buildWallet } from '../../support/factories/wallet';
import { FakeApi } from '../../support/FakeApi';
import { getCurrentRoute } from '../../support/renderApp';
import { renderWallet } from '../../support/renderWallet';
import { pressButton, typeText } from '../../support/userActions';

const ACCOUNT = {
  accountHolder: 'Asha Kulkarni',
  accountNumber: '00100012345678',
  ifsc: 'HDFC0001234',
};

async function renderWithdraw(options?: Parameters<typeof renderWallet>[0]) {
  const context = await renderWallet(options);
  context.fakeApi.setResponse('POST /withdrawals', { id: 'withdrawal-1' });
  await pressButton('Withdraw');
  return context;
}

async function reviewWithdrawal(amount = '20000') {
  await typeText('Amount to withdraw', amount);
  await typeText('Account holder', ' Asha  Kulkarni ');
  await typeText('Account number', '0010 0012 3456 78');
  await typeText('IFSC', 'hdfc0001234');
  await pressButton('Review withdrawal');
}

describe('form', () => {
  it('is prefilled with the saved account', async () => {
    const fakeApi = new FakeApi();
    fakeApi.setResponse('GET /withdrawals/saved-account', { account: ACCOUNT });

    await renderWithdraw({ fakeApi });

    expect(screen.getByLabelText('Account number')).toHaveDisplayValue(
      ACCOUNT.accountNumber,
    );
  });

  it('offers Retry when the saved account fails to load', async () => {
    const fakeApi = new FakeApi();
    fakeApi.setTimeoutError('GET /withdrawals/saved-account');
    await renderWithdraw({ fakeApi });
    fakeApi.setResponse('GET /withdrawals/saved-account', { account: null });

    await pressButton('Retry');

    expect(screen.getByLabelText('Account number')).toBeOnTheScreen();
  });

  it('leaves held deposits out of Withdraw all', async () => {
    await renderWithdraw({ wallet: { total: 50_000, held: 5_000 } });

    await pressButton('Withdraw all');

    expect(screen.getByLabelText('Amount to withdraw')).toHaveDisplayValue(
      '₹45,000',
    );
  });

  it('rejects more than the available balance', async () => {
    await renderWithdraw();

    await reviewWithdrawal('50001');

    expect(screen.getByText('Enter ₹50,000 or less')).toBeOnTheScreen();
  });

  it('explains a balance that is all held', async () => {
    await renderWithdraw({ wallet: { total: 5_000, held: 5_000 } });

    expect(screen.getByText(/₹5,000 is held for your bids/)).toBeOnTheScreen();
  });

  it('mentions a withdrawal that is already pending', async () => {
    const transactions = [
      buildTransaction({ type: 'withdrawal', status: 'pending' }),
    ];

    await renderWithdraw({ wallet: { transactions } });

    expect(screen.getByText(/₹10,000 is already waiting/)).toBeOnTheScreen();
  });

  it('leads to ConfirmEmail when the address is unconfirmed', async () => {
    await renderWithdraw({
      partner: buildPartner({ isEmailConfirmed: false }),
    });

    await pressButton('Confirm e-mail');

    expect(getCurrentRoute().name).toBe('ConfirmEmail');
  });

  it('asks before discarding typed bank details', async () => {
    await renderWithdraw();
    await typeText('IFSC', 'HDFC');

    await pressButton('Back');

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('Withdraw');
  });

  it('discards typed bank details after a confirmation', async () => {
    await renderWithdraw();
    await typeText('IFSC', 'HDFC');
    await pressButton('Back');

    await pressButton('Discard');

    expect(getCurrentRoute().name).toBe('Wallet');
  });
});

describe('confirmation', () => {
  it('shows the account before anything is sent', async () => {
    const { fakeApi } = await renderWithdraw();

    await reviewWithdrawal();

    expect(screen.getByText('Withdraw ₹20,000?')).toBeOnTheScreen();
    expect(screen.getByText('0010 0012 3456 78')).toBeOnTheScreen();
    expect(fakeApi.getRequests('POST /withdrawals')).toEqual([]);
  });

  it('sends the normalized details and returns to Wallet', async () => {
    const { fakeApi } = await renderWithdraw();
    await reviewWithdrawal();

    await pressButton('Confirm withdrawal');

    expect(fakeApi.getRequests('POST /withdrawals')).toMatchObject([
      { body: { ...ACCOUNT, amount: 20_000 } },
    ]);
    expect(getCurrentRoute().name).toBe('Wallet');
  });

  it.each([
    ['a field error', { fields: { amount: 'Not possible' } }],
    ['a general error', {}],
  ])('shows %s and keeps what was typed', async (_name, details) => {
    const { fakeApi } = await renderWithdraw();
    fakeApi.setError('POST /withdrawals', {
      status: 409,
      code: 'conflict',
      message: 'Not possible',
      details,
    });
    await reviewWithdrawal();

    await pressButton('Confirm withdrawal');

    expect(screen.getByText('Not possible')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount to withdraw')).toHaveDisplayValue(
      '₹20,000',
    );
  });
});

describe('after a timeout', () => {
  async function sendWithTimeout() {
    const context = await renderWithdraw();
    await reviewWithdrawal('50000');
    context.fakeApi.setTimeoutError('POST /withdrawals');
    context.fakeApi.setResponse('GET /wallet', buildWallet({ total: 0 }));
    await pressButton('Confirm withdrawal');
    return context;
  }

  it('says that the outcome is unknown', async () => {
    await sendWithTimeout();

    expect(screen.getByText(/₹50,000 may have reached us/)).toBeOnTheScreen();
    expect(screen.queryByText(/took too long/)).not.toBeOnTheScreen();
  });

  it('checks again with the same idempotency key', async () => {
    const { fakeApi } = await sendWithTimeout();

    await pressButton('Check again');

    const [firstRequest, secondRequest] =
      fakeApi.getRequests('POST /withdrawals');
    expect(firstRequest?.body).toHaveProperty('idempotencyKey');
    expect(secondRequest?.body).toEqual(firstRequest?.body);
  });

  it('returns to Wallet instead of the form', async () => {
    await sendWithTimeout();

    await pressButton('Check later');

    expect(getCurrentRoute().name).toBe('Wallet');
  });
});
