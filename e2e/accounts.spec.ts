import {
  createUniqueEmail,
  getLatestCode,
  registerPartner,
} from './support/accounts';
import { expect, test } from './support/fixtures';
import {
  clickCardButton,
  getQueueCard,
  selectQueue,
  submitDialog,
} from './support/operatorQueues';
import { enterCode, signIn } from './support/signIn';

test('a rejected partner reads the reason and returns to the queue with new details', async ({
  api,
  operator,
  openApp,
}) => {
  const partner = await registerPartner(api, { businessName: 'Malwa Motors' });
  const operatorPage = await openApp(operator);
  await clickCardButton(operatorPage, 'Malwa Motors', 'Reject');
  await submitDialog(operatorPage, 'Reject partner', {
    Reason: 'Add your trade licence',
  });
  await expect(operatorPage.getByText('Registration rejected')).toBeVisible();

  const page = await openApp(partner);
  await expect(page.getByText('Add your trade licence')).toBeVisible();
  await page.getByRole('button', { name: 'Edit and resubmit' }).click();
  await page.getByRole('textbox', { name: 'Trade licence' }).fill('TL-7781');
  await page.getByRole('button', { name: 'Resubmit for verification' }).click();

  await expect(page.getByText('We are checking your details')).toBeVisible();
  await operatorPage.getByLabel('Search partners').fill('malwa');
  await expect(getQueueCard(operatorPage, 'Malwa Motors')).toContainText(
    'TL-7781',
  );
});

test('a partner confirms the address with the registration code and stays signed in', async ({
  api,
  openApp,
}) => {
  const partner = await registerPartner(api);
  const code = await getLatestCode(api, partner.email);
  const page = await openApp(partner);

  await page.getByRole('button', { name: 'Enter code' }).click();
  await enterCode(page, code);
  await expect(page.getByText('E-mail confirmed')).toBeVisible();
  await page.reload();

  await expect(page.getByText('We are checking your details')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Enter code' })).toBeHidden();
});

test('a partner corrects a mistyped address and confirms the new one', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await registerPartner(api));
  const email = createUniqueEmail();

  await page.getByRole('button', { name: 'Change e-mail' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Save and send code' }).click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await enterCode(page, await getLatestCode(api, email));

  await expect(page.getByText('E-mail confirmed')).toBeVisible();
  await expect(page.getByText('We are checking your details')).toBeVisible();
});

test('a suspension signs the partner out with the reason', async ({
  createPartner,
  operator,
  openApp,
}) => {
  const page = await openApp(
    await createPartner({ businessName: 'Vidarbha Wheels' }),
  );
  await expect(page.getByRole('tab', { name: 'Auctions' })).toBeVisible();
  const operatorPage = await openApp(operator);

  await selectQueue(operatorPage, 'Verified');
  await clickCardButton(operatorPage, 'Vidarbha Wheels', 'Suspend');
  await submitDialog(operatorPage, 'Suspend partner', {
    Reason: 'Lot 1042 was not paid for',
  });

  await expect(page.getByText('You were signed out')).toBeVisible();
  await expect(page.getByText('Lot 1042 was not paid for')).toBeVisible();
});

test('a partner signs in with the address that an operator corrected', async ({
  api,
  createPartner,
  operator,
  openApp,
  page,
}) => {
  await createPartner({ businessName: 'Narmada Autos' });
  const email = createUniqueEmail();
  const operatorPage = await openApp(operator);
  await selectQueue(operatorPage, 'Verified');
  await clickCardButton(operatorPage, 'Narmada Autos', 'Change e-mail');
  await submitDialog(operatorPage, 'Save e-mail', { 'E-mail': email });
  await expect(operatorPage.getByText('E-mail corrected')).toBeVisible();

  await signIn(page, api, email);

  await expect(page.getByRole('tab', { name: 'Auctions' })).toBeVisible();
});

test('signing out from Profile lasts through a restart', async ({
  createPartner,
  openApp,
}) => {
  const page = await openApp(await createPartner());
  await page.getByRole('tab', { name: 'Profile' }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(page.getByRole('button', { name: 'Register' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Register' })).toBeVisible();
});
