import type { Page } from '@playwright/test';

import { createUnconfirmedPartner } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { LONG_DETAILS } from '../support/registration';

async function openProfile(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
}

test('Profile and Appearance', async ({ seededPartner, openApp }) => {
  const page = await openApp(seededPartner);
  await openProfile(page);
  await captureScreen(page, 'profile/partner');

  await page.getByRole('button', { name: 'Appearance' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeVisible();
  await captureScreen(page, 'profile/appearance');
});

test('Profile of an operator', async ({ operator, openApp }) => {
  const page = await openApp(operator);
  await openProfile(page);

  await captureScreen(page, 'profile/operator');
});

test('Profile with long names, both banners and the sign-out dialog', async ({
  api,
  operator,
  openApp,
}) => {
  const partner = await createUnconfirmedPartner(api, operator, LONG_DETAILS);
  await partner.api.post('/deletion-requests');
  const page = await openApp(partner);
  await openProfile(page);
  await captureScreen(page, 'profile/banners');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Sign out?')).toBeVisible();
  await captureScreen(page, 'profile/sign-out');
});
