import { screen } from '@testing-library/react-native';

import type { SaleStatus } from '../../../src/services/generatedApi';
import { buildPage } from '../../support/factories/pages';
import { buildSaleItem } from '../../support/factories/requests';
import { renderRequestQueue } from '../../support/renderQueues';
import { advanceTime } from '../../support/timers';
import { pressButton, typeText } from '../../support/userActions';

const STATUS_ROUTE = 'POST /sales/auction-1/status';

function renderSale(status: SaleStatus) {
  return renderRequestQueue('sales', buildSaleItem({ status }));
}

describe('Sales', () => {
  it.each([
    ['payment_due', 'paid', 'Mark paid', 'Record payment'],
    ['payment_due', 'forfeited', 'Forfeit', 'Forfeit deposit'],
    ['payment_due', 'refunded', 'Refund', 'Refund deposit'],
    ['paid', 'collected', 'Mark collected', 'Record handover'],
    ['paid', 'refunded', 'Refund', 'Refund deposit'],
  ] as const)(
    'changes %s to %s',
    async (previousStatus, status, label, confirmLabel) => {
      const { fakeApi } = await renderSale(previousStatus);

      await pressButton(label);
      await pressButton(confirmLabel);

      expect(fakeApi.getRequests(STATUS_ROUTE)).toMatchObject([
        { body: { status, previousStatus, utr: null } },
      ]);
    },
  );

  it('sends the UTR of a payment', async () => {
    const { fakeApi } = await renderSale('payment_due');

    await pressButton('Mark paid');
    await typeText('UTR (optional)', '4029 1873 6455');
    await pressButton('Record payment');

    expect(fakeApi.getRequests(STATUS_ROUTE)).toMatchObject([
      { body: { utr: '402918736455' } },
    ]);
  });

  it('sends the status that the operator saw, even after a poll', async () => {
    const { fakeApi } = await renderSale('payment_due');
    await pressButton('Refund');
    fakeApi.setResponse(
      'GET /sales',
      buildPage([buildSaleItem({ status: 'paid' })]),
    );
    await advanceTime(30_000);

    await pressButton('Refund deposit');

    expect(fakeApi.getRequests(STATUS_ROUTE)).toMatchObject([
      { body: { previousStatus: 'payment_due' } },
    ]);
  });

  it('reopens a dialog without the conflict of an earlier attempt', async () => {
    const { fakeApi } = await renderSale('payment_due');
    const message = 'This sale is marked as paid.';
    fakeApi.setError(STATUS_ROUTE, { status: 409, code: 'conflict', message });
    await pressButton('Refund');
    await pressButton('Refund deposit');
    await pressButton('Close');
    await advanceTime(1_000);

    await pressButton('Refund');

    expect(screen.getByText('Refund this sale?')).toBeOnTheScreen();
    expect(screen.queryByText(message)).not.toBeOnTheScreen();
  });

  it('does not offer Forfeit for a paid sale', async () => {
    await renderSale('paid');

    expect(screen.queryByText('Forfeit')).not.toBeOnTheScreen();
  });

  it('states the deposit that a forfeit keeps', async () => {
    await renderSale('payment_due');

    await pressButton('Forfeit');

    expect(screen.getByText(/loses the ₹5,000 deposit/)).toBeOnTheScreen();
  });

  it('states the balance to return when a paid sale is refunded', async () => {
    await renderSale('paid');

    await pressButton('Refund');

    expect(screen.getByText(/paid ₹45,000 outside the app/)).toBeOnTheScreen();
  });
});
