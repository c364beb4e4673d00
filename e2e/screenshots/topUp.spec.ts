import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { abortNextRequest, stallRequests } from '../support/network';
import { getCheckoutPage, openWallet, startTopUp } from '../support/wallet';

test('Add Funds', async ({ createPartner, openApp }) => {
  const page = await openApp(await createPartner({ balance: 28_400 }));
  await openWallet(page);
  await page.getByRole('button', { name: 'Add Funds' }).click();
  await expect(page.getByText('Enough deposit')).toBeVisible();
  await captureScreen(page, 'top-up/add-funds');

  await page.getByRole('textbox', { name: 'Amount' }).fill('9999999');
  await page.getByRole('button', { name: 'Pay', exact: true }).click();
  await expect(page.getByText('Enter ₹5,00,000 or less')).toBeVisible();
  await captureScreen(page, 'top-up/add-funds-invalid');

  await page.getByRole('radio', { name: '₹25,000' }).click();
  await page.context().setOffline(true);
  await expect(page.getByText('Reconnect to add funds.')).toBeVisible();
  await captureScreen(page, 'top-up/add-funds-offline');
});

test('Add Funds while submitting', async ({ createPartner, openApp }) => {
  const page = await openApp(await createPartner());
  await stallRequests(page, '/top-ups');
  await openWallet(page);
  await startTopUp(page, 500_000);
  await expect(page.getByRole('button', { name: /^Pay/ })).toBeDisabled();

  await captureScreen(page, 'top-up/add-funds-submitting');
});

test('Add Funds during a deletion request', async ({
  createPartner,
  openApp,
}) => {
  const partner = await createPartner({ balance: 0 });
  await partner.api.post('/deletion-requests');
  const page = await openApp(partner);
  await openWallet(page);
  await startTopUp(page, 1_000);
  await expect(page.getByText('View deletion request')).toBeVisible();

  await captureScreen(page, 'top-up/add-funds-deletion-pending');
});

test('Checkout while loading', async ({ createPartner, openApp }) => {
  const page = await openApp(await createPartner());
  await stallRequests(page, /^\/dev\/checkout\//);
  await openWallet(page);
  await startTopUp(page, 10_000);
  await expect(page.getByTitle('Payment page')).toBeAttached();

  await captureScreen(page, 'top-up/checkout-loading');
});

test('Checkout failing to load, then loaded', async ({
  createPartner,
  openApp,
}) => {
  const page = await openApp(await createPartner());
  await abortNextRequest(page, /^\/dev\/checkout\//);
  await openWallet(page);
  await startTopUp(page, 10_000);
  await expect(page.getByText('The payment page did not load')).toBeVisible();
  await captureScreen(page, 'top-up/checkout-error');

  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(getCheckoutPage(page).getByText('Leave pending')).toBeVisible();
  await captureScreen(page, 'top-up/checkout');
});
