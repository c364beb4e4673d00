import type { PartnerProfile } from '../../src/services/generatedApi';
import { placeBid } from '../support/auctions';
import { captureScreen } from '../support/captureScreen';
import { openDataDeletion, requestDeletion } from '../support/deletion';
import { expect, test } from '../support/fixtures';

test('Data deletion', async ({ createPartner, openApp }) => {
  const page = await openApp(await createPartner({ balance: 0 }));
  await openDataDeletion(page);
  await expect(page.getByText('What we erase')).toBeVisible();
  await captureScreen(page, 'deletion/overview');

  await page.getByRole('button', { name: 'Request deletion' }).click();
  await expect(page.getByText('Delete your data?')).toBeVisible();
  await captureScreen(page, 'deletion/confirm');

  await page.getByRole('button', { name: 'Delete my data' }).click();
  await expect(page.getByText('Your data will be erased on')).toBeVisible();
  await captureScreen(page, 'deletion/scheduled');
});

test('Data deletion with a balance', async ({ createPartner, openApp }) => {
  const page = await openApp(await createPartner());
  await openDataDeletion(page);
  await requestDeletion(page);
  await expect(page.getByText('Withdraw funds')).toBeVisible();

  await captureScreen(page, 'deletion/wallet-not-empty');
});

test('Data deletion with a leading bid', async ({
  createPartner,
  createAuction,
  openApp,
}) => {
  const partner = await createPartner();
  await placeBid(partner, await createAuction(), 50_000);
  const page = await openApp(partner);
  await openDataDeletion(page);
  await requestDeletion(page);
  await expect(page.getByText('View my bids')).toBeVisible();

  await captureScreen(page, 'deletion/leading-auction');
});

test('Postponed deletion', async ({ apiUrl, createPartner, openApp }) => {
  const partner = await createPartner();
  const profile = await partner.api.get<PartnerProfile>('/me');
  const page = await openApp(partner);
  await page.route(`${apiUrl}/me`, route =>
    route.fulfill({ json: { ...profile, removalAt: profile.createdAt } }),
  );
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByText('Review or cancel').click();
  await expect(
    page.getByText('Your data was due to be erased on', { exact: true }),
  ).toBeVisible();

  await captureScreen(page, 'deletion/postponed');
});
