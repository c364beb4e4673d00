import type {
  AuctionDetail,
  WalletSummary,
} from '../../src/services/generatedApi';
import { placeBid } from '../support/auctions';
import { clickButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openMyListings } from '../support/listings';

test('acceptance check 11: cancelling a live auction voids all bids and releases all holds', async ({
  operator,
  createAuction,
  createPartner,
  openApp,
}) => {
  const auction = await createAuction();
  const outbidPartner = await createPartner();
  const leadingPartner = await createPartner();
  await placeBid(outbidPartner, auction, 50_000);
  await placeBid(leadingPartner, auction, 51_000);
  const page = await openApp(operator);

  await openMyListings(page, 'Live');
  await clickButton(page, 'Cancel Royal Enfield Classic 350');
  await expect(
    page.getByText('All 2 bids on the Classic 350 become void'),
  ).toBeVisible();
  await clickButton(page, 'Cancel auction');

  await expect(page.getByText('No live auctions')).toBeVisible();
  for (const { api } of [outbidPartner, leadingPartner]) {
    expect(
      await api.get<AuctionDetail>(`/auctions/${auction.id}`),
    ).toMatchObject({ status: 'cancelled', myBidStatus: 'void' });
    expect(await api.get<WalletSummary>('/wallet')).toMatchObject({
      held: 0,
      available: 50_000,
    });
  }
});
