import { expect, test } from './support/fixtures';
import { dropNextResponse } from './support/network';
import {
  getAvailableBalance,
  openWithdraw,
  reviewWithdrawal,
} from './support/wallet';

test('a withdrawal whose response was lost is debited once', async ({
  createPartner,
  openApp,
}) => {
  const page = await openApp(await createPartner({ balance: 50_000 }));
  await dropNextResponse(page, '/withdrawals');
  await openWithdraw(page);
  await reviewWithdrawal(page, 20_000);

  await page.getByRole('button', { name: 'Confirm withdrawal' }).click();
  await page.getByRole('button', { name: 'Check again' }).click();

  await expect(page.getByText('Withdrawal of ₹20,000 requested')).toBeVisible();
  await expect(getAvailableBalance(page)).toHaveText(/₹30,000$/);
  await expect(page.getByText('−₹20,000')).toHaveCount(1);
});
