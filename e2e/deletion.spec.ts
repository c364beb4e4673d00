import { expect, test } from './support/fixtures';
import {
  finishCheckout,
  getAvailableBalance,
  openWallet,
  startTopUp,
} from './support/wallet';

test('cancelling a deletion request allows top-ups again', async ({
  createPartner,
  openApp,
}) => {
  const partner = await createPartner({ balance: 0 });
  await partner.api.post('/deletion-requests');
  const page = await openApp(partner);
  await openWallet(page);
  await startTopUp(page, 10_000);

  await page.getByRole('button', { name: 'View deletion request' }).click();
  await page.getByRole('button', { name: 'Cancel deletion request' }).click();
  await page.getByRole('button', { name: 'Pay ₹10,000' }).click();
  await finishCheckout(page, 'Confirm payment');

  await expect(getAvailableBalance(page)).toHaveText(/₹10,000$/);
});
