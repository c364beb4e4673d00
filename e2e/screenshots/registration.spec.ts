import { registerPartner, signInThroughApi } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  disconnectNetwork,
  failRequests,
  stallRequests,
} from '../support/network';
import { fillRegistration, submitRegistration } from '../support/registration';

test('Register', async ({ page }) => {
  await page.getByRole('button', { name: 'Register' }).click();
  await expect(page.getByText('Become a trade partner')).toBeVisible();

  await captureScreen(page, 'registration/empty');
});

test('Register with a field error, and its discard dialog', async ({
  page,
}) => {
  await fillRegistration(page, { Phone: '90000 0012' });
  await submitRegistration(page);
  await expect(page.getByText('Enter a 10-digit phone number')).toBeVisible();
  await captureScreen(page, 'registration/field-error');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Discard what you typed?')).toBeVisible();
  await captureScreen(page, 'registration/discard');
});

test('Register with a registered address', async ({ page, createPartner }) => {
  const { email } = await createPartner();
  await fillRegistration(page, { 'E-mail': email });
  await submitRegistration(page);
  await expect(page.getByText('address is already registered')).toBeVisible();

  await captureScreen(page, 'registration/email-taken');
});

test('Register after a failure, and while submitting', async ({ page }) => {
  await fillRegistration(page);
  await failRequests(page, '/partners');
  await submitRegistration(page);
  await expect(page.getByText('MotoBoli is busy')).toBeVisible();
  await captureScreen(page, 'registration/error');

  await stallRequests(page, '/partners');
  await submitRegistration(page);
  await expect(page.getByText('MotoBoli is busy')).toBeHidden();
  await captureScreen(page, 'registration/submitting');
});

test('Verification Pending and its e-mail screens', async ({
  api,
  openApp,
}) => {
  const page = await openApp(
    await registerPartner(api, { email: 'meera@example.com' }),
  );
  await expect(page.getByText('We sent a code')).toBeVisible();
  await captureScreen(page, 'registration/pending');

  await page.getByRole('button', { name: 'Enter code' }).click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await captureScreen(page, 'registration/confirm-email');

  await page.getByRole('button', { name: 'Change e-mail' }).click();
  await expect(page.getByText('Change your e-mail')).toBeVisible();
  await captureScreen(page, 'registration/change-email');
});

test('Verification Pending while offline', async ({ api, openApp }) => {
  const page = await openApp(
    await signInThroughApi(api, 'pending@example.com'),
  );
  await expect(page.getByText('Review by our team')).toBeVisible();
  await disconnectNetwork(page);

  await captureScreen(page, 'registration/pending-offline');
});

test('Rejection and resubmission', async ({ api, openApp }) => {
  const page = await openApp(
    await signInThroughApi(api, 'rejected@example.com'),
  );
  await expect(page.getByText('We could not verify you')).toBeVisible();
  await captureScreen(page, 'registration/rejected');

  await page.getByRole('button', { name: 'Edit and resubmit' }).click();
  await expect(page.getByText('Correct your details')).toBeVisible();
  await captureScreen(page, 'registration/resubmit');
});
