import { createTopUp, fundWallet } from '../support/accounts';
import { placeBid } from '../support/auctions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import {
  finishCheckout,
  getAvailableBalance,
  openWallet,
  requestWithdrawal,
  startTopUp,
} from '../support/wallet';

test('Wallet after a top-up, and its statement', async ({
  seededPartner,
  openApp,
}) => {
  const page = await openApp(seededPartner);
  await openWallet(page);
  await startTopUp(page, 10_000);
  await finishCheckout(page, 'Confirm payment');
  await expect(page.getByText('to your wallet.')).toBeVisible();
  await captureScreen(page, 'wallet/top-up-confirmed');

  await page.getByRole('button', { name: 'Statement' }).click();
  await expect(page.getByText('Monthly statement')).toBeVisible();
  await captureScreen(page, 'wallet/statement');
});

test('Wallet with no transactions', async ({ createPartner, openApp }) => {
  const page = await openApp(await createPartner({ balance: 0 }));
  await openWallet(page);
  await expect(page.getByText('No transactions yet')).toBeVisible();

  await captureScreen(page, 'wallet/empty');
});

test('Wallet with a pending, then failed top-up', async ({
  api,
  createPartner,
  openApp,
}) => {
  const partner = await createPartner();
  const topUp = await createTopUp(partner, 25_000);
  const page = await openApp(partner);
  await openWallet(page);
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  await captureScreen(page, 'wallet/top-up-pending');

  await api.post(`/dev/payments/${topUp.id}/fail`);
  await expect(page.getByText('Failed', { exact: true })).toBeVisible();
  await captureScreen(page, 'wallet/top-up-failed');
});

test('Wallet with large amounts and withdrawals', async ({
  operator,
  createPartner,
  createAuction,
  openApp,
}) => {
  const partner = await createPartner({ balance: 0 });
  for (let index = 0; index < 21; index += 1) {
    await fundWallet(partner, 500_000);
  }
  await placeBid(partner, await createAuction(), 9_999_999);
  const completed = await requestWithdrawal(partner, 20_000);
  await operator.api.post(`/withdrawals/${completed.id}/complete`, {
    utr: 'HDFCN52027010912345678',
  });
  const declined = await requestWithdrawal(partner, 8_999_999);
  await operator.api.post(`/withdrawals/${declined.id}/decline`, {
    reason: 'The account holder does not match your business name.',
  });
  await requestWithdrawal(partner, 15_000);
  const page = await openApp(partner);
  await openWallet(page);
  await expect(page.getByText('Declined')).toBeVisible();
  await captureScreen(page, 'wallet/large-amounts');

  await page
    .getByText('Today', { exact: true })
    .evaluate(heading => heading.scrollIntoView());
  await captureScreen(page, 'wallet/withdrawals');
});

test('Wallet loading, then failing', async ({ createPartner, openApp }) => {
  const page = await openApp(await createPartner());
  await stallRequests(page, '/wallet');
  await page.reload();
  await openWallet(page);
  await expect(
    page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();
  await captureScreen(page, 'wallet/loading');

  await failRequests(page, '/wallet');
  await page.reload();
  await openWallet(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'wallet/error');
});

test('Wallet stale, then offline', async ({ createPartner, openApp }) => {
  const partner = await createPartner();
  await createTopUp(partner, 5_000);
  const page = await openApp(partner);
  await openWallet(page);
  await expect(getAvailableBalance(page)).toBeVisible();
  await failRequests(page, '/wallet');
  await expect(page.getByText('Could not refresh')).toBeVisible();
  await captureScreen(page, 'wallet/stale');

  await page.unrouteAll();
  await page.context().setOffline(true);
  await expect(page.getByText('Reconnect to add')).toBeVisible();
  await captureScreen(page, 'wallet/offline');
});
