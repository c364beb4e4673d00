import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { PagedList } from '../../../src/components/common/PagedList';
import { usePollingOptions } from '../../../src/hooks/queries/usePollingOptions';
import { api } from '../../../src/services/api';
import type { AuctionSummary } from '../../../src/services/generatedApi';
import { buildAuction } from '../../support/factories/auctions';
import { buildPage } from '../../support/factories/pages';
import { FakeApi } from '../../support/FakeApi';
import { renderWithProviders } from '../../support/renderWithProviders';
import { advanceTime, flushUpdates } from '../../support/timers';
import { pressButton, pullToRefresh } from '../../support/userActions';

const firstAuction = buildAuction({ id: 'first' });
const secondAuction = buildAuction({ id: 'second' });

function AuctionIdList() {
  return (
    <PagedList
      query={api.useAuctionsInfiniteQuery(
        { status: 'live' },
        usePollingOptions(),
      )}
      renderItem={({ item }) => <Text>{item.id}</Text>}
      skeleton={null}
      emptyState={<Text>Empty</Text>}
    />
  );
}

async function renderList(fakeApi = new FakeApi()) {
  renderWithProviders(<AuctionIdList />, { fakeApi });
  await flushUpdates();
  return fakeApi;
}

function renderTwoPages(
  firstItems: AuctionSummary[],
  secondItems: AuctionSummary[],
) {
  const fakeApi = new FakeApi();
  fakeApi.setResponse('GET /auctions', ({ params }) =>
    params.cursor === 'next'
      ? buildPage(secondItems)
      : buildPage(firstItems, 'next'),
  );
  return renderList(fakeApi);
}

it('shows the empty state when there are no items', async () => {
  await renderList();

  expect(screen.getByText('Empty')).toBeOnTheScreen();
});

it('appends the next page without repeating an item', async () => {
  await renderTwoPages([firstAuction], [firstAuction, secondAuction]);

  expect(await screen.findByText('second')).toBeOnTheScreen();
  expect(screen.getAllByText('first')).toHaveLength(1);
});

it('keeps its items and offers Retry when the next page fails', async () => {
  const fakeApi = new FakeApi();
  const firstResponse = fakeApi.deferResponse('GET /auctions');
  await renderList(fakeApi);
  fakeApi.setTimeoutError('GET /auctions');
  firstResponse.resolve(buildPage([firstAuction], 'next'));
  await screen.findByText('Retry');
  fakeApi.setResponse('GET /auctions', buildPage([secondAuction]));

  await pressButton('Retry');

  expect(screen.getByText('first')).toBeOnTheScreen();
  expect(screen.getByText('second')).toBeOnTheScreen();
});

it('refetches on a pull', async () => {
  const fakeApi = await renderList();
  fakeApi.setResponse('GET /auctions', buildPage([firstAuction]));

  await pullToRefresh();

  expect(screen.getByText('first')).toBeOnTheScreen();
});

it('marks two loaded pages as stale after a failed poll', async () => {
  const fakeApi = await renderTwoPages([firstAuction], [secondAuction]);
  await screen.findByText('second');
  fakeApi.isReachable = false;

  await advanceTime(30_000);

  expect(screen.getByText(/Could not refresh/)).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
});

it('loads the next page when no loaded item remains', async () => {
  await renderTwoPages([], [secondAuction]);

  expect(await screen.findByText('second')).toBeOnTheScreen();
});
