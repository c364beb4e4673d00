import { getBidSheet, openAuction, submitBid } from './support/bidding';
import { openDataDeletion, requestDeletion } from './support/deletion';
import { SECONDS_PER_HOUR, SECONDS_PER_WEEK } from './support/durations';
import { expect, test } from './support/fixtures';
import {
  clickCardButton,
  openRequests,
  selectQueue,
  submitDialog,
} from './support/operatorQueues';
import {
  finishCheckout,
  getAvailableBalance,
  openWallet,
  reviewWithdrawal,
} from './support/wallet';

const BUSINESS_NAME = 'Deccan Bike Bazaar';
const WITHDRAWAL_UTR = '700900012345';

test('a partner tops up, wins, collects, withdraws and is erased', async ({
  operator,
  createPartner,
  createAuction,
  openApp,
  advanceClock,
}) => {
  test.slow();
  await createAuction({ basePrice: 50_000, durationSeconds: SECONDS_PER_HOUR });
  const page = await openApp(
    await createPartner({ balance: 1_000, businessName: BUSINESS_NAME }),
  );

  await test.step('an insufficient balance leads to Add Funds with the shortfall', async () => {
    await openAuction(page);
    await submitBid(page, 50_000);
    await getBidSheet(page).getByRole('button', { name: 'Add Funds' }).click();

    await expect(
      page.getByRole('button', { name: 'Pay ₹4,000' }),
    ).toBeVisible();
  });

  await test.step('a top-up leads back to the auction, and the bid is accepted', async () => {
    await page.getByRole('radio', { name: '₹10,000' }).click();
    await page.getByRole('button', { name: 'Pay ₹10,000' }).click();
    await finishCheckout(page, 'Confirm payment');
    await page.getByRole('button', { name: 'Back to the auction' }).click();
    await submitBid(page, 50_000);

    await expect(page.getByText('Bid accepted')).toBeVisible();
  });

  await test.step('the close creates a sale', async () => {
    await page.getByRole('button', { name: 'Done' }).click();
    await advanceClock(SECONDS_PER_HOUR);
    await page.getByRole('button', { name: 'View purchase' }).click();

    await expect(
      page.getByText('Pay the balance', { exact: true }),
    ).toBeVisible();
  });

  const operatorPage = await openApp(operator);

  await test.step('the operator records the payment and the handover', async () => {
    await openRequests(operatorPage, 'Sales');
    await clickCardButton(operatorPage, BUSINESS_NAME, 'Mark paid');
    await submitDialog(operatorPage, 'Record payment');
    await clickCardButton(operatorPage, BUSINESS_NAME, 'Mark collected');
    await submitDialog(operatorPage, 'Record handover');

    await expect(page.getByText('Vehicle collected')).toBeVisible();
  });

  await test.step('deletion is accepted once the balance is withdrawn', async () => {
    await page.reload();
    await openDataDeletion(page);
    await requestDeletion(page);
    await page.getByRole('button', { name: 'Withdraw funds' }).click();
    await reviewWithdrawal(page, 6_000);
    await page.getByRole('button', { name: 'Confirm withdrawal' }).click();
    await requestDeletion(page);

    await expect(page.getByText('Your data will be erased on')).toBeVisible();
  });

  await test.step('the operator completes the withdrawal', async () => {
    await selectQueue(operatorPage, 'Withdrawals');
    await clickCardButton(operatorPage, BUSINESS_NAME, 'Complete');
    await submitDialog(operatorPage, 'Mark as sent', { UTR: WITHDRAWAL_UTR });
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await openWallet(page);

    await expect(
      page.getByText(`UTR ${WITHDRAWAL_UTR}`, { exact: true }),
    ).toBeVisible();
    await expect(getAvailableBalance(page)).toHaveText(/₹0$/);
  });

  await test.step('erasure signs the partner out', async () => {
    await advanceClock(SECONDS_PER_WEEK);

    await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  });
});
