import type { Page } from '@playwright/test';

import type { ErrorCode } from '../../src/services/generatedApi';
import { placeBid, setProxyBid } from '../support/auctions';
import {
  BIDS_PATH,
  confirmBid,
  getBidSheet,
  openBidSheet,
  openSearchResult,
  reviewBid,
  submitBid,
} from '../support/bidding';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { stallRequests } from '../support/network';
import { SEEDED_MODELS } from '../support/seededModels';

async function captureSheet(
  page: Page,
  expectedText: string,
  name: string,
): Promise<void> {
  await expect(getBidSheet(page)).toContainText(expectedText);
  await captureScreen(page, `bidding/${name}`);
}

test('single bid', async ({ createAuction, createPartner, openApp }) => {
  const auction = await createAuction({
    vehicle: { model: 'Goan 350' },
    basePrice: 118_000,
  });
  const page = await openApp(await createPartner());
  await openSearchResult(page, 'Goan 350');
  await openBidSheet(page);
  await captureSheet(page, '₹50,000', 'amount');

  await reviewBid(page, 110_000);
  await captureSheet(page, 'Minimum bid', 'amount-too-low');

  await reviewBid(page, 9_999_999);
  await captureSheet(page, 'Check this amount', 'confirm-unusually-high');

  await getBidSheet(page).getByRole('button', { name: 'Back' }).click();
  await reviewBid(page, 120_000);
  await captureSheet(page, 'Confirm your bid', 'confirm');

  await placeBid(await createPartner(), auction, 121_000);
  await captureSheet(page, 'The price has gone up', 'confirm-price-changed');

  await confirmBid(page);
  await captureSheet(page, 'Bid not placed', 'error-outbid');

  await page.getByRole('button', { name: 'Bid again' }).click();
  await confirmBid(page);
  await captureSheet(page, 'Bid accepted', 'accepted');
});

test('proxy bid', async ({ createAuction, createPartner, openApp }) => {
  const auction = await createAuction({ vehicle: { model: 'Bullet 500' } });
  await setProxyBid(await createPartner(), auction, 55_000);
  const page = await openApp(await createPartner());
  await openSearchResult(page, 'Bullet 500');
  await submitBid(page, 52_000);
  await captureSheet(page, 'Outbid by an auto-bid', 'instantly-outbid');

  await page.getByRole('button', { name: 'Change amount' }).click();
  await reviewBid(page, 55_000);
  await confirmBid(page);
  await captureSheet(page, 'Matched by an auto-bid', 'tied');

  await page.getByRole('button', { name: 'Change amount' }).click();
  await page.getByRole('tab', { name: 'Auto-bid' }).click();
  await page.getByRole('radio', { name: '+5,000' }).click();
  await captureSheet(page, 'Your maximum', 'proxy-amount');

  await page.getByRole('button', { name: 'Review bid' }).click();
  await captureSheet(page, 'Confirm auto-bid', 'proxy-confirm');

  await confirmBid(page);
  await captureSheet(page, 'Auto-bid accepted', 'proxy-accepted');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Stop auto-bid' }).click();
  await expect(page.getByText('Stop auto-bid?')).toBeVisible();
  await captureScreen(page, 'bidding/proxy-stop');
});

test('insufficient balance', async ({ createPartner, openApp }) => {
  const page = await openApp(await createPartner({ balance: 3_000 }));
  await openSearchResult(page, SEEDED_MODELS.outbid);
  await submitBid(page, 70_000);
  await captureSheet(
    page,
    'Insufficient balance',
    'error-insufficient_balance',
  );
});

test('request without a response', async ({ createPartner, openApp }) => {
  const page = await openApp(await createPartner());
  await openSearchResult(page, SEEDED_MODELS.outbid);
  await expect(page.getByRole('img', { name: 'The price rose' })).toBeVisible();
  const pendingRoutes = await stallRequests(page, BIDS_PATH);
  await submitBid(page, 70_000);
  await captureSheet(page, 'Confirm your bid', 'submitting');

  await pendingRoutes[0]?.abort();
  await captureSheet(page, 'Checking your bid', 'checking');

  await Promise.all(pendingRoutes.slice(1).map(route => route.abort()));
  await captureSheet(page, 'We do not know the result yet', 'unknown');
});

const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  too_low: 'Minimum bid ₹70,500',
  closed: 'This auction has closed.',
  already_leading: 'You are already leading',
  not_verified: 'Only verified trade partners can do this.',
  deletion_pending:
    'You have asked us to delete your data. Cancel that request in Profile to continue.',
};

for (const [code, message] of Object.entries(ERROR_MESSAGES)) {
  test(`${code} error`, async ({ createPartner, openApp }) => {
    const page = await openApp(await createPartner());
    await openSearchResult(page, SEEDED_MODELS.outbid);
    await page.route(BIDS_PATH, route =>
      route.fulfill({
        status: 409,
        json: { code, message, details: { minimumBid: 70_500 } },
      }),
    );
    await submitBid(page, 70_000);
    await captureSheet(page, message, `error-${code}`);
  });
}
