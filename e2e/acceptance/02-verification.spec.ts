import { registerPartner } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { clickCardButton } from '../support/operatorQueues';

test('acceptance check 2: a verified partner lands on Auctions after a refresh', async ({
  api,
  operator,
  openApp,
}) => {
  const partner = await registerPartner(api, { businessName: 'Konkan Bikes' });
  const operatorPage = await openApp(operator);
  const partnerPage = await openApp(partner);
  await expect(partnerPage.getByText('Pending', { exact: true })).toBeVisible();

  await clickCardButton(operatorPage, 'Konkan Bikes', 'Verify');
  await expect(operatorPage.getByText('Partner verified')).toBeVisible();
  await partnerPage.getByRole('button', { name: 'Refresh status' }).click();

  await expect(
    partnerPage.getByRole('tab', { name: 'Auctions', selected: true }),
  ).toBeVisible();
});
