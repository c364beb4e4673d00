import { screen } from '@testing-library/react-native';

import type { PostponedDeletion } from '../../../src/services/generatedApi';
import { buildPage } from '../../support/factories/pages';
import { buildPartner } from '../../support/factories/partners';
import { buildPostponedDeletion } from '../../support/factories/requests';
import { renderRequestQueue } from '../../support/renderQueues';
import { getTestTime } from '../../support/timers';
import { pressButton, typeText } from '../../support/userActions';

function renderDeletion(overrides?: Partial<PostponedDeletion>) {
  return renderRequestQueue('deletions', buildPostponedDeletion(overrides));
}

describe('Postponed deletions', () => {
  it('shows the deadline and every blocker', async () => {
    await renderDeletion({ blockers: ['balance', 'unfinished_sale'] });

    expect(screen.getByText('31 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByText('The wallet holds money')).toBeOnTheScreen();
    expect(screen.getByText('A sale is unfinished')).toBeOnTheScreen();
  });

  it('marks a request whose deadline has passed', async () => {
    await renderDeletion({ deadlineAt: getTestTime(-60) });

    expect(screen.getByText('Overdue')).toBeOnTheScreen();
  });

  it.each([
    ['pending_withdrawal', 'Withdrawals', 'Open withdrawals'],
    ['unfinished_sale', 'Sales', 'Open sales'],
  ] as const)('leads from %s to %s', async (blocker, queueName, label) => {
    await renderDeletion({ blockers: [blocker] });

    await pressButton(label);

    expect(screen.getByRole('radio', { name: queueName })).toBeChecked();
  });

  it('searches the transfers for a pending top-up', async () => {
    const { fakeApi } = await renderDeletion({ blockers: ['pending_top_up'] });

    await pressButton('Find the transfer');

    expect(fakeApi.getRequests('GET /bank-transfers')).toMatchObject([
      { params: { search: 'MB7K2QX9TD' } },
    ]);
  });

  it('offers a withdrawal of the balance after a suspension', async () => {
    const { fakeApi } = await renderDeletion({ blockers: ['balance'] });
    const partner = buildPartner({ status: 'suspended' });
    fakeApi.setResponse('POST /partners/partner-1/suspend', partner);
    fakeApi.setResponse(
      'GET /deletion-requests',
      buildPage([buildPostponedDeletion({ partner })]),
    );

    await pressButton('Suspend');
    await typeText('Reason', 'Closing the account');
    await pressButton('Suspend partner');

    expect(screen.getByText('File withdrawal')).toBeOnTheScreen();
  });

  it('identifies an erased partner by the payment reference', async () => {
    const partner = buildPartner({ status: 'suspended', isErased: true });

    await renderDeletion({ partner });

    expect(screen.getByText('MB7K2QX9TD')).toBeOnTheScreen();
    expect(screen.queryByText('Phone')).not.toBeOnTheScreen();
  });
});
