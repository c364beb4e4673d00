import { screen } from '@testing-library/react-native';

import { SEARCH_DEBOUNCE_MS } from '../../../src/hooks/forms/useDebouncedSearch';
import type { BankTransferItem } from '../../../src/services/generatedApi';
import { buildPage } from '../../support/factories/pages';
import { buildBankTransferItem } from '../../support/factories/requests';
import { renderRequestQueue } from '../../support/renderQueues';
import { advanceTime } from '../../support/timers';
import { pressButton, typeText } from '../../support/userActions';

const CONFIRM_ROUTE = 'POST /bank-transfers/top-up-1/confirm';

function renderTransfer(overrides?: Partial<BankTransferItem>) {
  return renderRequestQueue('bankTransfers', buildBankTransferItem(overrides));
}

async function confirmTransfer() {
  await pressButton('Confirm');
  await typeText('UTR', '5550 1873 6455');
  await typeText('Amount received', '25,000.00');
  await pressButton('Credit wallet');
}

describe('Bank transfers', () => {
  it("does not prefill the confirmation with the partner's claim", async () => {
    await renderTransfer();

    await pressButton('Confirm');

    expect(screen.getByLabelText('UTR')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Amount received')).toHaveDisplayValue('');
  });

  it('sends the UTR and the amount that the operator typed', async () => {
    const { fakeApi } = await renderTransfer();

    await confirmTransfer();

    expect(fakeApi.getRequests(CONFIRM_ROUTE)).toMatchObject([
      { body: { utr: '555018736455', amount: 25_000 } },
    ]);
  });

  it('removes a credited transfer from the queue', async () => {
    const { fakeApi } = await renderTransfer();
    fakeApi.setResponse(CONFIRM_ROUTE);
    fakeApi.setResponse('GET /bank-transfers', buildPage());

    await confirmTransfer();

    expect(screen.getByText('₹25,000 credited')).toBeOnTheScreen();
    expect(screen.getByText('No transfers to confirm')).toBeOnTheScreen();
  });

  it('shows utr_used on the UTR field', async () => {
    const { fakeApi } = await renderTransfer();
    const message = 'This UTR has already been used for another payment';
    fakeApi.setError(CONFIRM_ROUTE, {
      status: 409,
      code: 'utr_used',
      message,
      details: { fields: { utr: message } },
    });

    await confirmTransfer();

    expect(screen.getByHintText(message)).toHaveDisplayValue('5550 1873 6455');
  });

  it('declines with a reason', async () => {
    const { fakeApi } = await renderTransfer();

    await pressButton('Decline');
    await typeText('Reason', 'Not received');
    await pressButton('Decline transfer');

    expect(
      fakeApi.getRequests('POST /bank-transfers/top-up-1/decline'),
    ).toMatchObject([{ body: { reason: 'Not received' } }]);
  });

  it('finds an unreported top-up by its payment reference', async () => {
    const { fakeApi } = await renderTransfer();
    const unreportedTransfer = buildBankTransferItem({ claimedUtr: null });
    fakeApi.setResponse('GET /bank-transfers', ({ params }) =>
      buildPage(params.search === 'MB7K2QX9TD' ? [unreportedTransfer] : []),
    );

    await typeText('Search transfers', 'MB7K2QX9TD');
    await advanceTime(SEARCH_DEBOUNCE_MS);

    expect(screen.getByText('Not reported')).toBeOnTheScreen();
  });

  it('offers no action for a credited top-up', async () => {
    await renderTransfer({ status: 'success' });

    expect(screen.getByText('Credited')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Confirm|Decline)$/)).not.toBeOnTheScreen();
  });

  it('offers only Confirm for a failed top-up', async () => {
    await renderTransfer({ status: 'failed' });

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
    expect(screen.queryByText('Decline')).not.toBeOnTheScreen();
  });
});
