import type { WalletSummary } from '../../src/services/generatedApi';
import { getAuctionCard, openMyBids } from '../support/auctionLists';
import { openAuction, submitBid } from '../support/bidding';
import { expect, test } from '../support/fixtures';

test('acceptance check 7: a higher bid outbids the leader and releases the hold', async ({
  createAuction,
  createPartner,
  openApp,
}) => {
  await createAuction({ basePrice: 50_000 });
  const firstBidder = await createPartner();
  const firstPage = await openApp(firstBidder);
  await openAuction(firstPage);
  await submitBid(firstPage, 50_000);
  await firstPage.getByRole('button', { name: 'Done' }).click();
  await firstPage.getByRole('button', { name: 'Back' }).click();
  const secondPage = await openApp(await createPartner());
  await openAuction(secondPage);

  await submitBid(secondPage, 51_000);

  await expect(secondPage.getByText('Bid accepted')).toBeVisible();
  await openMyBids(firstPage, 'Outbid');
  await expect(getAuctionCard(firstPage)).toBeVisible();
  await firstPage.getByRole('tab', { name: 'Wallet' }).click();
  await expect(firstPage.getByText('Deposit released')).toBeVisible();
  const wallet = await firstBidder.api.get<WalletSummary>('/wallet');
  expect(wallet.held).toBe(0);
  expect(wallet.transactions[0]).toMatchObject({
    type: 'release',
    amount: 5_000,
  });
});
