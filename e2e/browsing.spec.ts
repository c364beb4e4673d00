import { getAuctionCard } from './support/auctionLists';
import { expect, test } from './support/fixtures';

test('a partner narrows the list by search and filters', async ({
  createPartner,
  createAuction,
  openApp,
}) => {
  await createAuction({ basePrice: 95_000 });
  await createAuction({
    vehicle: { make: 'Honda', model: 'Activa 6G', city: 'Mumbai' },
    basePrice: 42_000,
  });
  await createAuction({
    vehicle: { make: 'Honda', model: 'Shine' },
    basePrice: 30_000,
  });
  const page = await openApp(await createPartner());
  const cards = page.getByRole('button', { name: /Base price/ });
  await expect(cards).toHaveCount(3);

  await test.step('words match in any order and case', async () => {
    await page.getByRole('searchbox').fill('Mumbai HONDA ');
    await expect(cards).toHaveText([/Activa 6G/]);
  });

  await test.step('a search without a match can be cleared', async () => {
    await page.getByRole('searchbox').fill('Himalayan');
    await page
      .getByRole('button', { name: 'Clear search and filters' })
      .click();
    await expect(cards).toHaveCount(3);
  });

  await test.step('filters and the sort order apply together', async () => {
    await page.getByRole('button', { name: 'Sort and filter' }).click();
    await page.getByRole('radio', { name: 'Lowest price' }).click();
    await page.getByLabel('Price from').fill('35,000');
    await page.getByRole('checkbox', { name: 'Honda' }).click();
    await page.getByRole('button', { name: 'Show auctions' }).click();
    await expect(cards).toHaveText([/Activa 6G/]);
  });

  await test.step('a chip removes only its own filter', async () => {
    await page.getByRole('button', { name: 'Remove From ₹35,000' }).click();
    await expect(cards).toHaveText([/Shine/, /Activa 6G/]);
  });
});

test('a partner watches an upcoming auction, is notified when it opens and removes it', async ({
  createPartner,
  createAuction,
  advanceClock,
  openApp,
}) => {
  await createAuction({ startsInSeconds: 600 });
  const page = await openApp(await createPartner());

  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await page.getByRole('button', { name: 'Add to watchlist' }).click();
  await page.getByRole('button', { name: 'Watchlist', exact: true }).click();
  await expect(
    page.getByRole('heading', { name: 'Watchlist', exact: true }),
  ).toBeVisible();
  await expect(getAuctionCard(page)).toContainText('Opens in');

  await advanceClock(600);
  await expect(page.getByText('Bidding is open')).toBeVisible();
  await expect(getAuctionCard(page)).toContainText('left');

  await page.getByRole('button', { name: 'Remove from watchlist' }).click();
  await expect(page.getByText('Nothing on your watchlist')).toBeVisible();
});

test.describe('on a 320 x 568 screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the header scrolls away, and the Auctions tab brings it back', async ({
    createPartner,
    createAuction,
    openApp,
  }) => {
    await createAuction();
    await createAuction({ vehicle: { model: 'Meteor 350' } });
    const page = await openApp(await createPartner());

    await getAuctionCard(page, 'Meteor 350').scrollIntoViewIfNeeded();
    await expect(page.getByRole('searchbox')).not.toBeInViewport();

    await page.getByRole('tab', { name: 'Auctions' }).click();
    await expect(page.getByRole('searchbox')).toBeInViewport();
  });

  test('the search field keeps the focus when its results change', async ({
    createPartner,
    createAuction,
    openApp,
  }) => {
    await createAuction();
    const page = await openApp(await createPartner());
    await expect(getAuctionCard(page)).toBeVisible();

    await page.getByRole('searchbox').fill('Himalayan');

    await expect(page.getByText('No matches')).toBeVisible();
    await expect(page.getByRole('searchbox')).toBeFocused();
  });
});
