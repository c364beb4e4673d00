import { getBidSheet, openAuction, submitBid } from '../support/bidding';
import { expect, test } from '../support/fixtures';

test('acceptance check 5: an insufficient balance links to Add Funds', async ({
  createAuction,
  createPartner,
  openApp,
}) => {
  await createAuction({ basePrice: 50_000 });
  const page = await openApp(await createPartner({ balance: 1_000 }));
  await openAuction(page);

  await submitBid(page, 50_000);

  const sheet = getBidSheet(page);
  await expect(sheet.getByText('Insufficient balance')).toBeVisible();
  await sheet.getByRole('button', { name: 'Add Funds' }).click();
  await expect(page.getByRole('heading', { name: 'Add Funds' })).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('₹4,000');
});
