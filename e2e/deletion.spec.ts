import { fundWallet } from './support/accounts';
import { confirmBid, openAuction, submitBid } from './support/bidding';
import { clickButton } from './support/controls';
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

test('cancelling a deletion request from the bid sheet allows the bid', async ({
  createAuction,
  createPartner,
  openApp,
}) => {
  await createAuction();
  const partner = await createPartner({ balance: 0 });
  await partner.api.post('/deletion-requests');
  const page = await openApp(partner);
  await openAuction(page);
  await submitBid(page, 52_000);

  await clickButton(page, 'View deletion request');
  await clickButton(page, 'Cancel deletion request');
  await clickButton(page, 'Review bid');
  await fundWallet(partner, 10_000);
  await confirmBid(page);

  await expect(page.getByText('You are leading at ₹52,000.')).toBeVisible();
});
