import type {
  PartnerProfile,
  PostponedDeletion,
} from '../../src/services/generatedApi';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  clickCardButton,
  openRequests,
  submitDialog,
} from '../support/operatorQueues';

const DIALOGS = [
  { name: 'decline-transfer', queueName: 'Transfers', buttonName: 'Decline' },
  {
    name: 'complete-withdrawal',
    queueName: 'Withdrawals',
    buttonName: 'Complete',
  },
  {
    name: 'decline-withdrawal',
    queueName: 'Withdrawals',
    buttonName: 'Decline',
  },
  { name: 'sale-paid', queueName: 'Sales', buttonName: 'Mark paid' },
  { name: 'sale-collected', queueName: 'Sales', buttonName: 'Mark collected' },
  { name: 'sale-forfeit', queueName: 'Sales', buttonName: 'Forfeit' },
  { name: 'sale-refund', queueName: 'Sales', buttonName: 'Refund' },
] as const;

for (const queueName of ['Transfers', 'Withdrawals', 'Sales'] as const) {
  test(`Requests: ${queueName}`, async ({ operator, openApp }) => {
    const page = await openApp(operator);
    await openRequests(page, queueName);
    await expect(
      page.getByRole('button', { name: /^Call/ }).first(),
    ).toBeVisible();

    await captureScreen(page, `requests/${queueName.toLowerCase()}`);
  });
}

for (const { name, queueName, buttonName } of DIALOGS) {
  test(`Request dialog: ${name}`, async ({ operator, openApp }) => {
    const page = await openApp(operator);
    await openRequests(page, queueName);
    await page.getByRole('button', { name: buttonName }).first().click();
    await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible();

    await captureScreen(page, `requests/dialog-${name}`);
  });
}

test('Transfer confirmation with a wrong amount', async ({
  operator,
  openApp,
}) => {
  const page = await openApp(operator);
  await openRequests(page, 'Transfers');
  await clickCardButton(page, 'Kaveri Bikes', 'Confirm');
  await submitDialog(page, 'Credit wallet', {
    UTR: '402918736455',
    'Amount received': '2,500',
  });
  await expect(page.getByText('This top-up is for ₹25,000')).toBeVisible();

  await captureScreen(page, 'requests/dialog-confirm-transfer');
});

test('Requests with an empty queue', async ({ operator, openApp }) => {
  const page = await openApp(operator);
  await openRequests(page, 'Deletions');
  await expect(page.getByText('No postponed deletions')).toBeVisible();

  await captureScreen(page, 'requests/empty');
});

// A real postponed deletion would need the shared clock to advance by a week.
test('Requests: Deletions', async ({
  apiUrl,
  createPartner,
  operator,
  openApp,
}) => {
  const account = await createPartner();
  const partner = await account.api.get<PartnerProfile>('/me');
  const deletion: PostponedDeletion = {
    id: 'deletion-1',
    partnerId: partner.id,
    partner,
    status: 'open',
    requestedAt: '2026-12-01T10:00:00Z',
    removalAt: '2026-12-08T10:00:00Z',
    deadlineAt: '2026-12-31T10:00:00Z',
    blockers: ['balance', 'unfinished_sale'],
    paymentReference: 'MB7K2QX9TD',
  };
  const page = await openApp(operator);
  await page.route(`${apiUrl}/deletion-requests*`, async route => {
    const emptyPage = (await (await route.fetch()).json()) as object;
    await route.fulfill({ json: { ...emptyPage, items: [deletion] } });
  });
  await openRequests(page, 'Deletions');
  await expect(page.getByText('The wallet holds money')).toBeVisible();

  await captureScreen(page, 'requests/deletions');
});
