import type { Page } from '@playwright/test';

export async function openDataDeletion(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Request data deletion' }).click();
}

export async function requestDeletion(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Request deletion' }).click();
  await page.getByRole('button', { name: 'Delete my data' }).click();
}
