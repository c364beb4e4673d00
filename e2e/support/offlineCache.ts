import type { Page } from '@playwright/test';

/** Waits for the throttled write that stores a response of endpointName. */
export async function waitForCachedResponse(
  page: Page,
  endpointName: string,
): Promise<void> {
  await page.waitForFunction(
    name => JSON.stringify(sessionStorage).includes(`${name}(`),
    endpointName,
  );
}
