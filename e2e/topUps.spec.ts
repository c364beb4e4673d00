import type { WalletSummary } from '../src/services/generatedApi';
import { expect, test } from './support/fixtures';
import { restartWithoutSocket } from './support/network';
import {
  finishCheckout,
  getAvailableBalance,
  openWallet,
  startTopUp,
} from './support/wallet';

test('a failed payment credits nothing', async ({ createPartner, openApp }) => {
  const page = await openApp(await createPartner({ balance: 0 }));
  await openWallet(page);

  await startTopUp(page, 10_000);
  await finishCheckout(page, 'Fail payment');

  await expect(
    page.getByText('Top-up of ₹10,000 failed', { exact: true }),
  ).toBeVisible();
  await expect(getAvailableBalance(page)).toHaveText(/₹0$/);
});

test('a pending top-up survives a restart and is credited by polling', async ({
  api,
  createPartner,
  openApp,
}) => {
  const partner = await createPartner({ balance: 0 });
  const page = await openApp(partner);
  await openWallet(page);
  await startTopUp(page, 10_000);
  await finishCheckout(page, 'Leave pending');
  await expect(getAvailableBalance(page)).toHaveText(/₹0$/);
  await restartWithoutSocket(page);
  await openWallet(page);
  await expect(page.getByText('Top-up of ₹10,000 is pending')).toBeVisible();

  const { latestTopUp } = await partner.api.get<WalletSummary>('/wallet');
  await api.post(`/dev/payments/${latestTopUp?.id}/confirm`);

  await expect(page.getByText('₹10,000 added to your wallet.')).toBeVisible();
  await expect(page.getByText('+₹10,000')).toBeVisible();
});

test('a checkout that was closed early can be finished from its transaction', async ({
  createPartner,
  openApp,
}) => {
  const page = await openApp(await createPartner({ balance: 0 }));
  await openWallet(page);
  await startTopUp(page, 10_000);
  await page.getByRole('button', { name: 'Close payment' }).click();
  await page.getByRole('button', { name: 'Dismiss' }).click();

  await page.getByRole('button', { name: 'Open payment page' }).click();
  await finishCheckout(page, 'Confirm payment');

  await expect(getAvailableBalance(page)).toHaveText(/₹10,000$/);
});
