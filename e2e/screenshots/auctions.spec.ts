import { getAuctionCard, getFirstAuctionCard } from '../support/auctionLists';
import { captureScreen } from '../support/captureScreen';
import { expect, test as baseTest } from '../support/fixtures';
import {
  disconnectNetwork,
  failRequests,
  stallRequests,
} from '../support/network';
import { waitForCachedResponse } from '../support/offlineCache';
import { SEEDED_MODELS } from '../support/seededModels';

const test = baseTest.extend({
  page: async ({ seededPartner, openApp }, provide) =>
    provide(await openApp(seededPartner)),
});

test('Live and Upcoming', async ({ page }) => {
  await expect(getFirstAuctionCard(page)).toBeVisible();
  await captureScreen(page, 'auctions/live');

  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await expect(getAuctionCard(page, SEEDED_MODELS.upcoming)).toBeVisible();
  await captureScreen(page, 'auctions/upcoming');
});

test('Auctions for an operator', async ({ operator, openApp }) => {
  const page = await openApp(operator);
  await page.getByRole('tab', { name: 'Auctions' }).click();
  await expect(getFirstAuctionCard(page)).toBeVisible();

  await captureScreen(page, 'auctions/operator');
});

test('Filter sheet', async ({ page }) => {
  await page.getByRole('button', { name: 'Sort and filter' }).click();
  await page.getByRole('checkbox', { name: 'Honda' }).click();
  await page.getByRole('radio', { name: 'Lowest price' }).click();
  await captureScreen(page, 'auctions/filter-sheet');

  await page.getByRole('checkbox', { name: 'Petrol' }).click();
  await captureScreen(page, 'auctions/filter-sheet-scrolled');
});

test('Applying filters', async ({ page }) => {
  await page.getByRole('button', { name: 'Sort and filter' }).click();
  await page.getByRole('checkbox', { name: 'Honda' }).click();
  await page.getByLabel('Price from').fill('30000');
  await page.getByLabel('Price up to').fill('8000');
  await page.getByRole('button', { name: 'Show auctions' }).click();
  await expect(page.getByText('Enter ₹30,000 or more')).toBeVisible();
  await captureScreen(page, 'auctions/filter-sheet-invalid');

  await page.getByLabel('Price up to').fill('80000');
  await page.getByRole('button', { name: 'Show auctions' }).click();
  await expect(getAuctionCard(page, 'Honda Shine')).toBeInViewport();
  await captureScreen(page, 'auctions/filtered');

  await page.getByRole('searchbox').fill('Himalayan');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'auctions/no-matches');
});

test('Auctions while loading', async ({ page }) => {
  await stallRequests(page, '/auctions');
  await page.reload();
  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();

  await captureScreen(page, 'auctions/loading');
});

test('Auctions after failed requests', async ({ page }) => {
  await expect(getFirstAuctionCard(page)).toBeVisible();
  await failRequests(page, '/auctions');
  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'auctions/error');

  await page.getByRole('tab', { name: 'Live' }).click();
  await expect(page.getByText('Could not refresh')).toBeVisible();
  await captureScreen(page, 'auctions/stale');

  await disconnectNetwork(page);
  await captureScreen(page, 'auctions/offline');
});

test('Saved auctions during a slow refresh', async ({ page }) => {
  await waitForCachedResponse(page, 'auctions');
  // Any response would correct the app's estimate of the server time.
  await stallRequests(
    page,
    /^\/(auction|bids|health|me$|notifications|wallet)/,
  );
  await page.clock.setSystemTime(Date.now() + 120_000);
  await page.reload();
  await expect(page.getByText('Refreshing. Last updated')).toBeVisible();

  await captureScreen(page, 'auctions/refreshing');
});

test('No auctions', async ({ page, operator, apiUrl }) => {
  const json = await operator.api.get('/auctions', {
    search: 'no-such-vehicle',
  });
  await page.route(`${apiUrl}/auctions?*`, route => route.fulfill({ json }));
  await page.reload();
  await expect(page.getByText('No auctions right now')).toBeVisible();

  await captureScreen(page, 'auctions/empty');
});

test('Watchlist', async ({ page }) => {
  await page.getByRole('button', { name: 'Watchlist', exact: true }).click();
  await expect(getAuctionCard(page, SEEDED_MODELS.watched)).toBeVisible();

  await captureScreen(page, 'auctions/watchlist');
});

test('Empty watchlist', async ({ createPartner, openApp }) => {
  const page = await openApp(await createPartner());
  await page.getByRole('button', { name: 'Watchlist', exact: true }).click();
  await expect(page.getByText('Nothing on your watchlist')).toBeVisible();

  await captureScreen(page, 'auctions/watchlist-empty');
});
