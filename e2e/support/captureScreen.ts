import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type CDPSession, expect, type Page } from '@playwright/test';

import { findSeriousViolations } from './accessibility';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');

/** Stops spinners and hides the blinking caret. */
const STATIC_RENDERING_CSS = `
  [role='progressbar'] * { animation: none !important; }
  * { caret-color: transparent !important; }
`;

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

/** Takes screenshots until two consecutive ones are identical, and returns that PNG. */
async function takeStableScreenshot(
  page: Page,
  devTools: CDPSession,
): Promise<Buffer> {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      Array.from(document.images).every(image => image.complete),
  );
  let previousData = '';
  await expect
    .poll(
      async () => {
        // page.screenshot has no option for the faster PNG encoder.
        const { data } = await devTools.send('Page.captureScreenshot', {
          optimizeForSpeed: true,
        });
        const isStable = data === previousData;
        previousData = data;
        return isStable;
      },
      { intervals: [50], message: 'Rendering must stabilize' },
    )
    .toBe(true);
  return Buffer.from(previousData, 'base64');
}

/**
 * Saves the current screen as build/screenshots/<name>-<colorScheme>-<width>.png in each variant,
 * and fails the test if axe finds a serious violation in either colour scheme.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const basePath = path.join(OUTPUT_DIRECTORY, name);
  await mkdir(path.dirname(basePath), { recursive: true });
  await page.addStyleTag({ content: STATIC_RENDERING_CSS });
  const devTools = await page.context().newCDPSession(page);
  for (const { colorScheme, viewport, insets } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    await writeFile(
      `${basePath}-${colorScheme}-${viewport.width}.png`,
      await takeStableScreenshot(page, devTools),
    );
    if (viewport === LARGE_PHONE.viewport) {
      expect
        .soft(await findSeriousViolations(page), `axe: ${name}, ${colorScheme}`)
        .toEqual([]);
    }
  }
}
