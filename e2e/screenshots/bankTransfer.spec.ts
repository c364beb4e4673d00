import type { Page } from '@playwright/test';

import type { TopUpDetail } from '../../src/services/generatedApi';
import { createTopUp } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { clickButton, fillField } from '../support/controls';
import { expect, test as baseTest } from '../support/fixtures';

const test = baseTest.extend<{ topUp: TopUpDetail }>({
  topUp: async ({ createPartner }, provide) =>
    provide(await createTopUp(await createPartner({ balance: 0 }), 25_000)),
});

async function submitUtr(
  page: Page,
  topUp: TopUpDetail,
  utr: string,
): Promise<void> {
  await page.goto(topUp.checkoutUrl);
  await fillField(page, 'UTR number', utr);
  await clickButton(page, 'I have paid');
}

test('Payment instructions', async ({ page, topUp }) => {
  await page.goto(topUp.checkoutUrl);
  await expect(page.getByText('Pay with a UPI app')).toBeVisible();

  await captureScreen(page, 'bank-transfer/instructions');
});

test('Invalid UTR', async ({ page, topUp }) => {
  await submitUtr(page, topUp, '4029');
  await expect(page.getByRole('alert')).toBeInViewport();

  await captureScreen(page, 'bank-transfer/invalid-utr');
});

test('Transfer awaiting an operator', async ({ page, topUp }) => {
  await submitUtr(page, topUp, '402918736455');
  await page.goto(topUp.checkoutUrl);
  await expect(page.getByText('We are checking your payment')).toBeVisible();

  await captureScreen(page, 'bank-transfer/awaiting-operator');
});

test('Declined transfer', async ({ operator, page, topUp }) => {
  await submitUtr(page, topUp, '402918736466');
  await operator.api.post(`/bank-transfers/${topUp.id}/decline`, {
    reason: 'This UTR is not on our bank statement.',
  });
  await page.goto(topUp.checkoutUrl);
  await expect(page.getByText('This top-up failed')).toBeVisible();

  await captureScreen(page, 'bank-transfer/declined');
});

test('Invalid link', async ({ page, topUp }) => {
  await page.goto(`${topUp.checkoutUrl}0`);
  await expect(page.getByText('link no longer works')).toBeVisible();

  await captureScreen(page, 'bank-transfer/invalid-link');
});
