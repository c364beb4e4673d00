import { screen } from '@testing-library/react-native';

import { buildPartner } from '../../support/factories/partners';
import { getCurrentRoute, renderApp } from '../../support/renderApp';
import { getTestTime } from '../../support/timers';
import { pressButton, typeText } from '../../support/userActions';

async function renderUnconfirmedPartner({ accountAgeSeconds = 60 } = {}) {
  const partner = buildPartner({
    status: 'pending',
    isEmailConfirmed: false,
    createdAt: getTestTime(-accountAgeSeconds),
  });
  const context = await renderApp({ partner });
  context.fakeApi.setResponse('POST /auth/code');
  return { ...context, partner };
}

describe('Confirm e-mail', () => {
  it('does not replace a registration code that is still valid', async () => {
    const { fakeApi } = await renderUnconfirmedPartner();

    await pressButton('Enter code');

    expect(getCurrentRoute().name).toBe('ConfirmEmail');
    expect(fakeApi.getRequests('POST /auth/code')).toHaveLength(0);
  });

  it('requests a code when the registration code has expired', async () => {
    const { fakeApi } = await renderUnconfirmedPartner({
      accountAgeSeconds: 660,
    });

    await pressButton('Send code');

    expect(fakeApi.getRequests('POST /auth/code')).toMatchObject([
      { body: { email: 'asha@example.com' } },
    ]);
  });

  it('does not request a second code when it is reopened', async () => {
    const { fakeApi } = await renderUnconfirmedPartner({
      accountAgeSeconds: 660,
    });
    await pressButton('Send code');
    await pressButton('Back');

    await pressButton('Enter code');

    expect(fakeApi.getRequests('POST /auth/code')).toHaveLength(1);
  });

  it('offers a retry when the code request fails', async () => {
    const { fakeApi } = await renderUnconfirmedPartner({
      accountAgeSeconds: 660,
    });
    fakeApi.setTimeoutError('POST /auth/code');
    await pressButton('Send code');

    await pressButton('Retry');

    expect(fakeApi.getRequests('POST /auth/code')).toHaveLength(2);
  });

  it('returns without the banner after a correct code', async () => {
    const { fakeApi, partner } = await renderUnconfirmedPartner();
    const confirmedPartner = { ...partner, isEmailConfirmed: true };
    fakeApi.setResponse('POST /auth/verify', {
      token: 'new-token',
      partner: confirmedPartner,
    });
    await pressButton('Enter code');

    await typeText('6-digit code', '481902');

    expect(getCurrentRoute().name).toBe('VerificationPending');
    expect(screen.queryByText('Enter code')).not.toBeOnTheScreen();
  });
});

describe('Change e-mail', () => {
  it('continues to the code that the change sent to the new address', async () => {
    const { fakeApi, partner } = await renderUnconfirmedPartner({
      accountAgeSeconds: 660,
    });
    const changedPartner = { ...partner, email: 'kulkarni@example.com' };
    await pressButton('Change e-mail');
    fakeApi.setResponse('PUT /me/email', changedPartner);
    fakeApi.setResponse('GET /me', changedPartner);

    await typeText('E-mail', 'Kulkarni@example.com');
    await pressButton('Save and send code');

    expect(getCurrentRoute().name).toBe('ConfirmEmail');
    expect(screen.getByText('kulkarni@example.com')).toBeOnTheScreen();
    expect(fakeApi.getRequests('POST /auth/code')).toHaveLength(0);
  });

  it('keeps an address that the server rejects', async () => {
    const { fakeApi } = await renderUnconfirmedPartner();
    const message = 'Too many e-mail changes.';
    fakeApi.setError('PUT /me/email', {
      status: 429,
      code: 'rate_limited',
      message,
    });
    await pressButton('Change e-mail');

    await typeText('E-mail', 'kulkarni@example.com');
    await pressButton('Save and send code');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('kulkarni@example.com')).toBeOnTheScreen();
  });
});
