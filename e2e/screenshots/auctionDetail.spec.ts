import type { Page } from '@playwright/test';

import { signInThroughApi } from '../support/accounts';
import { getAuctionCard, openMyBids } from '../support/auctionLists';
import {
  AUCTION_DETAIL_URL,
  overrideAuctionDetail,
} from '../support/auctionOverrides';
import { openAuction, openSearchResult } from '../support/bidding';
import { captureScreen } from '../support/captureScreen';
import { test as baseTest, expect } from '../support/fixtures';
import { failRequests } from '../support/network';

const SEEDED_MODEL = 'Apache RTR 160';

const test = baseTest.extend({
  page: async ({ api, openApp }, provide) =>
    provide(await openApp(await signInThroughApi(api, 'asha@example.com'))),
});

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name }).evaluate(heading => {
    heading.style.scrollMarginTop = '136px';
    heading.scrollIntoView();
  });
}

test('live auction', async ({ page }) => {
  await openAuction(page);
  await captureScreen(page, 'auction-detail/outbid');
  await scrollToHeading(page, 'Condition');
  await captureScreen(page, 'auction-detail/condition');
  await scrollToHeading(page, 'Sold prices');
  await captureScreen(page, 'auction-detail/sold-prices');

  await page.getByRole('button', { name: /^All \d+ bids/ }).click();
  await expect(page.getByText('Highest', { exact: true })).toBeVisible();
  await captureScreen(page, 'auction-detail/bid-history');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Full report' }).click();
  await expect(
    page.getByText('Registration certificate', { exact: true }),
  ).toBeVisible();
  await captureScreen(page, 'auction-detail/inspection-report');
});

test('media viewer', async ({ page }) => {
  await openAuction(page);
  await page.getByRole('button', { name: 'See photo' }).first().click();
  await captureScreen(page, 'auction-detail/viewer-photo');
  await page.getByRole('tab', { name: 'Video' }).click();
  await captureScreen(page, 'auction-detail/viewer-video');

  await page.route(/\.mp4/, route => route.abort());
  await page.getByRole('button', { name: 'Play video' }).click();
  await expect(page.getByText('This video did not play')).toBeVisible();
  await captureScreen(page, 'auction-detail/viewer-video-failed');
});

test('leading with a proxy bid', async ({ page }) => {
  await openMyBids(page, 'Leading');
  await openAuction(page, 'Yamaha R15 V4');
  await captureScreen(page, 'auction-detail/leading');
});

test('upcoming auction', async ({ page }) => {
  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await openAuction(page, 'Royal Enfield Meteor 350');
  await captureScreen(page, 'auction-detail/upcoming');
});

for (const section of ['Won', 'Lost'] as const) {
  test(`${section.toLowerCase()} auction`, async ({ page }) => {
    await openMyBids(page, section);
    await openAuction(page, 'Honda Activa 6G');
    await captureScreen(page, `auction-detail/${section.toLowerCase()}`);
  });
}

const END_STATES = [
  { name: 'extended', endsInSeconds: 100, fields: {} },
  { name: 'final', endsInSeconds: 100, fields: { isEndFinal: true } },
  { name: 'confirming', endsInSeconds: -1, fields: {} },
  {
    name: 'unsold',
    endsInSeconds: -60,
    fields: {
      status: 'closed',
      highestBid: null,
      bidCount: 0,
      myBidStatus: null,
    },
  },
  {
    name: 'cancelled',
    endsInSeconds: 100,
    fields: {
      status: 'cancelled',
      myBidStatus: 'void',
      cancellationReason: 'The seller withdrew the vehicle.',
    },
  },
] as const;

for (const { name, endsInSeconds, fields } of END_STATES) {
  test(`${name} auction`, async ({ page }) => {
    await overrideAuctionDetail(page, ({ serverTime }) => ({
      ...fields,
      originalEndAt: serverTime,
      endAt: new Date(
        Date.parse(serverTime) + endsInSeconds * 1000,
      ).toISOString(),
    }));
    await openSearchResult(page, SEEDED_MODEL);
    await captureScreen(page, `auction-detail/${name}`);
  });
}

test('long names, large amounts and a failed photo', async ({ page }) => {
  await overrideAuctionDetail(page, ({ vehicle }) => ({
    basePrice: 90_00_000,
    marketValue: 99_99_999,
    highestBid: 99_99_499,
    minimumBid: 99_99_999,
    vehicle: {
      ...vehicle,
      make: 'Harley-Davidson',
      model: 'CVO Road Glide Limited Anniversary',
      city: 'Thiruvananthapuram',
      state: 'Kerala',
      registrationYear: null,
      inspection: {},
      media: vehicle.media.map(item => ({ ...item, thumbUrl: '/missing.jpg' })),
    },
  }));
  await openSearchResult(page, SEEDED_MODEL);
  await captureScreen(page, 'auction-detail/long-content');
  await page
    .getByRole('heading', { name: 'Documents' })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'auction-detail/not-checked');
});

test('operator view', async ({ openApp, operator }) => {
  const page = await openApp(operator);
  await page.getByRole('tab', { name: 'Auctions' }).click();
  await openSearchResult(page, SEEDED_MODEL);
  await captureScreen(page, 'auction-detail/operator');
});

test('error, no bids, stale and offline', async ({
  createAuction,
  createPartner,
  openApp,
}) => {
  const { id } = await createAuction({ vehicle: { model: 'Hunter 350' } });
  const page = await openApp(await createPartner());
  await page.getByPlaceholder('Make, model').fill('Hunter 350');

  await failRequests(page, `/auctions/${id}`);
  await getAuctionCard(page, 'Hunter 350').click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'auction-detail/error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('button', { name: 'Bid ₹50,000' })).toBeVisible();
  await captureScreen(page, 'auction-detail/no-bids');

  await failRequests(page, `/auctions/${id}`);
  await expect(page.getByText('Could not refresh')).toBeVisible();
  await captureScreen(page, 'auction-detail/stale');

  await page.unrouteAll();
  await page.context().setOffline(true);
  await expect(page.getByText('You are offline.')).toBeVisible();
  await captureScreen(page, 'auction-detail/offline');
});

test('loading', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  await page.route(AUCTION_DETAIL_URL, () => {});
  await getAuctionCard(page).first().click();
  await captureScreen(page, 'auction-detail/loading');
});
