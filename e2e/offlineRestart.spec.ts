import { getAuctionCard, openMyBids } from './support/auctionLists';
import { placeBid } from './support/auctions';
import { expect, test } from './support/fixtures';
import { waitForCachedResponse } from './support/offlineCache';

test('cached lists survive an offline restart and are read-only', async ({
  apiUrl,
  createPartner,
  createAuction,
  openApp,
}) => {
  const auction = await createAuction();
  const partner = await createPartner();
  await placeBid(partner, auction, 50_000);
  await placeBid(await createPartner(), auction, 51_000);
  const page = await openApp(partner);
  await expect(getAuctionCard(page)).toBeVisible();
  await openMyBids(page, 'Outbid');
  await waitForCachedResponse(page, 'myBids');

  await page.route(`${apiUrl}/**`, route => route.abort());
  await page.reload();

  await expect(page.getByText('You are offline.')).toBeVisible();
  await expect(getAuctionCard(page)).toContainText('₹51,000');
  await openMyBids(page, 'Outbid');
  await expect(page.getByRole('button', { name: 'Bid again' })).toBeDisabled();
});
