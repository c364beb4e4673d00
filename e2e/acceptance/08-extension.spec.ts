import type {
  AuctionDetail,
  PageBidHistoryItem,
} from '../../src/services/generatedApi';
import { openAuction, submitBid } from '../support/bidding';
import { expect, test } from '../support/fixtures';

test('acceptance check 8: a bid 60 seconds before the end extends it to 120 seconds', async ({
  advanceClock,
  createAuction,
  createPartner,
  openApp,
}) => {
  const partner = await createPartner();
  const { id } = await createAuction();
  const page = await openApp(partner);
  await openAuction(page);
  const { originalEndAt, serverTime } = await partner.api.get<AuctionDetail>(
    `/auctions/${id}`,
  );
  const remainingMs = Date.parse(originalEndAt) - Date.parse(serverTime);
  await advanceClock(remainingMs / 1000 - 60);

  await submitBid(page, 50_000);
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('Extended')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/01:\d\d/);
  const { endAt } = await partner.api.get<AuctionDetail>(`/auctions/${id}`);
  const history = await partner.api.get<PageBidHistoryItem>(
    `/auctions/${id}/bids`,
  );
  const remainingTimesMs = history.items.map(
    ({ placedAt }) => Date.parse(endAt) - Date.parse(placedAt),
  );
  expect(remainingTimesMs).toEqual([120_000]);
});
