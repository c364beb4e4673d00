import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { findSeriousViolations } from './accessibility';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');

const LARGE_PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};

// The last variant has the suite's default size and scheme, so a test continues in it.
const VARIANTS = [
  { colorScheme: 'dark', ...LARGE_PHONE },
  { colorScheme: 'dark', ...SMALL_PHONE },
  { colorScheme: 'light', ...SMALL_PHONE },
  { colorScheme: 'light', ...LARGE_PHONE },
] as const;

/** Saves screenshots to filePath until two consecutive ones are identical. */
async function saveStableScreenshot(
  page: Page,
  filePath: string,
): Promise<void> {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      Array.from(document.images).every(image => image.complete),
  );
  let previousImage: Buffer | undefined;
  await expect
    .poll(
      async () => {
        const image = await page.screenshot({
          path: filePath,
          animations: 'disabled',
        });
        const isStable = previousImage?.equals(image);
        previousImage = image;
        return isStable;
      },
      { intervals: [100], message: `Rendering of ${filePath} must stabilize` },
    )
    .toBe(true);
}

/**
 * Saves the current screen as build/screenshots/<name>-<colorScheme>-<width>.png in each variant,
 * and fails the test if axe finds a serious violation in any of them.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  for (const { colorScheme, viewport, insets } of VARIANTS) {
    const fileName = `${name}-${colorScheme}-${viewport.width}.png`;
    await page.emulateMedia({ colorScheme });
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    await saveStableScreenshot(page, path.join(OUTPUT_DIRECTORY, fileName));
    expect
      .soft(await findSeriousViolations(page), `axe violations in ${fileName}`)
      .toEqual([]);
  }
}
