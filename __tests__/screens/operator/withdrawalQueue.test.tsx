import { screen } from '@testing-library/react-native';

import type { WithdrawalItem } from '../../../src/services/generatedApi';
import { buildWithdrawalItem } from '../../support/factories/requests';
import { renderRequestQueue } from '../../support/renderQueues';
import { pressButton, typeText } from '../../support/userActions';

const COMPLETE_ROUTE = 'POST /withdrawals/withdrawal-1/complete';

function renderWithdrawal(overrides?: Partial<WithdrawalItem>) {
  return renderRequestQueue('withdrawals', buildWithdrawalItem(overrides));
}

describe('Withdrawals', () => {
  it('shows the amount, the bank account and the contact details', async () => {
    await renderWithdrawal();

    expect(screen.getByText('₹15,000')).toBeOnTheScreen();
    expect(screen.getByText('000098765432')).toBeOnTheScreen();
    expect(screen.getByText('HDFC0001234')).toBeOnTheScreen();
    expect(screen.getByText('asha@example.com')).toBeOnTheScreen();
  });

  it('offers a call to the registered phone for a first payment', async () => {
    const { device } = await renderWithdrawal({ isFirstPayment: true });

    await pressButton('Call 90000 00123');

    expect(screen.getByText('First payment to this account')).toBeOnTheScreen();
    expect(device.linking.openUrl).toHaveBeenCalledWith('tel:+919000000123');
  });

  it('does not mark an account that has been paid before', async () => {
    await renderWithdrawal({ isFirstPayment: false });

    expect(screen.queryByText(/First payment/)).not.toBeOnTheScreen();
  });

  it('completes with the normalized UTR', async () => {
    const { fakeApi } = await renderWithdrawal();

    await pressButton('Complete');
    await typeText('UTR', 'n 0091 2345 6789');
    await pressButton('Mark as sent');

    expect(fakeApi.getRequests(COMPLETE_ROUTE)).toMatchObject([
      { body: { utr: 'N009123456789' } },
    ]);
  });

  it('requires a UTR to complete', async () => {
    const { fakeApi } = await renderWithdrawal();

    await pressButton('Complete');
    await pressButton('Mark as sent');

    expect(screen.getByText(/^Enter the UTR/)).toBeOnTheScreen();
    expect(fakeApi.getRequests(COMPLETE_ROUTE)).toHaveLength(0);
  });

  it('declines with a reason', async () => {
    const { fakeApi } = await renderWithdrawal();

    await pressButton('Decline');
    await typeText('Reason', 'Wrong account');
    await pressButton('Decline withdrawal');

    expect(
      fakeApi.getRequests('POST /withdrawals/withdrawal-1/decline'),
    ).toMatchObject([{ body: { reason: 'Wrong account' } }]);
  });
});
