import { createUnconfirmedPartner } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';

test('Notifications and e-mail preferences', async ({
  seededPartner,
  openApp,
}) => {
  const page = await openApp(seededPartner);
  await page.getByRole('button', { name: /^Alerts/ }).click();
  await expect(page.getByText('Mark all read')).toBeVisible();
  await captureScreen(page, 'notifications/inbox');

  await page.getByRole('button', { name: 'E-mail alerts' }).click();
  await expect(page.getByRole('switch', { name: 'Outbid' })).toBeVisible();
  await captureScreen(page, 'notifications/preferences');

  await failRequests(page, '/notifications/mail-preferences');
  await page.getByRole('switch', { name: 'Outbid' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'notifications/preferences-not-saved');
});

test('Notifications while loading', async ({ createPartner, openApp }) => {
  const page = await openApp(await createPartner());
  await stallRequests(page, '/notifications');
  await page.reload();
  await page.getByRole('button', { name: /^Alerts/ }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();

  await captureScreen(page, 'notifications/loading');
});

test('No notifications and an unconfirmed address', async ({
  api,
  operator,
  openApp,
}) => {
  const partner = await createUnconfirmedPartner(api, operator);
  const page = await openApp(partner);
  await page.getByRole('button', { name: /^Alerts/ }).click();
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await captureScreen(page, 'notifications/empty-unconfirmed');

  await page.getByRole('button', { name: 'E-mail alerts' }).click();
  await expect(page.getByRole('switch', { name: 'Outbid' })).toBeVisible();
  await captureScreen(page, 'notifications/preferences-unconfirmed');
});
