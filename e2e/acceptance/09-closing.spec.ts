import { getAuctionCard, openMyBids } from '../support/auctionLists';
import { placeBid } from '../support/auctions';
import { SECONDS_PER_HOUR } from '../support/durations';
import { expect, test } from '../support/fixtures';

test('acceptance check 9: at the close the leader wins, the others lose and the hold is settled', async ({
  createPartner,
  createAuction,
  advanceClock,
  openApp,
}) => {
  const auction = await createAuction({ durationSeconds: SECONDS_PER_HOUR });
  const firstBidder = await createPartner();
  const secondBidder = await createPartner();
  const leader = await createPartner({ balance: 50_000 });
  await placeBid(firstBidder, auction, 50_000);
  await placeBid(secondBidder, auction, 51_000);
  await placeBid(leader, auction, 52_000);
  const leaderPage = await openApp(leader);
  await openMyBids(leaderPage, 'Leading');
  await expect(getAuctionCard(leaderPage)).toBeVisible();

  await advanceClock(SECONDS_PER_HOUR);

  await leaderPage.getByRole('radio', { name: 'Won 1' }).click();
  await expect(getAuctionCard(leaderPage)).toContainText('Won');
  await leaderPage.getByRole('tab', { name: 'Wallet' }).click();
  await expect(leaderPage.getByText('Deposit settled')).toBeVisible();
  await expect(leaderPage.getByText('−₹5,200')).toBeVisible();
  expect(await leader.api.get('/wallet')).toMatchObject({
    total: 44_800,
    held: 0,
  });
  for (const bidder of [firstBidder, secondBidder]) {
    const page = await openApp(bidder);
    await openMyBids(page, 'Lost');
    await expect(getAuctionCard(page)).toContainText('Lost');
  }
});
