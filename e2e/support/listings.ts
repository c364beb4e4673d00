import path from 'node:path';

import type { Page } from '@playwright/test';

export const VIDEO_PATH = getArtworkPath('classic-black.mp4');

export function getArtworkPath(fileName: string): string {
  return path.join(__dirname, '../../server/dev/artwork', fileName);
}

export async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function chooseOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function fillField(
  page: Page,
  name: string,
  text: string,
): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function openMyListings(
  page: Page,
  status: string,
): Promise<void> {
  await page.getByRole('tab', { name: 'My listings' }).click();
  await chooseOption(page, status);
}

/** Opens New listing and enters a Royal Enfield of the given model. Ends on the media step. */
export async function completeVehicleStep(
  page: Page,
  model: string,
): Promise<void> {
  await clickButton(page, 'New listing');
  await chooseOption(page, 'Royal Enfield');
  await fillField(page, 'Model', model);
  await fillField(page, 'Year', '2021');
  await fillField(page, 'Kilometres', '18400');
  await fillField(page, 'City', 'Pune');
  await fillField(page, 'State', 'Maharashtra');
  await clickButton(page, 'Next: photos');
}

export async function addFromLibrary(
  page: Page,
  kind: 'photo' | 'video',
  ...filePaths: string[]
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(
    page,
    `Add ${kind === 'photo' ? 'photos' : 'a video'} from the library`,
  );
  await (await fileChooser).setFiles(filePaths);
}

export async function enterPrices(page: Page): Promise<void> {
  await fillField(page, 'Base price', '95000');
  await fillField(page, 'Market value', '120000');
}

/** Goes from the media step to the last one. */
export async function skipInspectionStep(page: Page): Promise<void> {
  await clickButton(page, 'Next: condition');
  await clickButton(page, 'Next: prices');
}
