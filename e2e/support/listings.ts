import type { Locator, Page } from '@playwright/test';

import { chooseOption, clickButton, fillField, fillFields } from './controls';

export const MEDIA_UPLOAD_PATH = /^\/vehicles\/[^/]+\/media$/;

export async function openMyListings(
  page: Page,
  status: 'Live' | 'Scheduled' | 'Closed' | 'Cancelled',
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
  await fillFields(page, {
    Model: model,
    Year: '2021',
    Kilometres: '18400',
    City: 'Pune',
    State: 'Maharashtra',
  });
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

/** Locates the first photo once its upload has finished. */
export function getCoverPhoto(page: Page): Locator {
  return page.getByRole('button', { name: 'Photo 1, cover' });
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
