import type { Page } from '@playwright/test';

export async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function chooseOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function fillField(
  page: Page,
  name: string,
  text: string,
): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function fillFields(
  page: Page,
  textsByName: Record<string, string>,
): Promise<void> {
  for (const [name, text] of Object.entries(textsByName)) {
    await fillField(page, name, text);
  }
}
