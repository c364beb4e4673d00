import type { Page } from '@playwright/test';

import type { AuctionDetail } from '../src/services/generatedApi';
import { placeBid, setProxyBid } from './support/auctions';
import {
  confirmBid,
  openAuction,
  openBidSheet,
  reviewBid,
  submitBid,
} from './support/bidding';
import { expect, test } from './support/fixtures';
import {
  dropNextResponse,
  restartWithSocket,
  stallRequests,
} from './support/network';

async function submitProxyBid(
  page: Page,
  maximumAmount: number,
): Promise<void> {
  await openBidSheet(page);
  await page.getByRole('tab', { name: 'Auto-bid' }).click();
  await reviewBid(page, maximumAmount);
  await confirmBid(page);
}

test('a proxy bid keeps the partner ahead of a competing bid', async ({
  createAuction,
  createPartner,
  openApp,
}) => {
  const auction = await createAuction();
  const page = await openApp(await createPartner());
  await openAuction(page);
  await submitProxyBid(page, 55_000);
  await expect(page.getByText('You are leading at ₹50,000.')).toBeVisible();

  await placeBid(await createPartner(), auction, 52_000);

  await expect(page.getByText('You are leading at ₹52,500.')).toBeVisible();
});

test('a proxy bid is shown as leading when a competing bid overtakes its response', async ({
  createAuction,
  createPartner,
  openApp,
}) => {
  const auction = await createAuction();
  const partner = await createPartner();
  const competitor = await createPartner();
  await placeBid(partner, auction, 50_000);
  await placeBid(competitor, auction, 51_000);
  const page = await openApp(partner);
  await restartWithSocket(page);
  await openAuction(page);
  await stallRequests(page, `/auctions/${auction.id}`);
  await page.route(/proxy-bid$/, async route => {
    const response = await route.fetch();
    await placeBid(competitor, auction, 53_000);
    await page.getByText('Highest bid ₹53,500').waitFor();
    await route.fulfill({ response });
  });

  await submitProxyBid(page, 60_000);

  await expect(page.getByText('You are leading at ₹53,500.')).toBeVisible();
});

test('the leader changes the maximum of a proxy bid', async ({
  createAuction,
  createPartner,
  openApp,
}) => {
  const partner = await createPartner();
  await setProxyBid(partner, await createAuction(), 55_000);
  const page = await openApp(partner);
  await openAuction(page);

  await page.getByRole('button', { name: 'Change auto-bid' }).click();
  await reviewBid(page, 60_000);
  await confirmBid(page);
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('Auto-bid up to ₹60,000')).toBeVisible();
});

test('stopping a proxy bid keeps the lead and reduces the hold', async ({
  createAuction,
  createPartner,
  openApp,
}) => {
  const auction = await createAuction();
  const partner = await createPartner();
  await setProxyBid(partner, auction, 60_000);
  const page = await openApp(partner);
  await openAuction(page);

  await page.getByRole('button', { name: 'Stop auto-bid' }).click();
  await page.getByRole('button', { name: 'Yes, stop' }).click();

  await expect(page.getByText('Auto-bid up to ₹60,000')).toBeHidden();
  expect(
    await partner.api.get<AuctionDetail>(`/auctions/${auction.id}`),
  ).toMatchObject({ myBidStatus: 'leading', myHeldDeposit: 5_000 });
});

test('the sheet explains a tie with an earlier proxy bid', async ({
  createAuction,
  createPartner,
  openApp,
}) => {
  await setProxyBid(await createPartner(), await createAuction(), 55_000);
  const page = await openApp(await createPartner());
  await openAuction(page);

  await submitBid(page, 55_000);

  await expect(
    page.getByText('the earlier of two equal bids leads'),
  ).toBeVisible();
});

test('an outbid proxy bid whose response is dropped is reported as placed', async ({
  createAuction,
  createPartner,
  openApp,
}) => {
  await setProxyBid(await createPartner(), await createAuction(), 60_000);
  const page = await openApp(await createPartner());
  await openAuction(page);
  await dropNextResponse(page, /\/proxy-bid$/);

  await submitProxyBid(page, 55_000);

  await expect(page.getByRole('heading', { name: 'Bid placed' })).toBeVisible();
  await expect(page.getByText('now leads at ₹55,500')).toBeVisible();
});
