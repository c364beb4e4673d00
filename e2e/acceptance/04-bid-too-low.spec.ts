import type { AuctionDetail } from '../../src/services/generatedApi';
import {
  getBidSheet,
  openAuction,
  openBidSheet,
  reviewBid,
} from '../support/bidding';
import { expect, test } from '../support/fixtures';

test('acceptance check 4: a bid below the base price is rejected', async ({
  createAuction,
  createPartner,
  openApp,
}) => {
  const { id } = await createAuction({ basePrice: 50_000 });
  const partner = await createPartner();
  const page = await openApp(partner);
  await openAuction(page);
  await openBidSheet(page);

  await reviewBid(page, 49_000);

  await expect(
    getBidSheet(page).getByText('Minimum bid ₹50,000'),
  ).toBeVisible();
  const auction = await partner.api.get<AuctionDetail>(`/auctions/${id}`);
  expect(auction.bidCount).toBe(0);
});
