import { expect, test } from '../support/fixtures';
import {
  finishCheckout,
  getAvailableBalance,
  openWallet,
  startTopUp,
} from '../support/wallet';

test('acceptance check 6: a confirmed top-up of 10,000 becomes available', async ({
  createPartner,
  openApp,
}) => {
  const page = await openApp(await createPartner({ balance: 0 }));
  await openWallet(page);
  await expect(getAvailableBalance(page)).toHaveText(/₹0$/);

  await startTopUp(page, 10_000);
  await finishCheckout(page, 'Confirm payment');

  await expect(getAvailableBalance(page)).toHaveText(/₹10,000$/);
  await expect(page.getByText('₹10,000 added to your wallet.')).toBeVisible();
  await expect(page.getByText('Top-up', { exact: true })).toBeVisible();
  await expect(page.getByText('+₹10,000')).toBeVisible();
});
