import type { Locator, Page } from '@playwright/test';

import { getAuctionCard } from './auctionLists';

export const BIDS_PATH = /\/auctions\/[^/]+\/bids$/;

/** Opens an auction from the list that is on screen. */
export async function openAuction(
  page: Page,
  vehicleName?: string,
): Promise<void> {
  await getAuctionCard(page, vehicleName).first().click();
  await page.getByRole('heading', { name: 'Condition' }).waitFor();
}

export async function openSearchResult(
  page: Page,
  model: string,
): Promise<void> {
  const searchResponse = page.waitForResponse(/[?&]search=[^&]/);
  await page.getByPlaceholder('Make, model').fill(model);
  await searchResponse;
  await openAuction(page, model);
}

export function getBidSheet(page: Page): Locator {
  return page.getByRole('dialog');
}

export async function openBidSheet(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Bid ₹/ }).click();
}

/** Types amount into the open sheet, in either mode, and clicks Review bid. */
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
