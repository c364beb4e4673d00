import { getAuctionCard, openMyBids } from '../support/auctionLists';
import { placeBid } from '../support/auctions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { disconnectNetwork, stallRequests } from '../support/network';

for (const section of ['Leading', 'Outbid', 'Won', 'Lost'] as const) {
  test(`My Bids: ${section}`, async ({ seededPartner, openApp }) => {
    const page = await openApp(seededPartner);
    await openMyBids(page, section);
    await expect(page.getByText('My top bid').first()).toBeVisible();

    await captureScreen(page, `my-bids/${section.toLowerCase()}`);
  });
}

test('My Bids while offline', async ({ seededPartner, openApp }) => {
  const page = await openApp(seededPartner);
  await openMyBids(page, 'Outbid');
  await expect(page.getByText('My top bid').first()).toBeVisible();
  await disconnectNetwork(page);
  await captureScreen(page, 'my-bids/offline');
});

test('My Bids while loading', async ({ seededPartner, openApp }) => {
  const page = await openApp(seededPartner);
  await stallRequests(page, '/bids/mine');
  await page.reload();
  await openMyBids(page, 'Outbid');
  await expect(page.getByRole('progressbar')).toBeVisible();

  await captureScreen(page, 'my-bids/loading');
});

test('My Bids before the first bid', async ({ createPartner, openApp }) => {
  const page = await openApp(await createPartner());
  await page.getByRole('tab', { name: 'My Bids' }).click();
  await expect(page.getByText("You haven't bid yet")).toBeVisible();

  await captureScreen(page, 'my-bids/empty');
});

test('Long names, seven-digit amounts and a cancellation', async ({
  operator,
  createPartner,
  createAuction,
  openApp,
}) => {
  const auction = await createAuction({
    vehicle: {
      make: 'Harley-Davidson',
      model: 'CVO Road Glide Limited Anniversary Edition',
      kilometres: 999_999,
      city: 'Thiruvananthapuram',
    },
    basePrice: 4_888_888,
    marketValue: 9_999_999,
  });
  const partner = await createPartner({
    balance: 500_000,
    businessName:
      'Shree Siddhivinayak Pre-Owned Two Wheelers and Commercial Vehicle Traders LLP',
  });
  await placeBid(partner, auction, 4_888_888);
  await placeBid(await createPartner({ balance: 500_000 }), auction, 4_999_999);
  const page = await openApp(partner);
  await page.getByRole('searchbox').fill(`Lot ${auction.lotNumber}`);
  await expect(getAuctionCard(page, 'Harley-Davidson')).toBeInViewport();
  await captureScreen(page, 'auctions/long-text');

  await openMyBids(page, 'Outbid');
  await expect(page.getByRole('button', { name: 'Bid again' })).toBeVisible();
  await captureScreen(page, 'my-bids/long-text');

  await operator.api.post(`/auctions/${auction.id}/cancel`, {
    reason: 'The seller withdrew the vehicle.',
  });
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await expect(page.getByText('Nobody is ahead of you')).toBeVisible();
  await captureScreen(page, 'my-bids/empty-section');

  await openMyBids(page, 'Lost');
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  await captureScreen(page, 'my-bids/cancelled');
});
