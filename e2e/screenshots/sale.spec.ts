import type { Page } from '@playwright/test';

import type { SaleDetail, SaleStatus } from '../../src/services/generatedApi';
import { openMyBids } from '../support/auctionLists';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';

const SALE_PATH = /\/sales\/[^/]+$/;
const SALE_STATUSES: SaleStatus[] = [
  'payment_due',
  'paid',
  'collected',
  'forfeited',
  'refunded',
];

async function openFirstSale(page: Page): Promise<void> {
  await openMyBids(page, 'Won');
  await page
    .getByRole('button', { name: /purchase/ })
    .first()
    .click();
}

// A new sale would need the shared clock to advance, so a seeded one gets each status.
for (const status of SALE_STATUSES) {
  test(`Sale with the status ${status}`, async ({ seededPartner, openApp }) => {
    const page = await openApp(seededPartner);
    await page.route(SALE_PATH, async route => {
      const sale = (await (await route.fetch()).json()) as SaleDetail;
      const isUnpaid = status === 'payment_due' || status === 'forfeited';
      const paidAt = isUnpaid ? null : sale.createdAt;
      await route.fulfill({
        json: { ...sale, status, paidAt, finishedAt: sale.createdAt },
      });
    });
    await openFirstSale(page);
    await expect(page.getByText('Auction won')).toBeVisible();

    await captureScreen(page, `sale/${status}`);
  });
}

test('Sale while loading', async ({ seededPartner, openApp }) => {
  const page = await openApp(seededPartner);
  await stallRequests(page, SALE_PATH);
  await openFirstSale(page);
  await expect(
    page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();

  await captureScreen(page, 'sale/loading');
});

test('Sale that fails to load', async ({ seededPartner, openApp }) => {
  const page = await openApp(seededPartner);
  await failRequests(page, SALE_PATH);
  await openFirstSale(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();

  await captureScreen(page, 'sale/error');
});
