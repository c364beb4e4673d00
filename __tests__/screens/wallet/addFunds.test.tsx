import { screen } from '@testing-library/react-native';

import type { RootStackParamList } from '../../../src/navigation/types';
import { disconnectNetwork } from '../../support/connectivity';
import { buildTopUp } from '../../support/factories/wallet';
import { getCurrentRoute, navigateTo } from '../../support/renderApp';
import { renderWallet } from '../../support/renderWallet';
import { flushUpdates } from '../../support/timers';
import { pressButton, pressRadio, typeText } from '../../support/userActions';

async function renderAddFunds(
  params?: RootStackParamList['AddFunds'],
  total = 28_400,
) {
  const context = await renderWallet({ wallet: { total } });
  await navigateTo('AddFunds', params);
  return context;
}

it('previews the balance and the bid limit for a preset', async () => {
  await renderAddFunds();

  await pressRadio('₹25,000');

  expect(screen.getByText('₹53,400')).toBeOnTheScreen();
  expect(
    screen.getByText('Enough deposit for a bid of up to ₹5,34,000.'),
  ).toBeOnTheScreen();
});

it('says when the new balance would be below the minimum deposit', async () => {
  await renderAddFunds({ amount: 1_000 }, 0);

  expect(
    screen.getByText('A bid needs a deposit of at least ₹2,000.'),
  ).toBeOnTheScreen();
});

it.each([
  [400, '₹1,000'],
  [4_001, '₹4,001'],
  [900_000, '₹5,00,000'],
])('fills in a shortfall of %i as %s', async (amount, expectedText) => {
  await renderAddFunds({ amount });

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(expectedText);
});

it.each([
  ['999', 'Enter ₹1,000 or more'],
  ['500001', 'Enter ₹5,00,000 or less'],
])('rejects %s without a request', async (text, expectedMessage) => {
  const { fakeApi } = await renderAddFunds();

  await typeText('Amount', text);
  await pressButton('Pay');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /top-ups')).toEqual([]);
});

it('opens the checkout for the typed amount', async () => {
  const { fakeApi } = await renderAddFunds();

  await typeText('Amount', '₹ 1,20,000');
  await pressButton('Pay ₹1,20,000');

  expect(fakeApi.getRequests('POST /top-ups')).toMatchObject([
    { body: { amount: 120_000 } },
  ]);
  expect(getCurrentRoute().name).toBe('Checkout');
});

it('repeats the idempotency key after a timeout', async () => {
  const { fakeApi } = await renderAddFunds();
  fakeApi.setTimeoutError('POST /top-ups');

  await pressButton('Pay ₹10,000');
  await pressButton('Pay ₹10,000');

  const [firstRequest, secondRequest] = fakeApi.getRequests('POST /top-ups');
  expect(firstRequest?.body).toHaveProperty('idempotencyKey');
  expect(secondRequest?.body).toEqual(firstRequest?.body);
});

it('does not open the checkout after the partner has gone back', async () => {
  const { fakeApi } = await renderAddFunds();
  const response = fakeApi.deferResponse('POST /top-ups');
  await pressButton('Pay ₹10,000');
  await pressButton('Back');

  response.resolve(buildTopUp());
  await flushUpdates();

  expect(getCurrentRoute().name).toBe('Wallet');
});

it('leads to the deletion request that blocks a top-up', async () => {
  const { fakeApi } = await renderAddFunds();
  fakeApi.setError('POST /top-ups', {
    status: 409,
    code: 'deletion_pending',
    message: 'Cancel your request first.',
  });
  await pressButton('Pay ₹10,000');

  await pressButton('View deletion request');

  expect(getCurrentRoute().name).toBe('DataDeletion');
});

it('disables payment offline, with the reason', async () => {
  const context = await renderAddFunds();

  await disconnectNetwork(context);

  expect(screen.getByRole('button', { name: 'Pay ₹10,000' })).toBeDisabled();
  expect(screen.getByText('Reconnect to add funds.')).toBeOnTheScreen();
});
