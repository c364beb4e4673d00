import { fireEvent, screen } from '@testing-library/react-native';

import { buildPartner } from '../../support/factories/partners';
import {
  getCurrentRoute,
  navigateTo,
  renderApp,
} from '../../support/renderApp';
import { advanceTime, flushUpdates } from '../../support/timers';
import { pressButton, typeText } from '../../support/userActions';

const EMAIL = 'asha@example.com';
const INVALID_CODE_MESSAGE = 'That code is not right.';

async function renderSignIn() {
  const context = await renderApp({ partner: null });
  context.fakeApi.setResponse('POST /auth/code');
  await pressButton('Sign in');
  return context;
}

async function renderCodeEntry() {
  const context = await renderSignIn();
  await navigateTo('CodeEntry', { email: EMAIL });
  return context;
}

async function submitWrongCode() {
  const { fakeApi } = await renderCodeEntry();
  fakeApi.setError('POST /auth/verify', {
    status: 401,
    code: 'invalid_code',
    message: INVALID_CODE_MESSAGE,
  });
  await typeText('6-digit code', '000000');
}

describe('Welcome', () => {
  it('opens Register', async () => {
    await renderApp({ partner: null });

    await pressButton('Register');

    expect(getCurrentRoute().name).toBe('Register');
  });
});

describe('SignIn', () => {
  it('requests a code for the normalized address', async () => {
    const { fakeApi } = await renderSignIn();

    await typeText('E-mail', ' Asha@Example.com ');
    await pressButton('Send code');

    expect(fakeApi.getRequests('POST /auth/code')).toMatchObject([
      { body: { email: EMAIL } },
    ]);
    expect(getCurrentRoute()).toEqual({
      name: 'CodeEntry',
      params: { email: EMAIL },
    });
  });

  it('rejects an invalid address without a request', async () => {
    const { fakeApi } = await renderSignIn();

    await typeText('E-mail', 'asha@');
    await pressButton('Send code');

    expect(screen.getByText('Enter a valid e-mail address')).toBeOnTheScreen();
    expect(fakeApi.getRequests('POST /auth/code')).toHaveLength(0);
  });

  it("shows the server's field error beside the field only", async () => {
    const { fakeApi } = await renderSignIn();
    fakeApi.setError('POST /auth/code', {
      status: 422,
      code: 'validation_failed',
      message: 'Check the form',
      details: { fields: { email: 'This domain has no mail' } },
    });

    await typeText('E-mail', EMAIL);
    await pressButton('Send code');

    expect(screen.getByText('This domain has no mail')).toBeOnTheScreen();
    expect(screen.queryByText('Check the form')).not.toBeOnTheScreen();
  });

  it('keeps the address after a timeout', async () => {
    const { fakeApi } = await renderSignIn();
    fakeApi.setTimeoutError('POST /auth/code');

    await typeText('E-mail', EMAIL);
    await pressButton('Send code');

    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  });

  it('ignores the submit key while a request is pending', async () => {
    const { fakeApi } = await renderSignIn();
    fakeApi.deferResponse('POST /auth/code');
    await typeText('E-mail', EMAIL);
    await pressButton('Send code');

    fireEvent(screen.getByLabelText('E-mail'), 'submitEditing');
    await flushUpdates();

    expect(fakeApi.getRequests('POST /auth/code')).toHaveLength(1);
  });

  it('opens code entry for an earlier code without requesting a new one', async () => {
    const { fakeApi } = await renderSignIn();
    await typeText('E-mail', EMAIL);

    await pressButton('I already have a code');

    expect(getCurrentRoute().name).toBe('CodeEntry');
    expect(fakeApi.getRequests('POST /auth/code')).toHaveLength(0);
  });

  it('offers to enter the previous code when rate limited', async () => {
    const { fakeApi } = await renderSignIn();
    fakeApi.setError('POST /auth/code', {
      status: 429,
      code: 'rate_limited',
      message: 'Try again in 20 seconds.',
    });
    await typeText('E-mail', EMAIL);
    await pressButton('Send code');

    await pressButton('I already have a code');

    expect(getCurrentRoute().name).toBe('CodeEntry');
  });
});

describe('CodeEntry', () => {
  it('signs in as soon as six digits are entered', async () => {
    const { fakeApi, device } = await renderCodeEntry();
    fakeApi.setResponse('POST /auth/verify', {
      token: 'new-token',
      partner: buildPartner(),
    });

    await typeText('6-digit code', '012 345');

    expect(fakeApi.getRequests('POST /auth/verify')).toMatchObject([
      { body: { email: EMAIL, code: '012345' } },
    ]);
    expect(await device.tokenStorage.getToken()).toBe('new-token');
    expect(getCurrentRoute().name).toBe('Auctions');
  });

  it('disables Sign in until the code is complete', async () => {
    await renderCodeEntry();

    await typeText('6-digit code', '123');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });

  it("shows the server's message for a wrong code", async () => {
    await submitWrongCode();

    expect(screen.getByText(INVALID_CODE_MESSAGE)).toBeOnTheScreen();
  });

  it('clears the field after a wrong code', async () => {
    await submitWrongCode();

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('keeps the code after a timeout', async () => {
    const { fakeApi } = await renderCodeEntry();
    fakeApi.setTimeoutError('POST /auth/verify');

    await typeText('6-digit code', '012345');

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('012345');
  });

  it('counts down until a new code can be sent', async () => {
    await renderCodeEntry();

    await advanceTime(6_000);

    expect(screen.getByText('Send a new code in 00:24')).toBeOnTheScreen();
  });

  it('sends a new code after 30 seconds', async () => {
    const { fakeApi } = await renderCodeEntry();
    await advanceTime(30_000);

    await pressButton('Send a new code');

    expect(fakeApi.getRequests('POST /auth/code')).toHaveLength(1);
    expect(screen.getByText(/We sent a new code/)).toBeOnTheScreen();
  });

  it('restarts the countdown at 30 seconds between two clock ticks', async () => {
    await renderCodeEntry();
    await advanceTime(30_500);

    await pressButton('Send a new code');

    expect(screen.getByText('Send a new code in 00:30')).toBeOnTheScreen();
  });

  it('removes the message about a wrong code when a new code is sent', async () => {
    await submitWrongCode();
    await advanceTime(30_000);

    await pressButton('Send a new code');

    expect(screen.queryByText(INVALID_CODE_MESSAGE)).not.toBeOnTheScreen();
  });

  it('returns to Sign in to change the address', async () => {
    await renderCodeEntry();

    await pressButton('Change e-mail');

    expect(getCurrentRoute().name).toBe('SignIn');
  });
});
