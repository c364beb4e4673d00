import { getLatestCode, OPERATOR_EMAIL } from './support/accounts';
import { expect, test } from './support/fixtures';
import {
  buildWrongCode,
  enterCode,
  requestCode,
  signIn,
} from './support/signIn';

test('a verified partner signs in with a code and lands on Auctions', async ({
  page,
  api,
  createPartner,
}) => {
  const partner = await createPartner();

  await signIn(page, api, partner.email);

  await expect(
    page.getByRole('tab', { name: 'Auctions', selected: true }),
  ).toBeVisible();
});

test('an operator signs in with a code and lands on the Operator tab', async ({
  page,
  api,
}) => {
  await signIn(page, api, OPERATOR_EMAIL);

  await expect(
    page.getByRole('tab', { name: 'Operator', selected: true }),
  ).toBeVisible();
});

test('the valid code still signs in after a wrong code', async ({
  page,
  api,
  createPartner,
}) => {
  const partner = await createPartner();
  await requestCode(page, partner.email);
  const validCode = await getLatestCode(api, partner.email);
  await enterCode(page, buildWrongCode(validCode));
  await expect(page.getByText('That code is not right')).toBeVisible();

  await enterCode(page, validCode);

  await expect(page.getByRole('tab', { name: 'Auctions' })).toBeVisible();
});

test('a partner stays signed in after a restart', async ({
  openApp,
  createPartner,
}) => {
  const page = await openApp(await createPartner());

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Auctions' })).toBeVisible();
});
