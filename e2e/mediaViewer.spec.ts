import type { Locator, Page } from '@playwright/test';

import { openAuction } from './support/bidding';
import { expect, test as baseTest } from './support/fixtures';
import { createInspectedAuction } from './support/inspectedAuction';

const test = baseTest.extend({
  page: async ({ createPartner, openApp, operator }, provide) => {
    await createInspectedAuction(operator);
    const page = await openApp(await createPartner());
    await page.getByRole('tab', { name: 'Upcoming' }).click();
    await openAuction(page);
    await provide(page);
  },
});

async function openFirstPhoto(page: Page): Promise<Locator> {
  await page.getByRole('button', { name: 'Open photo 1 of 3' }).click();
  return page.getByRole('img', { name: 'Photo 1 of 3' });
}

function getWidth(locator: Locator): Promise<number> {
  return locator.evaluate(element => element.getBoundingClientRect().width);
}

/** Moves two touch points apart. Playwright's touchscreen has only one. */
async function pinchOut(page: Page): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  for (const [index, distance] of [20, 40, 60, 90, 120, 150].entries()) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: 195 - distance, y: 400 },
        { x: 195 + distance, y: 400 },
      ],
    });
  }
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('See photo opens the viewer at the photo of the defect', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'See photo: Body' }).click();

  await expect(page.getByRole('img', { name: 'Photo 2 of 3' })).toBeInViewport({
    ratio: 0.9,
  });
  await expect(page.getByText('Body: Dent on tank')).toBeVisible();
});

test('a pinch enlarges the photo', async ({ page }) => {
  const photo = await openFirstPhoto(page);
  const initialWidth = await getWidth(photo);

  await pinchOut(page);

  await expect.poll(() => getWidth(photo)).toBeGreaterThan(initialWidth * 1.5);
});

test('a double tap enlarges the photo', async ({ page }) => {
  const photo = await openFirstPhoto(page);
  const initialWidth = await getWidth(photo);

  await page.mouse.dblclick(195, 400);

  await expect.poll(() => getWidth(photo)).toBeGreaterThan(initialWidth * 2);
});

test('a video loads only after a tap on its poster', async ({ page }) => {
  await openFirstPhoto(page);
  await page.getByRole('tab', { name: 'Video 3 of 3' }).click();
  await expect(page.locator('video')).toHaveCount(0);
  const videoResponse = page.waitForResponse(/\.mp4/);

  await page.getByRole('button', { name: 'Play video' }).click();

  expect((await videoResponse).status()).toBe(206);
});
