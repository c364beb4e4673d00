import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { chooseOption, clickButton, fillField } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  addFromLibrary,
  completeVehicleStep,
  enterPrices,
  getCoverPhoto,
  MEDIA_UPLOAD_PATH,
  skipInspectionStep,
} from '../support/listings';
import { getArtworkPath, VIDEO_PATH } from '../support/media';
import { abortNextRequest, stallRequests } from '../support/network';

async function addPhotos(page: Page, ...views: string[]): Promise<void> {
  const filePaths = views.map(view =>
    getArtworkPath(`classic-black-${view}.webp`),
  );
  await addFromLibrary(page, 'photo', ...filePaths);
}

test('Vehicle step', async ({ operator, openApp }) => {
  const page = await openApp(operator);

  await clickButton(page, 'New listing');
  await expect(page.getByText('Step 1 of 4')).toBeVisible();
  await captureScreen(page, 'listing-form/vehicle');

  await chooseOption(page, 'Honda');
  await fillField(page, 'Year', '1975');
  await clickButton(page, 'Next: photos');
  await expect(page.getByText('Enter the model')).toBeVisible();
  await captureScreen(page, 'listing-form/vehicle-errors');

  await clickButton(page, 'Discard');
  await expect(page.getByText('Discard this draft?')).toBeVisible();
  await captureScreen(page, 'listing-form/discard');
});

test('Media step', async ({ operator, openApp }) => {
  const page = await openApp(operator);
  await completeVehicleStep(page, 'Classic 350');
  await captureScreen(page, 'listing-form/media-empty');

  await addPhotos(page, 'side', 'engine');
  await addFromLibrary(page, 'video', VIDEO_PATH);
  await expect(
    page.getByRole('button', { name: /^(Photo|Video) \d/ }),
  ).toHaveCount(3);
  await clickButton(page, 'Photo 2');
  await captureScreen(page, 'listing-form/media-actions');
  await clickButton(page, 'Make cover');

  await stallRequests(page, MEDIA_UPLOAD_PATH);
  await abortNextRequest(page, MEDIA_UPLOAD_PATH);
  await addPhotos(page, 'front', 'rear', 'side');
  await expect(page.getByText('1 photo did not upload')).toBeVisible();
  await captureScreen(page, 'listing-form/media-uploading');
});

test('Invalid file', async ({ operator, openApp }) => {
  const page = await openApp(operator);
  await completeVehicleStep(page, 'Classic 350');

  await addFromLibrary(page, 'photo', __filename);

  await expect(page.getByText('Photo 1 was not accepted')).toBeVisible();
  await captureScreen(page, 'listing-form/media-invalid');
});

test('Library access denied', async ({ operator, openApp }) => {
  const page = await openApp(operator);
  await completeVehicleStep(page, 'Classic 350');
  await page.evaluate(() => {
    HTMLInputElement.prototype.showPicker = () => {
      throw new DOMException('', 'NotAllowedError');
    };
  });

  await clickButton(page, 'Add photos from the library');

  await expect(page.getByText('Open Settings')).toBeVisible();
  await captureScreen(page, 'listing-form/media-denied');
});

test('Expired draft', async ({ apiUrl, operator, openApp }) => {
  const page = await openApp(operator);
  await completeVehicleStep(page, 'Classic 350');
  await addPhotos(page, 'side');
  await expect(getCoverPhoto(page)).toBeVisible();
  await clickButton(page, 'Close listing');
  await page.route(`${apiUrl}/vehicles/*`, route =>
    route.continue({ url: `${apiUrl}/vehicles/${randomUUID()}` }),
  );

  await clickButton(page, 'New listing');

  await expect(page.getByText('This draft is over a week old')).toBeVisible();
  await captureScreen(page, 'listing-form/media-expired');
});

test('Inspection step', async ({ operator, openApp }) => {
  const page = await openApp(operator);
  await completeVehicleStep(page, 'Classic 350');
  await addPhotos(page, 'side', 'engine', 'rear');
  await clickButton(page, 'Next: condition');

  await chooseOption(page, 'Engine starts: Yes');
  await chooseOption(page, 'Body: Good');
  await chooseOption(page, 'Engine: Fair');
  await clickButton(page, 'Add note or photo: Engine');
  await fillField(page, 'Engine note', 'Slight oil seep at the head');
  await chooseOption(page, 'Engine: photo 2');
  await captureScreen(page, 'listing-form/condition');

  await chooseOption(page, 'Loan: No loan');
  await clickButton(page, 'Insurance expiry: Not checked');
  await captureScreen(page, 'listing-form/insurance-expiry');

  await page.getByRole('radio', { name: /^28 / }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await fillField(page, 'Pending challans', '1500');
  await captureScreen(page, 'listing-form/documents');
});

test('Prices and schedule', async ({ operator, openApp }) => {
  const page = await openApp(operator);
  await completeVehicleStep(page, 'Classic 350');
  await skipInspectionStep(page);

  await fillField(page, 'Base price', '95000');
  await fillField(page, 'Market value', '9999999');
  await captureScreen(page, 'listing-form/terms');

  await chooseOption(page, 'Pick a time to close');
  await captureScreen(page, 'listing-form/pick-day');

  await page.getByRole('tab', { name: /[ap]m$/ }).click();
  await captureScreen(page, 'listing-form/pick-time');
});

test('Saving', async ({ operator, openApp }) => {
  const page = await openApp(operator);
  await completeVehicleStep(page, 'Classic 350');
  await stallRequests(page, MEDIA_UPLOAD_PATH);
  await addPhotos(page, 'side');
  await expect(page.getByText('1 of 12')).toBeVisible();
  await skipInspectionStep(page);
  await enterPrices(page);

  await clickButton(page, 'Save listing');
  await expect(page.getByText('when 1 upload finishes')).toBeVisible();
  await captureScreen(page, 'listing-form/waiting-for-upload');
});

test('Failed and successful save', async ({ operator, openApp }) => {
  const page = await openApp(operator);
  await completeVehicleStep(page, 'Classic 350');
  await addPhotos(page, 'side');
  await expect(getCoverPhoto(page)).toBeVisible();
  await skipInspectionStep(page);
  await enterPrices(page);

  await page.context().setOffline(true);
  await clickButton(page, 'Save listing');
  await expect(page.getByText('We could not reach MotoBoli')).toBeVisible();
  await captureScreen(page, 'listing-form/offline');

  await page.context().setOffline(false);
  await clickButton(page, 'Save listing');
  await expect(
    page.getByRole('heading', { name: 'Listing scheduled' }),
  ).toBeVisible();
  await captureScreen(page, 'listing-form/saved');

  await clickButton(page, 'Done');
  await expect(page.getByLabel('Edit Royal Enfield Classic 350')).toBeVisible();
  await captureScreen(page, 'my-listings/after-save');
});
