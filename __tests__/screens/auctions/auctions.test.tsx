import { screen } from '@testing-library/react-native';

import { buildAuction } from '../../support/factories/auctions';
import { buildPage } from '../../support/factories/pages';
import { buildOperator } from '../../support/factories/partners';
import { FakeApi } from '../../support/FakeApi';
import { getCurrentRoute, renderApp } from '../../support/renderApp';
import { renderAuctions } from '../../support/renderAuctions';
import { advanceTime, getTestTime } from '../../support/timers';
import {
  pressButton,
  pressTab,
  pullToRefresh,
} from '../../support/userActions';

const VEHICLE_NAME = 'Royal Enfield Classic 350';

describe('states', () => {
  it('shows a skeleton during the first load', async () => {
    const fakeApi = new FakeApi();
    fakeApi.deferResponse('GET /auctions');

    await renderApp({ fakeApi });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('says that there are no auctions', async () => {
    await renderAuctions([]);

    expect(screen.getByText('No auctions right now')).toBeOnTheScreen();
  });

  it('leads from an empty Live segment to Upcoming', async () => {
    await renderAuctions([]);

    await pressButton('See upcoming auctions');

    expect(screen.getByRole('tab', { name: 'Upcoming' })).toBeSelected();
  });

  it('keeps Upcoming selected after a visit to another tab', async () => {
    await renderAuctions([]);
    await pressTab('Upcoming');

    await pressTab('Wallet');
    await pressTab('Auctions');

    expect(screen.getByRole('tab', { name: 'Upcoming' })).toBeSelected();
  });

  it('loads the list on Retry after an error', async () => {
    const fakeApi = new FakeApi();
    fakeApi.setTimeoutError('GET /auctions');
    await renderApp({ fakeApi });
    fakeApi.setResponse('GET /auctions', buildPage([buildAuction()]));

    await pressButton('Retry');

    expect(screen.getByText(VEHICLE_NAME)).toBeOnTheScreen();
  });

  it('requests scheduled auctions for Upcoming', async () => {
    const { fakeApi } = await renderAuctions([]);

    await pressTab('Upcoming');

    expect(fakeApi.getRequests('GET /auctions')).toMatchObject([
      { params: { status: 'live' } },
      { params: { status: 'scheduled' } },
    ]);
  });
});

describe('refresh', () => {
  it('shows a new auction after 30 seconds', async () => {
    const { fakeApi } = await renderAuctions([]);
    fakeApi.setResponse('GET /auctions', buildPage([buildAuction()]));

    await advanceTime(30_000);

    expect(screen.getByText(VEHICLE_NAME)).toBeOnTheScreen();
  });

  it('shows a new auction after a pull', async () => {
    const { fakeApi } = await renderAuctions([]);
    fakeApi.setResponse('GET /auctions', buildPage([buildAuction()]));

    await pullToRefresh();

    expect(screen.getByText(VEHICLE_NAME)).toBeOnTheScreen();
  });

  it('refetches when a countdown ends', async () => {
    const { fakeApi } = await renderAuctions([
      buildAuction({ endAt: getTestTime(5) }),
    ]);
    fakeApi.setResponse('GET /auctions', buildPage());

    await advanceTime(6_000);

    expect(screen.getByText('No auctions right now')).toBeOnTheScreen();
  });

  it('refetches again when the server has not yet closed the auction', async () => {
    const { fakeApi } = await renderAuctions([
      buildAuction({ endAt: getTestTime(5) }),
    ]);
    await advanceTime(6_000);
    fakeApi.setResponse('GET /auctions', buildPage());

    await advanceTime(3_000);

    expect(screen.getByText('No auctions right now')).toBeOnTheScreen();
  });
});

describe('header', () => {
  it('opens Alerts from a button that shows the unread count', async () => {
    const fakeApi = new FakeApi();
    fakeApi.setResponse('GET /notifications/unread-count', { count: 3 });
    await renderApp({ fakeApi });

    await pressButton('Alerts, 3 unread');

    expect(getCurrentRoute().name).toBe('Notifications');
  });

  it('gives an operator no watchlist or alerts controls', async () => {
    await renderAuctions([buildAuction()], { partner: buildOperator() });

    await pressTab('Auctions');

    expect(screen.getByText(VEHICLE_NAME)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/watchlist|alerts/i)).not.toBeOnTheScreen();
  });
});
