import { openAuction } from '../support/bidding';
import { expect, test } from '../support/fixtures';

test('acceptance check 10: airplane mode disables Bid and shows a banner', async ({
  createAuction,
  createPartner,
  openApp,
}) => {
  await createAuction();
  const page = await openApp(await createPartner());
  await openAuction(page);

  await page.context().setOffline(true);

  await expect(page.getByText('You are offline.')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Bid ₹50,000' }),
  ).toBeDisabled();
  await expect(page.getByText('Reconnect to bid.')).toBeVisible();
});
