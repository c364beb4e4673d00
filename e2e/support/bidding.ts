import type { Locator, Page } from '@playwright/test';

/** Opens an auction from the list that is on screen. */
export async function openAuction(
  page: Page,
  vehicleName = 'Royal Enfield Classic 350',
): Promise<void> {
  await page.getByRole('button', { name: vehicleName }).first().click();
  await page.getByRole('heading', { name: 'Condition' }).waitFor();
}

export function getBidSheet(page: Page): Locator {
  return page.getByRole('dialog');
}

export async function openBidSheet(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Bid ₹/ }).click();
}

/** Types amount into the open sheet, in either mode, and taps Review bid. */
export async function reviewBid(page: Page, amount: number): Promise<void> {
  await getBidSheet(page).getByRole('textbox').fill(String(amount));
  await page.getByRole('button', { name: 'Review bid' }).click();
}

export async function confirmBid(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Confirm ₹/ }).click();
}

/** Places a single bid from Auction Detail, and leaves the sheet on its result. */
export async function submitBid(page: Page, amount: number): Promise<void> {
  await openBidSheet(page);
  await reviewBid(page, amount);
  await confirmBid(page);
}
