import { expect, type Page } from '@playwright/test';

import { getLatestCode } from './accounts';
import type { ApiClient } from './ApiClient';

/** Writes token to the key that dev/device/browserDeviceAdapters.ts reads at start-up. */
export async function storeToken(page: Page, token: string): Promise<void> {
  // An init script would run again on each reload, and so undo a sign-out.
  await page.route(
    '/',
    route =>
      route.fulfill({
        contentType: 'text/html',
        body: '<link rel="icon" href="data:,">',
      }),
    { times: 1 },
  );
  await page.goto('/');
  await page.evaluate(
    value => sessionStorage.setItem('sessionToken', value),
    token,
  );
}

/** Goes from Welcome to the code entry screen. */
export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

/** Signs in through the UI, starting at Welcome. */
export async function signIn(
  page: Page,
  api: ApiClient,
  email: string,
): Promise<void> {
  await requestCode(page, email);
  await enterCode(page, await getLatestCode(api, email));
}

/** Returns a 6-digit code that differs from validCode. */
export function buildWrongCode(validCode: string): string {
  return validCode === '111111' ? '222222' : '111111';
}
