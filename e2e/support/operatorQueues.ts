import { expect, type Locator, type Page } from '@playwright/test';

import { fillFields } from './controls';

type PartnerQueueName = 'Pending' | 'Verified' | 'Rejected' | 'Suspended';
type RequestQueueName = 'Transfers' | 'Withdrawals' | 'Sales' | 'Deletions';

export function getQueueCard(page: Page, businessName: string): Locator {
  return page.getByRole('group', { name: businessName });
}

export async function selectQueue(
  page: Page,
  queueName: PartnerQueueName | RequestQueueName,
): Promise<void> {
  await page.getByRole('radio', { name: queueName }).click();
}

export async function openRequests(
  page: Page,
  queueName: RequestQueueName,
): Promise<void> {
  await page.getByRole('tab', { name: 'Requests' }).click();
  await selectQueue(page, queueName);
}

/** A queue keeps the rows of earlier tests and renders only those near the viewport. */
async function scrollToQueueCard(
  page: Page,
  businessName: string,
): Promise<Locator> {
  const card = getQueueCard(page, businessName);
  await expect
    .poll(
      async () => {
        const isRendered = await card.isVisible();
        if (!isRendered) {
          await page.mouse.move(195, 500);
          await page.mouse.wheel(0, 400);
        }
        return isRendered;
      },
      { intervals: [250], message: `The card of ${businessName} must render` },
    )
    .toBe(true);
  return card;
}

export async function clickCardButton(
  page: Page,
  businessName: string,
  buttonName: string,
): Promise<void> {
  const card = await scrollToQueueCard(page, businessName);
  await card.getByRole('button', { name: buttonName, exact: true }).click();
}

/** Fills in the open dialog's fields by label, then clicks its confirm button. */
export async function submitDialog(
  page: Page,
  confirmLabel: string,
  fieldValues: Record<string, string> = {},
): Promise<void> {
  await fillFields(page, fieldValues);
  await page.getByRole('button', { name: confirmLabel }).click();
}
