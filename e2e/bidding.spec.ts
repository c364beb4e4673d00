import type { AuctionDetail } from '../src/services/generatedApi';
import { placeBid } from './support/auctions';
import {
  BIDS_PATH,
  confirmBid,
  getBidSheet,
  openAuction,
  openBidSheet,
  reviewBid,
  submitBid,
} from './support/bidding';
import { expect, test } from './support/fixtures';
import { dropNextResponse } from './support/network';

test('a bid whose response is dropped is accepted and stored once', async ({
  createAuction,
  createPartner,
  openApp,
}) => {
  const { id } = await createAuction();
  const partner = await createPartner();
  const page = await openApp(partner);
  await openAuction(page);
  await dropNextResponse(page, BIDS_PATH);

  await submitBid(page, 50_000);

  await expect(page.getByText('Bid accepted')).toBeVisible();
  const auction = await partner.api.get<AuctionDetail>(`/auctions/${id}`);
  expect(auction).toMatchObject({ bidCount: 1, myHeldDeposit: 5_000 });
});

test('an open sheet shows a competing bid and keeps the amount to confirm', async ({
  createAuction,
  createPartner,
  openApp,
}) => {
  const auction = await createAuction();
  const page = await openApp(await createPartner());
  await openAuction(page);
  await openBidSheet(page);
  await reviewBid(page, 51_000);

  await placeBid(await createPartner(), auction, 52_000);

  const sheet = getBidSheet(page);
  await expect(sheet.getByText('Highest bid ₹52,000')).toBeVisible();
  await expect(sheet.getByText('The minimum bid is now ₹52,500')).toBeVisible();
  await expect(
    sheet.getByRole('button', { name: 'Confirm ₹51,000' }),
  ).toBeVisible();
});

test('a partner who is outbid before submitting bids again from the result', async ({
  createAuction,
  createPartner,
  openApp,
}) => {
  const auction = await createAuction();
  const page = await openApp(await createPartner());
  await openAuction(page);
  await openBidSheet(page);
  await reviewBid(page, 51_000);
  await placeBid(await createPartner(), auction, 52_000);
  await confirmBid(page);

  await page.getByRole('button', { name: 'Bid again at ₹52,500' }).click();
  await confirmBid(page);

  await expect(page.getByText('You are leading at ₹52,500.')).toBeVisible();
});

test('a double tap on Review bid does not confirm the bid', async ({
  createAuction,
  createPartner,
  openApp,
}) => {
  await createAuction();
  const page = await openApp(await createPartner());
  await openAuction(page);
  await openBidSheet(page);

  await page.getByRole('button', { name: 'Review bid' }).dblclick();

  await expect(
    page.getByRole('button', { name: 'Confirm ₹50,000' }),
  ).toBeEnabled();
});
