import type { Locator, Page } from '@playwright/test';

/** Locates an auction's card or My Bids row. A toast about the auction has no kilometres. */
export function getAuctionCard(
  page: Page,
  vehicleName = 'Royal Enfield Classic 350',
): Locator {
  return page.getByRole('button', { name: new RegExp(`${vehicleName}.* km`) });
}

export function getFirstAuctionCard(page: Page): Locator {
  return page.getByRole('button', { name: / km/ }).first();
}

export async function openMyBids(
  page: Page,
  section: 'Leading' | 'Outbid' | 'Won' | 'Lost',
): Promise<void> {
  await page.getByRole('tab', { name: 'My Bids' }).click();
  await page.getByRole('radio', { name: section }).click();
}
