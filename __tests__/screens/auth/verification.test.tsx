import { screen } from '@testing-library/react-native';

import { buildPartner } from '../../support/factories/partners';
import { getCurrentRoute, renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/timers';
import { pressButton, typeText } from '../../support/userActions';

const pendingPartner = buildPartner({ status: 'pending' });
const rejectedPartner = buildPartner({
  status: 'rejected',
  rejectionReason: 'The licence has expired',
});

async function renderResubmission() {
  const context = await renderApp({ partner: rejectedPartner });
  await pressButton('Edit and resubmit');
  await typeText('Trade licence number (optional)', 'TL-2027-1');
  return context;
}

describe('Verification Pending', () => {
  it('shows the status and the submission time', async () => {
    await renderApp({ partner: pendingPartner });

    expect(screen.getByText('Pending')).toBeOnTheScreen();
    expect(screen.getByText('Today, 2:00 pm')).toBeOnTheScreen();
  });

  it('opens Auctions when a refresh finds the partner verified', async () => {
    const { fakeApi } = await renderApp({ partner: pendingPartner });
    fakeApi.setResponse('GET /me', buildPartner());

    await pressButton('Refresh status');

    expect(getCurrentRoute().name).toBe('Auctions');
  });

  it('polls for the result', async () => {
    const { fakeApi } = await renderApp({ partner: pendingPartner });
    fakeApi.setResponse('GET /me', buildPartner());

    await advanceTime(30_000);

    expect(getCurrentRoute().name).toBe('Auctions');
  });

  it('reports a refresh that finds no change', async () => {
    await renderApp({ partner: pendingPartner });

    await pressButton('Refresh status');

    expect(screen.getByText('Still under review')).toBeOnTheScreen();
  });

  it('reports a failed refresh and keeps the status', async () => {
    const { fakeApi } = await renderApp({ partner: pendingPartner });
    fakeApi.setTimeoutError('GET /me');

    await pressButton('Refresh status');

    expect(screen.getByText('Could not check your status')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('shows the reason for a rejection', async () => {
    await renderApp({ partner: rejectedPartner });

    expect(screen.getByText('Rejected')).toBeOnTheScreen();
    expect(screen.getByText('The licence has expired')).toBeOnTheScreen();
  });

  it('leads to data deletion', async () => {
    await renderApp({ partner: rejectedPartner });

    await pressButton('Request data deletion');

    expect(getCurrentRoute().name).toBe('DataDeletion');
  });
});

describe('Resubmit details', () => {
  it('sends the stored details together with the change', async () => {
    const { fakeApi } = await renderResubmission();

    await pressButton('Resubmit for verification');

    expect(fakeApi.getRequests('PUT /me')[0]?.body).toEqual({
      fullName: 'Asha Kulkarni',
      businessName: 'Kulkarni Two Wheelers',
      phone: '9000000123',
      city: 'Pune',
      licenceNo: 'TL-2027-1',
    });
  });

  it('returns to the status pending', async () => {
    const { fakeApi } = await renderResubmission();
    fakeApi.setResponse('PUT /me', pendingPartner);
    fakeApi.setResponse('GET /me', pendingPartner);

    await pressButton('Resubmit for verification');

    expect(getCurrentRoute().name).toBe('VerificationPending');
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('closes when the server applied a request that timed out', async () => {
    const { fakeApi } = await renderResubmission();
    fakeApi.setTimeoutError('PUT /me');
    fakeApi.setResponse('GET /me', pendingPartner);

    await pressButton('Resubmit for verification');

    expect(getCurrentRoute().name).toBe('VerificationPending');
  });

  it('keeps the input when the server did not apply the request', async () => {
    const { fakeApi } = await renderResubmission();
    fakeApi.setTimeoutError('PUT /me');

    await pressButton('Resubmit for verification');

    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('TL-2027-1')).toBeOnTheScreen();
  });
});
