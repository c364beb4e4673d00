import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { OfflineBannerHost } from '../../../src/components/common/OfflineBannerHost';
import { QueryView } from '../../../src/components/common/QueryView';
import { usePollingOptions } from '../../../src/hooks/queries/usePollingOptions';
import { api } from '../../../src/services/api';
import { appBackgrounded } from '../../../src/store/ui/appStateSlice';
import { buildWallet } from '../../support/factories/wallet';
import { FakeApi } from '../../support/FakeApi';
import { renderWithProviders } from '../../support/renderWithProviders';
import { advanceTime, flushUpdates, getTestTime } from '../../support/timers';
import { pressButton } from '../../support/userActions';

const STALE_TEXT = 'Could not refresh. Updated today, 4:00 pm';

function WalletTotal() {
  const query = api.useGetWalletQuery(undefined, usePollingOptions());
  return (
    <QueryView query={query} skeleton={null}>
      {wallet => <Text>{wallet.total}</Text>}
    </QueryView>
  );
}

async function renderWalletTotal(fakeApi = new FakeApi()) {
  renderWithProviders(
    <OfflineBannerHost>
      <WalletTotal />
    </OfflineBannerHost>,
    { fakeApi },
  );
  await flushUpdates();
  return fakeApi;
}

it('shows the skeleton during the first request', async () => {
  const fakeApi = new FakeApi();
  fakeApi.deferResponse('GET /wallet');

  await renderWalletTotal(fakeApi);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it("shows the server's message when there is no data", async () => {
  const fakeApi = new FakeApi();
  fakeApi.setError('GET /wallet', {
    status: 503,
    code: 'service_unavailable',
    message: 'Unavailable for a moment.',
  });

  await renderWalletTotal(fakeApi);

  expect(screen.getByText('Unavailable for a moment.')).toBeOnTheScreen();
});

it('loads the data on Retry after a timeout', async () => {
  const fakeApi = new FakeApi();
  fakeApi.setTimeoutError('GET /wallet');
  await renderWalletTotal(fakeApi);
  fakeApi.setResponse('GET /wallet', buildWallet({ total: 7_000 }));

  await pressButton('Retry');

  expect(screen.getByText('7000')).toBeOnTheScreen();
});

it('keeps the data and marks it stale after one failed poll', async () => {
  const fakeApi = await renderWalletTotal();
  fakeApi.isReachable = false;

  await advanceTime(30_000);

  expect(screen.getByText('50000')).toBeOnTheScreen();
  expect(screen.getByText(STALE_TEXT)).toBeOnTheScreen();
});

it('replaces the stale marker with the offline banner after two failed polls', async () => {
  const fakeApi = await renderWalletTotal();
  fakeApi.isReachable = false;

  await advanceTime(60_000);

  expect(
    screen.getByText('You are offline. Last updated today, 4:00 pm.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(STALE_TEXT)).not.toBeOnTheScreen();
});

it('clears the stale marker after a successful poll', async () => {
  const fakeApi = await renderWalletTotal();
  fakeApi.isReachable = false;
  await advanceTime(30_000);

  fakeApi.isReachable = true;
  await advanceTime(30_000);

  expect(screen.queryByText(/Could not refresh/)).not.toBeOnTheScreen();
});

describe('the refreshing marker', () => {
  const REFRESHING_TEXT = 'Refreshing. Last updated today, 4:00 pm';

  async function startRefresh(dataAgeMs: number) {
    const { fakeApi, store } = renderWithProviders(<WalletTotal />);
    await flushUpdates();
    act(() => {
      store.dispatch(appBackgrounded());
    });
    await advanceTime(dataAgeMs);
    const response = fakeApi.deferResponse('GET /wallet');
    act(() => {
      store.dispatch(api.util.invalidateTags(['Wallet']));
    });
    await flushUpdates();
    return response;
  }

  it('dates old data once the request is slow', async () => {
    await startRefresh(120_000);

    await advanceTime(1_500);

    expect(screen.getByText(REFRESHING_TEXT)).toBeOnTheScreen();
  });

  it('is hidden in the first second of the request', async () => {
    await startRefresh(120_000);

    await advanceTime(1_000);

    expect(screen.queryByText(REFRESHING_TEXT)).not.toBeOnTheScreen();
  });

  it('is removed when the request ends, even if the data is still old', async () => {
    const response = await startRefresh(120_000);
    await advanceTime(90_000);

    response.resolve(buildWallet({ serverTime: getTestTime(121) }));
    await flushUpdates();

    expect(screen.queryByText(/^Refreshing/)).not.toBeOnTheScreen();
  });

  it('is hidden for recent data', async () => {
    await startRefresh(30_000);

    await advanceTime(1_500);

    expect(screen.queryByText(REFRESHING_TEXT)).not.toBeOnTheScreen();
  });
});
