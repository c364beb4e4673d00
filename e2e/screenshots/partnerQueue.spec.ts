import { registerPartner } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import {
  clickCardButton,
  getQueueCard,
  selectQueue,
  submitDialog,
} from '../support/operatorQueues';
import { LONG_DETAILS } from '../support/registration';

const SEEDED_BUSINESSES = {
  Pending: 'Jadhav Auto Point',
  Verified: 'Kulkarni Two Wheelers',
  Suspended: 'Patil Motors',
};

const DIALOGS = [
  { name: 'reject', queueName: 'Pending', buttonName: 'Reject' },
  { name: 'correct-email', queueName: 'Pending', buttonName: 'Change e-mail' },
  { name: 'suspend', queueName: 'Verified', buttonName: 'Suspend' },
  { name: 'withdrawal', queueName: 'Suspended', buttonName: 'File withdrawal' },
  { name: 'deletion', queueName: 'Suspended', buttonName: 'File deletion' },
] as const;

for (const queueName of [
  'Pending',
  'Verified',
  'Rejected',
  'Suspended',
] as const) {
  test(`Partner queue: ${queueName}`, async ({ operator, openApp }) => {
    const page = await openApp(operator);
    await selectQueue(page, queueName);
    await expect(page.getByText('Change e-mail').first()).toBeVisible();

    await captureScreen(page, `partners/${queueName.toLowerCase()}`);
  });
}

for (const { name, queueName, buttonName } of DIALOGS) {
  test(`Partner dialog: ${buttonName}`, async ({ operator, openApp }) => {
    const page = await openApp(operator);
    await selectQueue(page, queueName);
    await clickCardButton(page, SEEDED_BUSINESSES[queueName], buttonName);
    await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible();

    await captureScreen(page, `partners/dialog-${name}`);
  });
}

test('Partner search with long names, and a conflict', async ({
  api,
  operator,
  openApp,
}) => {
  const partner = await registerPartner(api, LONG_DETAILS);
  const page = await openApp(operator);
  await page.getByLabel('Search partners').fill(partner.email);
  await expect(getQueueCard(page, partner.businessName)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Verify' })).toHaveCount(1);
  await captureScreen(page, 'partners/long-names');

  await clickCardButton(page, partner.businessName, 'Reject');
  await operator.api.post(`/partners/${partner.id}/verify`);
  await submitDialog(page, 'Reject partner', {
    Reason: 'The licence has expired',
  });
  await expect(page.getByText('is now verified')).toBeVisible();
  await captureScreen(page, 'partners/conflict');
});

test('Partner search without a match', async ({ operator, openApp }) => {
  const page = await openApp(operator);
  await page.getByLabel('Search partners').fill('Shimla');
  await expect(page.getByText('No partner matches')).toBeVisible();

  await captureScreen(page, 'partners/no-matches');
});

test('Partner queue while loading, failing, stale and offline', async ({
  operator,
  openApp,
}) => {
  const page = await openApp(operator);
  await expect(getQueueCard(page, SEEDED_BUSINESSES.Pending)).toBeVisible();
  await failRequests(page, '/partners');
  await selectQueue(page, 'Verified');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'partners/error');

  await selectQueue(page, 'Pending');
  await expect(page.getByText('Could not refresh')).toBeVisible();
  await captureScreen(page, 'partners/stale');

  await stallRequests(page, '/partners');
  await selectQueue(page, 'Rejected');
  await expect(
    page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();
  await captureScreen(page, 'partners/loading');

  await page.context().setOffline(true);
  await selectQueue(page, 'Pending');
  await expect(page.getByText('You are offline.')).toBeVisible();
  await captureScreen(page, 'partners/offline');
});
