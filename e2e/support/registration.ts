import type { Page } from '@playwright/test';

import { createUniqueEmail } from './accounts';
import { fillFields } from './controls';

export const LONG_DETAILS = {
  fullName: 'Venkatanarasimha Rajuvaripeta Subramaniam',
  businessName:
    'Sri Venkateswara Pre-Owned Two Wheeler Sales, Service and Exchange Centre (Main)',
  city: 'Thiruvananthapuram',
  licenceNo: 'KL/TVM/CORP/TRADE/2026/0004417',
};

/** Goes from Welcome to Register and fills in valid details, or the overrides by label. */
export async function fillRegistration(
  page: Page,
  overrides: Record<string, string> = {},
): Promise<void> {
  const fieldValues = {
    'Full name': 'Nisha Pawar',
    'Business name': 'Pawar Two Wheelers',
    Phone: '90000 00456',
    'E-mail': createUniqueEmail(),
    City: 'Satara',
    ...overrides,
  };
  await page.getByRole('button', { name: 'Register' }).click();
  await fillFields(page, fieldValues);
}

export async function submitRegistration(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Submit for verification' }).click();
}
