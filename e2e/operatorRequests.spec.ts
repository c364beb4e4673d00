import type {
  PagePostponedDeletion,
  SaleDetail,
  TopUpDetail,
  WalletSummary,
} from '../src/services/generatedApi';
import { createTopUp } from './support/accounts';
import { placeBid } from './support/auctions';
import { SECONDS_PER_HOUR, SECONDS_PER_WEEK } from './support/durations';
import { expect, test } from './support/fixtures';
import {
  clickCardButton,
  getQueueCard,
  openRequests,
  submitDialog,
} from './support/operatorQueues';
import { BANK_ACCOUNT_FIELDS, requestWithdrawal } from './support/wallet';

/** Mirrors the server's format, because the fake checkout shows no reference. */
function getPaymentReference({ id }: TopUpDetail): string {
  return `MB${id.replaceAll('-', '').slice(0, 12)}`;
}

test('an operator finds a transfer by its reference and credits it', async ({
  createPartner,
  operator,
  openApp,
}) => {
  const partner = await createPartner({
    businessName: 'Bhima Motors',
    balance: 0,
  });
  const topUp = await createTopUp(partner, 25_000);
  const page = await openApp(operator);

  await openRequests(page, 'Transfers');
  await page.getByLabel('Search transfers').fill(getPaymentReference(topUp));
  await clickCardButton(page, 'Bhima Motors', 'Confirm');
  await submitDialog(page, 'Credit wallet', {
    UTR: '700555000111',
    'Amount received': '25,000',
  });

  await expect(page.getByText('Credited', { exact: true })).toBeVisible();
  const wallet = await partner.api.get<WalletSummary>('/wallet');
  expect(wallet.available).toBe(25_000);
});

test('an operator completes a withdrawal with its UTR', async ({
  createPartner,
  operator,
  openApp,
}) => {
  const partner = await createPartner({ businessName: 'Godavari Bikes' });
  await requestWithdrawal(partner, 20_000);
  const page = await openApp(operator);

  await openRequests(page, 'Withdrawals');
  await clickCardButton(page, 'Godavari Bikes', 'Complete');
  await submitDialog(page, 'Mark as sent', { UTR: '7001 2345 6789' });

  await expect(page.getByText('Withdrawal completed')).toBeVisible();
  await expect(getQueueCard(page, 'Godavari Bikes')).toBeHidden();
  const wallet = await partner.api.get<WalletSummary>('/wallet');
  expect(wallet.transactions[0]).toMatchObject({
    type: 'withdrawal',
    status: 'success',
    bankReference: '700123456789',
  });
});

test('an operator advances a sale from payment due to collected', async ({
  createPartner,
  createAuction,
  advanceClock,
  operator,
  openApp,
}) => {
  const partner = await createPartner({ businessName: 'Krishna Riders' });
  const auction = await createAuction();
  await placeBid(partner, auction, 50_000);
  await advanceClock(SECONDS_PER_HOUR);
  const page = await openApp(operator);

  await openRequests(page, 'Sales');
  await clickCardButton(page, 'Krishna Riders', 'Mark paid');
  await submitDialog(page, 'Record payment');
  await clickCardButton(page, 'Krishna Riders', 'Mark collected');
  await submitDialog(page, 'Record handover');

  await expect(page.getByText('Sale marked as collected')).toBeVisible();
  const sale = await partner.api.get<SaleDetail>(`/sales/${auction.id}`);
  expect(sale.status).toBe('collected');
});

test('a refund conflicts with a payment that another operator has just recorded', async ({
  createPartner,
  createAuction,
  advanceClock,
  operator,
  openApp,
}) => {
  const partner = await createPartner({ businessName: 'Tapti Traders' });
  const auction = await createAuction();
  await placeBid(partner, auction, 50_000);
  await advanceClock(SECONDS_PER_HOUR);
  const page = await openApp(operator);
  await openRequests(page, 'Sales');
  await clickCardButton(page, 'Tapti Traders', 'Refund');

  await operator.api.post(`/sales/${auction.id}/status`, { status: 'paid' });
  await submitDialog(page, 'Refund deposit');

  await expect(
    page.getByText('An operator has already changed this'),
  ).toBeVisible();
  const sale = await partner.api.get<SaleDetail>(`/sales/${auction.id}`);
  expect(sale.status).toBe('paid');
});

test('an operator pays out the balance that postpones a deletion', async ({
  api,
  createPartner,
  advanceClock,
  operator,
  openApp,
}) => {
  const businessName = 'Chambal Cycles';
  const partner = await createPartner({ businessName, balance: 0 });
  const topUp = await createTopUp(partner, 5_000);
  await partner.api.post('/deletion-requests');
  await api.post(`/dev/payments/${topUp.id}/confirm`);
  await advanceClock(SECONDS_PER_WEEK);
  const page = await openApp(operator);

  await openRequests(page, 'Deletions');
  await clickCardButton(page, businessName, 'Suspend');
  await submitDialog(page, 'Suspend partner', {
    Reason: 'Closing the account',
  });
  await clickCardButton(page, businessName, 'File withdrawal');
  await submitDialog(page, 'Withdraw balance', BANK_ACCOUNT_FIELDS);
  await clickCardButton(page, businessName, 'Open withdrawals');
  await clickCardButton(page, businessName, 'Complete');
  await submitDialog(page, 'Mark as sent', { UTR: '700987654321' });
  await expect(page.getByText('Withdrawal completed')).toBeVisible();

  const deletions =
    await operator.api.get<PagePostponedDeletion>('/deletion-requests');
  expect(deletions.items.map(item => item.partnerId)).not.toContain(partner.id);
});
