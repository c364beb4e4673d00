import { overrideAuctionDetail } from '../support/auctionOverrides';
import { captureScreen } from '../support/captureScreen';
import { chooseOption, clickButton, fillField } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { completeVehicleStep, openMyListings } from '../support/listings';
import { failRequests, stallRequests } from '../support/network';

for (const status of ['Live', 'Scheduled', 'Closed'] as const) {
  test(`${status} listings`, async ({ operator, openApp }) => {
    const page = await openApp(operator);

    await openMyListings(page, status);

    await expect(page.getByText(/^Lot \d+/).first()).toBeVisible();
    await captureScreen(page, `my-listings/${status.toLowerCase()}`);
  });
}

test('Cancel confirmation', async ({ operator, openApp }) => {
  const page = await openApp(operator);
  await openMyListings(page, 'Live');

  await page
    .getByRole('button', { name: /^Cancel / })
    .first()
    .click();

  await expect(page.getByText('Cancel this auction?')).toBeVisible();
  await captureScreen(page, 'my-listings/cancel');
});

test('Draft reminder and no matches', async ({ operator, openApp }) => {
  const page = await openApp(operator);
  await completeVehicleStep(page, 'Classic 350');
  await clickButton(page, 'Close listing');
  await openMyListings(page, 'Live');

  await page.getByLabel('Search listings').fill('Vespa 946');

  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'my-listings/no-matches');
});

test('Loading and error', async ({ operator, openApp }) => {
  const page = await openApp(operator);

  await stallRequests(page, '/listings');
  await openMyListings(page, 'Live');
  await captureScreen(page, 'my-listings/loading');

  await failRequests(page, '/listings');
  await chooseOption(page, 'Closed');
  await expect(page.getByText('We could not load this')).toBeVisible();
  await captureScreen(page, 'my-listings/error');
});

test('Cancelled listing and relist', async ({
  operator,
  createAuction,
  openApp,
}) => {
  const page = await openApp(operator);
  await openMyListings(page, 'Cancelled');
  const auction = await createAuction({
    vehicle: { model: 'Continental GT 650 Mr Clean' },
    basePrice: 9_999_999,
    marketValue: 9_999_999,
  });
  await operator.api.post(`/auctions/${auction.id}/cancel`, {
    reason: 'The base price was typed wrongly',
  });
  await expect(page.getByText('typed wrongly')).toBeVisible();
  await captureScreen(page, 'my-listings/cancelled');

  await clickButton(page, 'Relist Royal Enfield Continental GT 650 Mr Clean');
  await fillField(page, 'Base price', '230000');
  await captureScreen(page, 'my-listings/relist');

  await clickButton(page, 'Close listing');
  await expect(page.getByText('Leave without saving?')).toBeVisible();
  await captureScreen(page, 'my-listings/unsaved-changes');
});

test('No listings', async ({ operator, openApp, apiUrl }) => {
  const page = await openApp(operator);
  await page.route(`${apiUrl}/listings?*`, route =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );

  await openMyListings(page, 'Scheduled');

  await expect(page.getByText('Nothing is scheduled')).toBeVisible();
  await captureScreen(page, 'my-listings/empty');
});

test('Edit while loading', async ({ operator, createAuction, openApp }) => {
  const auction = await createAuction({
    vehicle: { model: 'Guerrilla 450' },
    startsInSeconds: 300,
  });
  const page = await openApp(operator);
  await stallRequests(page, `/auctions/${auction.id}`);
  await openMyListings(page, 'Scheduled');

  await clickButton(page, 'Edit Royal Enfield Guerrilla 450');

  await captureScreen(page, 'my-listings/edit-loading');
});

test('Edit after the auction has opened', async ({ operator, openApp }) => {
  const page = await openApp(operator);
  await overrideAuctionDetail(page, () => ({ status: 'live' }));
  await openMyListings(page, 'Scheduled');

  await page
    .getByRole('button', { name: /^Edit / })
    .first()
    .click();

  await expect(page.getByText('This listing cannot be edited')).toBeVisible();
  await captureScreen(page, 'my-listings/not-editable');
});
