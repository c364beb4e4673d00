import { expect, test } from '../support/fixtures';
import { fillRegistration, submitRegistration } from '../support/registration';

test('acceptance check 1: a valid registration shows the status pending', async ({
  page,
}) => {
  await fillRegistration(page);

  await submitRegistration(page);

  await expect(page.getByText('We are checking your details')).toBeVisible();
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
});
