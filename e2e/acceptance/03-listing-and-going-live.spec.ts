import { getAuctionCard } from '../support/auctionLists';
import { chooseOption, clickButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  addFromLibrary,
  completeVehicleStep,
  enterPrices,
  getCoverPhoto,
  skipInspectionStep,
} from '../support/listings';
import { PHOTO_PATH, VIDEO_PATH } from '../support/media';

test('acceptance check 3: a listing that starts in 1 minute is upcoming, then live', async ({
  operator,
  openApp,
  advanceClock,
}) => {
  const page = await openApp(operator);
  const auctionCard = getAuctionCard(page, 'Royal Enfield Meteor 350');

  await completeVehicleStep(page, 'Meteor 350');
  await addFromLibrary(page, 'photo', PHOTO_PATH);
  await addFromLibrary(page, 'video', VIDEO_PATH);
  await expect(getCoverPhoto(page)).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Video 1', exact: true }),
  ).toBeVisible();
  await skipInspectionStep(page);
  await enterPrices(page);
  await chooseOption(page, 'In 1 minute');
  await clickButton(page, 'Save listing');
  await clickButton(page, 'Done');

  await page.getByRole('tab', { name: 'Auctions' }).click();
  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await expect(auctionCard).toContainText(/Opens in 0[01]:\d\d/);

  await advanceClock(60);

  await expect(auctionCard).toBeHidden();
  await page.getByRole('tab', { name: 'Live' }).click();
  await expect(auctionCard).toContainText('left');
});
