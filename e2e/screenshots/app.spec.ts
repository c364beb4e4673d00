import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import { storeToken } from '../support/signIn';

test('Account while loading', async ({ page, seededPartner }) => {
  await storeToken(page, seededPartner.token);
  await stallRequests(page, '/me');
  await page.goto('/');
  await expect(page.getByRole('progressbar')).toBeVisible();

  await captureScreen(page, 'app/account-loading');
});

test('Account after a failed request', async ({ page, seededPartner }) => {
  await storeToken(page, seededPartner.token);
  await failRequests(page, '/me');
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();

  await captureScreen(page, 'app/account-error');
});

test('Render error', async ({ apiUrl, browser, seededPartner }) => {
  // openApp would fail the test, because React logs the error that the boundary catches.
  const page = await browser.newPage();
  await storeToken(page, seededPartner.token);
  await page.route(`${apiUrl}/auctions?*`, route =>
    route.fulfill({ json: { items: [{ id: 'malformed' }], nextCursor: null } }),
  );
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Restart' })).toBeVisible();

  await captureScreen(page, 'app/render-error');
  await page.close();
});
