import type { Page } from '@playwright/test';

import type { AuctionDetail } from '../../src/services/generatedApi';

export const AUCTION_DETAIL_PATH = /\/auctions\/[\da-f-]+$/;

/**
 * Answers every poll with one changed copy of the first auction that the page requests.
 * Screenshot tests share a clock, so they cannot advance it to reach a state.
 */
export async function overrideAuctionDetail(
  page: Page,
  getOverrides: (auction: AuctionDetail) => Partial<AuctionDetail>,
): Promise<void> {
  let auction: AuctionDetail;
  await page.route(AUCTION_DETAIL_PATH, async route => {
    auction ??= await (await route.fetch()).json();
    await route.fulfill({ json: { ...auction, ...getOverrides(auction) } });
  });
}
