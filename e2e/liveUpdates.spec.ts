import { LIST_POLLING_INTERVAL_MS } from '../src/config/network';
import { getAuctionCard } from './support/auctionLists';
import { placeBid } from './support/auctions';
import { openAuction, submitBid } from './support/bidding';
import { SECONDS_PER_HOUR } from './support/durations';
import { expect, test } from './support/fixtures';
import {
  restartWithoutSocket,
  restartWithSocket,
  stallRequests,
} from './support/network';

test("a bid appears in another partner's list while polling is blocked", async ({
  createPartner,
  createAuction,
  openApp,
}) => {
  await createAuction();
  const bidderPage = await openApp(await createPartner());
  await openAuction(bidderPage);
  const observerPage = await openApp(await createPartner());
  await restartWithSocket(observerPage);
  await expect(getAuctionCard(observerPage)).toContainText('No bids');
  await stallRequests(observerPage, '/auctions');

  await submitBid(bidderPage, 53_000);

  await expect(getAuctionCard(observerPage)).toContainText('₹53,000');
  await expect(getAuctionCard(observerPage)).toContainText('1 bid');
});

test('polling keeps the list current while the socket is blocked', async ({
  createPartner,
  createAuction,
  advanceClock,
  openApp,
}) => {
  const auction = await createAuction({ durationSeconds: SECONDS_PER_HOUR });
  const page = await openApp(await createPartner());
  await page.clock.install();
  await restartWithoutSocket(page);
  await expect(getAuctionCard(page)).toContainText('No bids');

  await placeBid(await createPartner(), auction, 53_000);
  await page.clock.fastForward(LIST_POLLING_INTERVAL_MS);
  await expect(getAuctionCard(page)).toContainText('₹53,000');

  await advanceClock(SECONDS_PER_HOUR);
  await page.clock.fastForward(LIST_POLLING_INTERVAL_MS);
  await expect(page.getByText('No auctions right now')).toBeVisible();
});

test('the outbid toast on another screen opens the auction', async ({
  createPartner,
  createAuction,
  openApp,
}) => {
  const auction = await createAuction();
  const partner = await createPartner();
  await placeBid(partner, auction, 50_000);
  const page = await openApp(partner);
  await restartWithSocket(page);
  await page.getByRole('tab', { name: 'Profile' }).click();

  await placeBid(await createPartner(), auction, 51_000);
  await page.getByText('You are outbid on the Royal Enfield').click();

  await expect(page.getByRole('button', { name: 'Bid ₹51,500' })).toBeVisible();
});
