import { openAuction } from './support/bidding';
import { chooseOption, clickButton, fillField } from './support/controls';
import { SECONDS_PER_HOUR, SECONDS_PER_WEEK } from './support/durations';
import { expect, test } from './support/fixtures';
import {
  addFromLibrary,
  completeVehicleStep,
  enterPrices,
  getCoverPhoto,
  MEDIA_UPLOAD_PATH,
  openMyListings,
  skipInspectionStep,
} from './support/listings';
import { PHOTO_PATH } from './support/media';
import { abortNextRequest } from './support/network';

test('a draft and its photo survive a restart', async ({
  operator,
  openApp,
}) => {
  const page = await openApp(operator);
  const coverPhoto = getCoverPhoto(page);
  await completeVehicleStep(page, 'Hunter 350');
  await addFromLibrary(page, 'photo', PHOTO_PATH);
  await expect(coverPhoto).toBeVisible();

  await page.reload();
  await clickButton(page, 'New listing');

  await expect(coverPhoto).toBeVisible();
  await clickButton(page, 'Back');
  await expect(page.getByRole('textbox', { name: 'Model' })).toHaveValue(
    'Hunter 350',
  );
});

test('a failed upload succeeds when it is retried', async ({
  operator,
  openApp,
}) => {
  const page = await openApp(operator);
  await completeVehicleStep(page, 'Bullet 350');
  await abortNextRequest(page, MEDIA_UPLOAD_PATH);
  await addFromLibrary(page, 'photo', PHOTO_PATH);
  await expect(page.getByText('1 photo did not upload')).toBeVisible();

  await clickButton(page, 'Retry Photo 1');

  await expect(getCoverPhoto(page)).toBeVisible();
  await expect(page.getByText('1 of 12')).toBeVisible();
});

test('a draft is saved after the server has deleted its vehicle', async ({
  operator,
  openApp,
  advanceClock,
}) => {
  const page = await openApp(operator);
  await completeVehicleStep(page, 'Scram 411');
  await addFromLibrary(page, 'photo', PHOTO_PATH);
  await expect(getCoverPhoto(page)).toBeVisible();
  await advanceClock(SECONDS_PER_WEEK);
  await page.reload();

  await clickButton(page, 'New listing');
  await expect(page.getByText('This draft is over a week old')).toBeVisible();
  await addFromLibrary(page, 'photo', PHOTO_PATH);
  await skipInspectionStep(page);
  await enterPrices(page);
  await clickButton(page, 'Save listing');

  await expect(
    page.getByRole('heading', { name: 'Listing scheduled' }),
  ).toBeVisible();
});

test('an operator edits a scheduled listing', async ({
  operator,
  createAuction,
  openApp,
}) => {
  await createAuction({ startsInSeconds: SECONDS_PER_HOUR });
  const page = await openApp(operator);
  await openMyListings(page, 'Scheduled');

  await clickButton(page, 'Edit Royal Enfield Classic 350');
  await fillField(page, 'Model', 'Classic 500');
  await clickButton(page, 'Next: photos');
  await skipInspectionStep(page);
  await fillField(page, 'Base price', '62000');
  await clickButton(page, 'Save changes');

  await expect(
    page.getByRole('button', { name: /^Royal Enfield Classic 500/ }),
  ).toContainText('Base price ₹62,000');
});

test('an operator relists an unsold vehicle', async ({
  operator,
  createAuction,
  openApp,
  advanceClock,
}) => {
  await createAuction({ vehicle: { model: 'Thunderbird 350' } });
  await advanceClock(SECONDS_PER_HOUR);
  const page = await openApp(operator);
  await openMyListings(page, 'Closed');

  await clickButton(page, 'Relist Royal Enfield Thunderbird 350');
  await fillField(page, 'Base price', '45000');
  await chooseOption(page, 'Now');
  await clickButton(page, 'Save listing');

  await chooseOption(page, 'Live');
  await expect(
    page.getByRole('button', { name: /^Royal Enfield Thunderbird 350/ }),
  ).toContainText('Base price ₹45,000');
});

test('a partner sees the inspection that an operator entered', async ({
  operator,
  createPartner,
  openApp,
}) => {
  const operatorPage = await openApp(operator);
  await completeVehicleStep(operatorPage, 'Himalayan');
  await addFromLibrary(operatorPage, 'photo', PHOTO_PATH);
  await clickButton(operatorPage, 'Next: condition');
  await chooseOption(operatorPage, 'Tyres: Poor');
  await clickButton(operatorPage, 'Add note or photo: Tyres');
  await fillField(operatorPage, 'Tyres note', 'Rear tyre is bald');
  await chooseOption(operatorPage, 'Tyres: photo 1');
  await chooseOption(operatorPage, 'Registration certificate: Duplicate RC');
  await clickButton(operatorPage, 'Next: prices');
  await enterPrices(operatorPage);
  await chooseOption(operatorPage, 'Now');
  await clickButton(operatorPage, 'Save listing');
  await expect(
    operatorPage.getByRole('heading', { name: 'Listing is live' }),
  ).toBeVisible();

  const partnerPage = await openApp(await createPartner());
  await openAuction(partnerPage, 'Royal Enfield Himalayan');
  await clickButton(partnerPage, 'Full report');

  await expect(
    partnerPage.getByText('Rear tyre is bald').filter({ visible: true }),
  ).toBeVisible();
  await expect(
    partnerPage.getByText('Duplicate RC').filter({ visible: true }),
  ).toBeVisible();
  await expect(
    partnerPage.getByRole('button', { name: 'See photo: Tyres' }),
  ).toBeVisible();
});
