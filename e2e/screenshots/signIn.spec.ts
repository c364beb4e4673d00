import { getLatestCode } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { buildWrongCode, enterCode, requestCode } from '../support/signIn';

test('Welcome', async ({ page }) => {
  await expect(page.getByText('Motorcycle auctions for dealers')).toBeVisible();

  await captureScreen(page, 'auth/welcome');
});

test('Sign in', async ({ page }) => {
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeVisible();

  await captureScreen(page, 'auth/sign-in');
});

test('Code entry with a wrong code', async ({ page, api, createPartner }) => {
  const { email } = await createPartner();
  await requestCode(page, email);
  await enterCode(page, buildWrongCode(await getLatestCode(api, email)));
  await expect(page.getByText('That code is not right')).toBeVisible();

  await captureScreen(page, 'auth/code-entry-wrong-code');
});
