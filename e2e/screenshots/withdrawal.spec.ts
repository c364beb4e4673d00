import { createUnconfirmedPartner } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import {
  BANK_ACCOUNT,
  openWithdraw,
  requestWithdrawal,
  reviewWithdrawal,
} from '../support/wallet';

test('Withdraw form', async ({ createPartner, openApp }) => {
  const page = await openApp(await createPartner());
  await openWithdraw(page);
  await expect(page.getByText('₹50,000 available')).toBeVisible();
  await captureScreen(page, 'withdrawal/form');

  await page.getByRole('textbox', { name: 'IFSC' }).fill('HDFC1234');
  await page.getByRole('button', { name: 'Review withdrawal' }).click();
  await expect(page.getByText('Enter an amount')).toBeVisible();
  await captureScreen(page, 'withdrawal/invalid');
});

test('Withdraw confirmation', async ({ createPartner, openApp }) => {
  const page = await openApp(await createPartner());
  await openWithdraw(page);
  await reviewWithdrawal(page, 50_000);
  await expect(page.getByText('Withdraw ₹50,000?')).toBeVisible();
  await captureScreen(page, 'withdrawal/confirm');

  await failRequests(page, '/withdrawals');
  await page.getByRole('button', { name: 'Confirm withdrawal' }).click();
  await expect(page.getByText('No answer yet')).toBeVisible();
  await captureScreen(page, 'withdrawal/unknown-outcome');
});

test('Withdraw with a saved account', async ({
  createPartner,
  operator,
  openApp,
}) => {
  const partner = await createPartner();
  const { id } = await requestWithdrawal(partner, 20_000);
  await operator.api.post(`/withdrawals/${id}/complete`, {
    utr: '402918736477',
  });
  const page = await openApp(partner);
  await openWithdraw(page);
  await expect(page.getByLabel('IFSC')).toHaveValue(BANK_ACCOUNT.ifsc);

  await captureScreen(page, 'withdrawal/saved-account');
});

test('Withdraw with no balance', async ({ createPartner, openApp }) => {
  const page = await openApp(await createPartner({ balance: 0 }));
  await openWithdraw(page);
  await expect(page.getByText('Nothing to withdraw')).toBeVisible();

  await captureScreen(page, 'withdrawal/no-balance');
});

test('Withdraw with an unconfirmed e-mail', async ({
  api,
  operator,
  openApp,
}) => {
  const partner = await createUnconfirmedPartner(api, operator);
  const page = await openApp(partner);
  await openWithdraw(page);
  await expect(page.getByText('Confirm your e-mail first')).toBeVisible();

  await captureScreen(page, 'withdrawal/unconfirmed-email');
});

test('Withdraw while loading', async ({ createPartner, openApp }) => {
  const page = await openApp(await createPartner());
  await stallRequests(page, '/withdrawals/saved-account');
  await openWithdraw(page);
  await expect(
    page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();

  await captureScreen(page, 'withdrawal/loading');
});

test('Withdraw offline, with a pending withdrawal', async ({
  createPartner,
  openApp,
}) => {
  const partner = await createPartner();
  await requestWithdrawal(partner, 20_000);
  const page = await openApp(partner);
  await openWithdraw(page);
  await expect(page.getByText('₹20,000 is already waiting')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('Reconnect to withdraw funds.')).toBeVisible();

  await captureScreen(page, 'withdrawal/offline');
});
