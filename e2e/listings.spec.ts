import { PHOTO_PATH } from './support/auctions';
import { openAuction } from './support/bidding';
import { expect, test } from './support/fixtures';
import {
  addFromLibrary,
  chooseOption,
  clickButton,
  completeVehicleStep,
  enterPrices,
  fillField,
  openMyListings,
  skipInspectionStep,
} from './support/listings';

test('a draft and its photo survive a restart', async ({
  operator,
  openApp,
}) => {
  const page = await openApp(operator);
  const coverPhoto = page.getByRole('button', { name: 'Photo 1, cover' });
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
  apiUrl,
}) => {
  const page = await openApp(operator);
  await completeVehicleStep(page, 'Bullet 350');
  await page.route(`${apiUrl}/vehicles/*/media`, route => route.abort(), {
    times: 1,
  });
  await addFromLibrary(page, 'photo', PHOTO_PATH);
  await expect(page.getByText('1 photo did not upload')).toBeVisible();

  await clickButton(page, 'Retry Photo 1');

  await expect(
    page.getByRole('button', { name: 'Photo 1, cover' }),
  ).toBeVisible();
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
  await expect(
    page.getByRole('button', { name: 'Photo 1, cover' }),
  ).toBeVisible();
  await advanceClock(7 * 24 * 3600);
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
  await createAuction({ startsInSeconds: 3600 });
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
  await advanceClock(3600);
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

test('a dealer sees the condition that an operator entered', async ({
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

  const dealerPage = await openApp(await createPartner());
  await openAuction(dealerPage, 'Royal Enfield Himalayan');
  await clickButton(dealerPage, 'Full report');

  await expect(
    dealerPage.getByText('Rear tyre is bald').filter({ visible: true }),
  ).toBeVisible();
  await expect(
    dealerPage.getByText('Duplicate RC').filter({ visible: true }),
  ).toBeVisible();
  await expect(
    dealerPage.getByRole('button', { name: 'See photo: Tyres' }),
  ).toBeVisible();
});
