import { screen } from '@testing-library/react-native';

import { buildPartner } from '../../support/factories/partners';
import { getCurrentRoute, renderApp } from '../../support/renderApp';
import { pressButton, typeText } from '../../support/userActions';

const SUBMIT_LABEL = 'Submit for verification';
const EMAIL_TAKEN_MESSAGE = 'This e-mail address is already registered';
const EMAIL_TAKEN_ERROR = {
  status: 409,
  code: 'email_taken',
  message: EMAIL_TAKEN_MESSAGE,
  details: { fields: { email: EMAIL_TAKEN_MESSAGE } },
} as const;

async function renderEmptyForm() {
  const context = await renderApp({ partner: null });
  const partner = buildPartner({ status: 'pending' });
  context.fakeApi.setResponse('POST /partners', { token: 'token', partner });
  context.fakeApi.setResponse('GET /me', partner);
  await pressButton('Register');
  return context;
}

async function renderFilledForm() {
  const context = await renderEmptyForm();
  await typeText('Full name', ' Asha  Kulkarni ');
  await typeText('Business name', 'Kulkarni Two Wheelers');
  await typeText('Phone', '+91-90000-00123');
  await typeText('E-mail', ' Asha@Example.com');
  await typeText('City', 'पुणे');
  return context;
}

describe('Register', () => {
  it('sends normalized details, with a blank licence as null', async () => {
    const { fakeApi } = await renderFilledForm();

    await pressButton(SUBMIT_LABEL);

    expect(fakeApi.getRequests('POST /partners')[0]?.body).toEqual({
      fullName: 'Asha Kulkarni',
      businessName: 'Kulkarni Two Wheelers',
      phone: '9000000123',
      email: 'asha@example.com',
      city: 'पुणे',
      licenceNo: null,
    });
  });

  it('leads to Verification Pending', async () => {
    await renderFilledForm();

    await pressButton(SUBMIT_LABEL);

    expect(getCurrentRoute().name).toBe('VerificationPending');
  });

  it('shows an error for each required field without a request', async () => {
    const { fakeApi } = await renderEmptyForm();

    await pressButton(SUBMIT_LABEL);

    expect(screen.getAllByText('Enter 2 to 80 characters')).toHaveLength(3);
    expect(screen.getByText('Enter a 10-digit phone number')).toBeOnTheScreen();
    expect(screen.getByText('Enter a valid e-mail address')).toBeOnTheScreen();
    expect(fakeApi.getRequests('POST /partners')).toHaveLength(0);
  });

  it('shows email_taken on the e-mail field', async () => {
    const { fakeApi } = await renderFilledForm();
    fakeApi.setError('POST /partners', EMAIL_TAKEN_ERROR);

    await pressButton(SUBMIT_LABEL);

    expect(screen.getByLabelText('E-mail')).toHaveProp(
      'accessibilityHint',
      EMAIL_TAKEN_MESSAGE,
    );
  });

  it('offers Sign in after email_taken', async () => {
    const { fakeApi } = await renderFilledForm();
    fakeApi.setError('POST /partners', EMAIL_TAKEN_ERROR);
    await pressButton(SUBMIT_LABEL);

    await pressButton('Already registered? Sign in');

    expect(getCurrentRoute().name).toBe('SignIn');
  });

  it('keeps the input after a timeout', async () => {
    const { fakeApi } = await renderFilledForm();
    fakeApi.setTimeoutError('POST /partners');

    await pressButton(SUBMIT_LABEL);

    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
    expect(screen.getByLabelText('City')).toHaveDisplayValue('पुणे');
  });

  it('ignores a second press while it submits', async () => {
    const { fakeApi } = await renderFilledForm();
    fakeApi.deferResponse('POST /partners');

    await pressButton(SUBMIT_LABEL);
    await pressButton(SUBMIT_LABEL);

    expect(fakeApi.getRequests('POST /partners')).toHaveLength(1);
  });

  it('leaves an empty form without a confirmation', async () => {
    await renderEmptyForm();

    await pressButton('Back');

    expect(getCurrentRoute().name).toBe('Welcome');
  });

  it.each([
    ['Keep editing', 'Register'],
    ['Discard', 'Welcome'],
  ])('goes from Back and %s to %s', async (choice, expectedRoute) => {
    await renderFilledForm();

    await pressButton('Back');
    await pressButton(choice);

    expect(getCurrentRoute().name).toBe(expectedRoute);
  });
});
