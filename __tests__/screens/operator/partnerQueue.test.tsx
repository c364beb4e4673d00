import { fireEvent, screen } from '@testing-library/react-native';

import { SEARCH_DEBOUNCE_MS } from '../../../src/hooks/forms/useDebouncedSearch';
import { disconnectNetwork } from '../../support/connectivity';
import { buildPage } from '../../support/factories/pages';
import { buildOperator, buildPartner } from '../../support/factories/partners';
import { buildQueueCounts } from '../../support/factories/requests';
import { FakeApi } from '../../support/FakeApi';
import { getCurrentRoute, renderApp } from '../../support/renderApp';
import { renderPartnerQueue } from '../../support/renderQueues';
import { advanceTime, flushUpdates } from '../../support/timers';
import {
  pressButton,
  pressRadio,
  pullToRefresh,
  typeText,
} from '../../support/userActions';

describe('Operator tab', () => {
  it('opens a new listing', async () => {
    await renderPartnerQueue();

    await pressButton('New listing');

    expect(getCurrentRoute()).toEqual({
      name: 'ListingForm',
      params: { mode: 'new' },
    });
  });

  it('updates the queue counts on a pull', async () => {
    const { fakeApi } = await renderPartnerQueue();
    fakeApi.setResponse(
      'GET /queue-counts',
      buildQueueCounts({ partners: 3, withdrawals: 1, sales: 4 }),
    );

    await pullToRefresh();

    expect(screen.getByRole('radio', { name: 'Pending 3' })).toBeChecked();
    expect(screen.getByRole('tab', { name: /^Requests/ })).toHaveTextContent(
      /5/,
    );
  });
});

describe('Partner queue', () => {
  it('shows the details, the age and the e-mail status of a registration', async () => {
    await renderPartnerQueue({ licenceNo: null, isEmailConfirmed: false });

    expect(screen.getByText('Asha Kulkarni · Pune')).toBeOnTheScreen();
    expect(screen.getByText('2h')).toBeOnTheScreen();
    expect(screen.getByText('Not given')).toBeOnTheScreen();
    expect(screen.getByText('Not confirmed')).toBeOnTheScreen();
  });

  it('shows the reason of a rejected partner, who cannot be verified', async () => {
    await renderPartnerQueue({
      status: 'rejected',
      rejectionReason: 'No licence',
    });

    expect(screen.getByText('Reason: No licence')).toBeOnTheScreen();
    expect(screen.queryByText('Verify')).not.toBeOnTheScreen();
  });

  it('calls the phone number', async () => {
    const { device } = await renderPartnerQueue();

    await pressButton('Call Asha Kulkarni on 90000 00123');

    expect(device.linking.openUrl).toHaveBeenCalledWith('tel:+919000000123');
  });

  it('shows a skeleton while a status loads', async () => {
    const { fakeApi } = await renderPartnerQueue();
    fakeApi.deferResponse('GET /partners');

    await pressRadio('Verified');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('offers Retry when a status fails to load', async () => {
    const { fakeApi } = await renderPartnerQueue();
    fakeApi.setTimeoutError('GET /partners');

    await pressRadio('Verified');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('shows the empty state of the selected status', async () => {
    await renderPartnerQueue();

    await pressRadio('Suspended');

    expect(screen.getByText('No suspended partners')).toBeOnTheScreen();
  });

  it('searches within the selected status', async () => {
    const { fakeApi } = await renderPartnerQueue({ status: 'verified' });

    await typeText('Search partners', ' kulkarni ');
    await advanceTime(SEARCH_DEBOUNCE_MS);

    expect(fakeApi.getRequests('GET /partners').at(-1)?.params).toMatchObject({
      status: 'verified',
      search: 'kulkarni',
    });
  });

  it('clears a search that has no match', async () => {
    await renderApp({ partner: buildOperator() });
    await typeText('Search partners', 'Shimla');
    await advanceTime(SEARCH_DEBOUNCE_MS);

    await pressButton('Show all');

    expect(screen.getByLabelText('Search partners')).toHaveDisplayValue('');
  });

  it('appends the next page', async () => {
    const fakeApi = new FakeApi();
    const firstPage = buildPage([buildPartner()], 'next');
    const lastPage = buildPage([
      buildPartner({ id: 'partner-2', businessName: 'Sahyadri Motors' }),
    ]);
    fakeApi.setResponse('GET /partners', ({ params }) =>
      params.cursor ? lastPage : firstPage,
    );
    await renderApp({ fakeApi, partner: buildOperator() });

    fireEvent(screen.getByText('Kulkarni Two Wheelers'), 'endReached');
    await flushUpdates();

    expect(screen.getByText('Sahyadri Motors')).toBeOnTheScreen();
  });

  it('is read-only while offline', async () => {
    const context = await renderPartnerQueue();

    await disconnectNetwork(context);

    expect(screen.getByRole('button', { name: 'Verify' })).toBeDisabled();
    expect(
      screen.getByRole('button', { name: 'Change e-mail' }),
    ).toBeDisabled();
  });
});
