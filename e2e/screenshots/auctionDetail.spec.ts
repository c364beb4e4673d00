import type { Page } from '@playwright/test';

import {
  getAuctionCard,
  getFirstAuctionCard,
  openMyBids,
} from '../support/auctionLists';
import {
  AUCTION_DETAIL_PATH,
  overrideAuctionDetail,
} from '../support/auctionOverrides';
import { placeBid } from '../support/auctions';
import { openAuction, openSearchResult } from '../support/bidding';
import { captureScreen } from '../support/captureScreen';
import { expect, test as baseTest } from '../support/fixtures';
import {
  disconnectNetwork,
  failRequests,
  restartWithSocket,
  stallRequests,
} from '../support/network';
import { SEEDED_MODELS } from '../support/seededModels';

const test = baseTest.extend({
  page: async ({ seededPartner, openApp }, provide) =>
    provide(await openApp(seededPartner)),
});

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name }).evaluate(heading => {
    heading.style.scrollMarginTop = '136px';
    heading.scrollIntoView();
  });
}

test('live auction', async ({ page }) => {
  await openSearchResult(page, SEEDED_MODELS.outbid);
  await captureScreen(page, 'auction-detail/outbid');
  await scrollToHeading(page, 'Sold prices');
  await captureScreen(page, 'auction-detail/sold-prices');

  await page.getByRole('button', { name: /^All \d+ bids/ }).click();
  await expect(page.getByText('Highest', { exact: true })).toBeVisible();
  await captureScreen(page, 'auction-detail/bid-history');
});

test('inspection', async ({ page }) => {
  await openSearchResult(page, SEEDED_MODELS.withDefects);
  await scrollToHeading(page, 'Condition');
  await captureScreen(page, 'auction-detail/condition');

  await page.getByRole('button', { name: 'Full report' }).click();
  await expect(
    page.getByText('Registration certificate', { exact: true }),
  ).toBeVisible();
  await captureScreen(page, 'auction-detail/inspection-report');

  await page.getByRole('button', { name: 'See photo' }).first().click();
  await captureScreen(page, 'auction-detail/viewer-photo');
});

test('video', async ({ page }) => {
  await openSearchResult(page, SEEDED_MODELS.outbid);
  await page.getByRole('button', { name: 'Open photo 1 of' }).click();
  await page.getByRole('tab', { name: 'Video' }).click();
  await captureScreen(page, 'auction-detail/viewer-video');

  await page.route(/\.mp4/, route => route.abort());
  await page.getByRole('button', { name: 'Play video' }).click();
  await expect(page.getByText('This video did not play')).toBeVisible();
  await captureScreen(page, 'auction-detail/viewer-video-failed');
});

test('leading with a proxy bid', async ({ page }) => {
  await openMyBids(page, 'Leading');
  await openAuction(page, SEEDED_MODELS.leadingByProxyBid);
  await captureScreen(page, 'auction-detail/leading');
});

test('upcoming auction', async ({ page }) => {
  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await openAuction(page, SEEDED_MODELS.upcoming);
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
    await openSearchResult(page, SEEDED_MODELS.outbid);
    await captureScreen(page, `auction-detail/${name}`);
  });
}

test('cancellation and its toast', async ({
  createAuction,
  createPartner,
  openApp,
  operator,
}) => {
  const auction = await createAuction({ vehicle: { model: 'Scram 411' } });
  const partner = await createPartner();
  await placeBid(partner, auction, 52_000);
  const page = await openApp(partner);
  await restartWithSocket(page);
  await openSearchResult(page, 'Scram 411');

  await operator.api.post(`/auctions/${auction.id}/cancel`, {
    reason: 'The seller withdrew the vehicle.',
  });
  const dismissButton = page.getByRole('button', { name: 'Dismiss' });
  await expect(dismissButton).toBeVisible();
  await captureScreen(page, 'auction-detail/toast');

  await expect(dismissButton).toBeHidden();
  await captureScreen(page, 'auction-detail/cancelled');
});

test('long names, large amounts and a failed photo', async ({ page }) => {
  await overrideAuctionDetail(page, ({ vehicle }) => ({
    basePrice: 9_000_000,
    marketValue: 9_999_999,
    highestBid: 9_999_499,
    minimumBid: 9_999_999,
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
  await openSearchResult(page, SEEDED_MODELS.outbid);
  await captureScreen(page, 'auction-detail/long-content');
  await page
    .getByRole('heading', { name: 'Documents' })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'auction-detail/not-checked');
});

test('operator view', async ({ openApp, operator }) => {
  const page = await openApp(operator);
  await page.getByRole('tab', { name: 'Auctions' }).click();
  await openSearchResult(page, SEEDED_MODELS.outbid);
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
  await disconnectNetwork(page);
  await captureScreen(page, 'auction-detail/offline');
});

test('loading', async ({ page }) => {
  await stallRequests(page, AUCTION_DETAIL_PATH);
  await getFirstAuctionCard(page).click();
  await captureScreen(page, 'auction-detail/loading');
});
