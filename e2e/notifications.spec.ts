import { placeBid } from './support/auctions';
import { expect, test } from './support/fixtures';

test('a partner opens one notification and marks the rest as read', async ({
  createPartner,
  createAuction,
  openApp,
}) => {
  const auction = await createAuction();
  // The top-up that funds the wallet creates the first notification.
  const partner = await createPartner();
  await placeBid(partner, auction, 50_000);
  await placeBid(await createPartner(), auction, 51_000);
  const page = await openApp(partner);

  await page.getByRole('button', { name: 'Alerts, 2 unread' }).click();
  await page.getByRole('button', { name: 'You are outbid on the' }).click();
  await expect(page.getByRole('button', { name: 'Bid ₹51,500' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('1 unread')).toBeVisible();

  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(page.getByText('All caught up')).toBeVisible();
});

test('an e-mail preference survives a restart', async ({
  createPartner,
  openApp,
}) => {
  const partner = await createPartner();
  const page = await openApp(partner);
  await page.getByRole('button', { name: /^Alerts/ }).click();
  await page.getByRole('button', { name: 'E-mail alerts' }).click();
  await page.getByRole('switch', { name: 'Outbid' }).click();
  await expect
    .poll(() => partner.api.get('/notifications/mail-preferences'))
    .toMatchObject({ outbid: false });

  await page.reload();

  await page.getByRole('button', { name: /^Alerts/ }).click();
  await page.getByRole('button', { name: 'E-mail alerts' }).click();
  await expect(page.getByRole('switch', { name: 'Outbid' })).not.toBeChecked();
  await expect(page.getByRole('switch', { name: 'Wallet' })).toBeChecked();
});
