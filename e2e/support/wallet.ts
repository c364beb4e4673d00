import type { FrameLocator, Locator, Page } from '@playwright/test';

import type {
  BankAccount,
  WithdrawalDetail,
} from '../../src/services/generatedApi';
import type { Account } from './accounts';
import { fillFields } from './controls';

export const BANK_ACCOUNT: BankAccount = {
  accountHolder: 'Joshi Motors',
  accountNumber: '50100012345678',
  ifsc: 'HDFC0001234',
};

export const BANK_ACCOUNT_FIELDS = {
  'Account holder': BANK_ACCOUNT.accountHolder,
  'Account number': BANK_ACCOUNT.accountNumber,
  IFSC: BANK_ACCOUNT.ifsc,
};

/** Requests a withdrawal to BANK_ACCOUNT through the API. */
export function requestWithdrawal(
  partner: Account,
  amount: number,
): Promise<WithdrawalDetail> {
  return partner.api.post('/withdrawals', { ...BANK_ACCOUNT, amount });
}

export async function openWallet(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Wallet' }).click();
}

export function getAvailableBalance(page: Page): Locator {
  return page.getByRole('group', { name: /^Available/ });
}

export function getCheckoutPage(page: Page): FrameLocator {
  return page.getByTitle('Payment page').contentFrame();
}

/** Goes from Wallet to the checkout of a new top-up. */
export async function startTopUp(page: Page, amount: number): Promise<void> {
  await page.getByRole('button', { name: 'Add Funds' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill(String(amount));
  await page.getByRole('button', { name: /^Pay ₹/ }).click();
}

export async function finishCheckout(
  page: Page,
  choice: 'Confirm payment' | 'Fail payment' | 'Leave pending',
): Promise<void> {
  await getCheckoutPage(page).getByText(choice).click();
}

/** Fills in Withdraw and opens its confirmation. */
export async function reviewWithdrawal(
  page: Page,
  amount: number,
): Promise<void> {
  await fillFields(page, {
    'Amount to withdraw': String(amount),
    ...BANK_ACCOUNT_FIELDS,
  });
  await page.getByRole('button', { name: 'Review withdrawal' }).click();
}

export async function openWithdraw(page: Page): Promise<void> {
  await openWallet(page);
  await page.getByRole('button', { name: 'Withdraw', exact: true }).click();
}
