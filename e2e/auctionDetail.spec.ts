import { placeBid } from './support/auctions';
import { openAuction } from './support/bidding';
import { SECONDS_PER_HOUR } from './support/durations';
import { expect, test } from './support/fixtures';
import { createInspectedAuction } from './support/inspectedAuction';

const PAGE_SIZE = 20;

test('bid history pages back to the first bid under aliases', async ({
  createAuction,
  createPartner,
  openApp,
}) => {
  const auction = await createAuction({ basePrice: 49_000 });
  const competitor = await createPartner();
  const partner = await createPartner();
  for (let index = 0; index <= PAGE_SIZE; index += 1) {
    await placeBid(
      index % 2 === 0 ? competitor : partner,
      auction,
      50_000 + index * 500,
    );
  }
  const page = await openApp(partner);
  await openAuction(page);

  await page.getByRole('button', { name: 'All 21 bids' }).click();
  await page
    .getByText('Bidder 1', { exact: true })
    .filter({ visible: true })
    .first()
    .hover();
  await page.mouse.wheel(0, 2_000);

  await expect(
    page.getByRole('img', { name: 'The price rose from ₹50,000 to ₹60,000' }),
  ).toBeVisible();
});

test('sold prices list an earlier sale of the same model', async ({
  advanceClock,
  createAuction,
  createPartner,
  openApp,
}) => {
  const model = { make: 'Yezdi', model: 'Roadster' };
  const earlierAuction = await createAuction({
    vehicle: { ...model, year: 2019, kilometres: 31_000 },
  });
  await placeBid(await createPartner(), earlierAuction, 63_500);
  await advanceClock(SECONDS_PER_HOUR);
  await createAuction({ vehicle: model });
  const page = await openApp(await createPartner());

  await openAuction(page, 'Yezdi Roadster');

  await expect(
    page.getByRole('heading', { name: 'Sold prices' }),
  ).toBeVisible();
  await expect(page.getByText('2019 · 31,000 km')).toBeVisible();
  await expect(page.getByText('₹63,500')).toBeVisible();
});

test('the full report marks each item that was not entered as not checked', async ({
  createPartner,
  openApp,
  operator,
}) => {
  await createInspectedAuction(operator);
  const page = await openApp(await createPartner());
  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await openAuction(page);

  await page.getByRole('button', { name: 'Full report' }).click();

  await expect(page.getByText('Not checked', { exact: true })).toHaveCount(8);
  await expect(
    page.getByText('Challans ₹1,500').filter({ visible: true }),
  ).toBeVisible();
});
