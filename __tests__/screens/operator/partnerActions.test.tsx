import { screen } from '@testing-library/react-native';

import { buildPage } from '../../support/factories/pages';
import { buildPartner } from '../../support/factories/partners';
import { renderPartnerQueue } from '../../support/renderQueues';
import { advanceTime } from '../../support/timers';
import { pressButton, typeText } from '../../support/userActions';

const CONFLICT_TITLE = 'An operator has already changed this';
const CONFLICT_ERROR = {
  status: 409,
  code: 'conflict',
  message: 'Kulkarni Two Wheelers is now rejected.',
} as const;

async function rejectPartner(reason: string) {
  await pressButton('Reject');
  await typeText('Reason', reason);
  await pressButton('Reject partner');
}

async function fillWithdrawal() {
  await pressButton('File withdrawal');
  await typeText('Account holder', 'Asha Kulkarni');
  await typeText('Account number', '0000 9876 5432');
  await typeText('IFSC', 'hdfc0001234');
}

describe('Verify and Reinstate', () => {
  it.each([
    ['pending', 'Verify', 'verify', 'Partner verified'],
    ['suspended', 'Reinstate', 'reinstate', 'Partner reinstated'],
  ] as const)(
    'removes a %s partner with one press of %s',
    async (status, label, path, expectedToast) => {
      const { fakeApi } = await renderPartnerQueue({ status });
      fakeApi.setResponse(`POST /partners/partner-1/${path}`, buildPartner());
      fakeApi.setResponse('GET /partners', buildPage());

      await pressButton(label);

      expect(screen.getByText(expectedToast)).toBeOnTheScreen();
      expect(screen.queryByText(label)).not.toBeOnTheScreen();
    },
  );

  it('ignores a second press before the queue has been refetched', async () => {
    const { fakeApi } = await renderPartnerQueue();
    fakeApi.setResponse('POST /partners/*/verify', buildPartner());
    fakeApi.deferResponse('GET /partners');

    await pressButton('Verify');
    await pressButton('Verify');

    expect(fakeApi.getRequests('POST /partners/*/verify')).toHaveLength(1);
  });

  it('explains a conflict', async () => {
    const { fakeApi } = await renderPartnerQueue();
    fakeApi.setError('POST /partners/*/verify', CONFLICT_ERROR);
    fakeApi.setResponse('GET /partners', buildPage());

    await pressButton('Verify');

    expect(screen.getByText(CONFLICT_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(CONFLICT_ERROR.message)).toBeOnTheScreen();
  });
});

describe('Reject and Suspend', () => {
  it.each([
    ['pending', 'Reject', 'Reject partner', 'reject'],
    ['verified', 'Suspend', 'Suspend partner', 'suspend'],
  ] as const)(
    'sends the reason for a %s partner',
    async (status, label, confirmLabel, path) => {
      const { fakeApi } = await renderPartnerQueue({ status });

      await pressButton(label);
      await typeText('Reason', ' No licence ');
      await pressButton(confirmLabel);

      expect(
        fakeApi.getRequests(`POST /partners/partner-1/${path}`),
      ).toMatchObject([{ body: { reason: 'No licence' } }]);
    },
  );

  it('requires a reason', async () => {
    const { fakeApi } = await renderPartnerQueue();

    await rejectPartner('  ');

    expect(screen.getByText(/^Enter a reason/)).toBeOnTheScreen();
    expect(fakeApi.getRequests('POST /partners/*/reject')).toHaveLength(0);
  });

  it('explains a conflict after the row has left the queue', async () => {
    const { fakeApi } = await renderPartnerQueue();
    fakeApi.setError('POST /partners/*/reject', CONFLICT_ERROR);
    fakeApi.setResponse('GET /partners', buildPage());

    await rejectPartner('No licence');

    expect(screen.getByText(CONFLICT_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(CONFLICT_ERROR.message)).toBeOnTheScreen();
  });

  it('offers no second attempt after a conflict', async () => {
    const { fakeApi } = await renderPartnerQueue();
    fakeApi.setError('POST /partners/*/reject', CONFLICT_ERROR);

    await rejectPartner('No licence');

    expect(screen.queryByText('Reject partner')).not.toBeOnTheScreen();
  });

  it('keeps the reason when the dialog is closed and reopened', async () => {
    await renderPartnerQueue();
    await pressButton('Reject');
    await typeText('Reason', 'No licence');

    await pressButton('Cancel');
    await advanceTime(1_000);
    await pressButton('Reject');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('No licence');
  });
});

describe('Change e-mail', () => {
  it('sends the new address together with the one on the card', async () => {
    const { fakeApi } = await renderPartnerQueue();

    await pressButton('Change e-mail');
    await typeText('E-mail', 'Kulkarni@example.com');
    await pressButton('Save e-mail');

    expect(fakeApi.getRequests('PUT /partners/*/email')[0]?.body).toEqual({
      email: 'kulkarni@example.com',
      previousEmail: 'asha@example.com',
    });
  });

  it('rejects the current address', async () => {
    await renderPartnerQueue();

    await pressButton('Change e-mail');
    await pressButton('Save e-mail');

    expect(screen.getByText('This is their current address')).toBeOnTheScreen();
  });
});

describe('Requests for a suspended partner', () => {
  it('files a withdrawal to the normalized account', async () => {
    const { fakeApi } = await renderPartnerQueue({ status: 'suspended' });
    await fillWithdrawal();

    await pressButton('Withdraw balance');

    expect(fakeApi.getRequests('POST /partners/*/withdrawals')).toMatchObject([
      { body: { accountNumber: '000098765432', ifsc: 'HDFC0001234' } },
    ]);
  });

  it('repeats a timed-out withdrawal with the same idempotency key', async () => {
    const { fakeApi } = await renderPartnerQueue({ status: 'suspended' });
    fakeApi.setTimeoutError('POST /partners/*/withdrawals');
    await fillWithdrawal();

    await pressButton('Withdraw balance');
    await pressButton('Withdraw balance');

    const [request, retry] = fakeApi.getRequests(
      'POST /partners/*/withdrawals',
    );
    expect(request?.body).toHaveProperty('idempotencyKey', expect.any(String));
    expect(retry?.body).toEqual(request?.body);
  });

  it('shows why a deletion request is rejected', async () => {
    const { fakeApi } = await renderPartnerQueue({ status: 'suspended' });
    const message = 'This wallet still holds funds.';
    fakeApi.setError('POST /partners/partner-1/deletion-requests', {
      status: 409,
      code: 'wallet_not_empty',
      message,
    });

    await pressButton('File deletion');
    await pressButton('Request deletion');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('shows the removal date in place of File deletion', async () => {
    await renderPartnerQueue({
      status: 'suspended',
      removalAt: '2027-01-16T10:30:00Z',
    });

    expect(screen.getByText(/16 Jan 2027/)).toBeOnTheScreen();
    expect(screen.queryByText('File deletion')).not.toBeOnTheScreen();
  });
});
