import { screen } from '@testing-library/react-native';

import type { AuctionSummary } from '../../../src/services/generatedApi';
import { buildAuction } from '../../support/factories/auctions';
import { buildPage } from '../../support/factories/pages';
import { getCurrentRoute, renderApp } from '../../support/renderApp';
import { pressButton, pressTab } from '../../support/userActions';

async function renderWatchlist(auctions: AuctionSummary[]) {
  const { fakeApi } = await renderApp();
  fakeApi.setResponse('GET /watchlist', buildPage(auctions));
  await pressButton('Watchlist');
  return fakeApi;
}

it('shows the result of a watched auction that has closed', async () => {
  await renderWatchlist([
    buildAuction({ status: 'closed', highestBid: 61_000 }),
  ]);

  expect(screen.getByText('Closed')).toBeOnTheScreen();
  expect(screen.getByText('Sold for')).toBeOnTheScreen();
  expect(screen.getByText('₹61,000')).toBeOnTheScreen();
});

it('removes an auction that is no longer watched', async () => {
  const fakeApi = await renderWatchlist([buildAuction({ isWatched: true })]);
  fakeApi.setResponse('DELETE /auctions/auction-1/watch');
  fakeApi.setResponse('GET /watchlist', buildPage());

  await pressButton('Remove from watchlist');

  expect(fakeApi.getRequests('DELETE /auctions/auction-1/watch')).toHaveLength(
    1,
  );
  expect(screen.getByText('Nothing on your watchlist')).toBeOnTheScreen();
});

it('leads from the empty state to Auctions', async () => {
  await renderWatchlist([]);

  await pressButton('See live auctions');

  expect(getCurrentRoute().name).toBe('Auctions');
});

it('leads from the empty state to Live when Upcoming was selected', async () => {
  await renderApp();
  await pressTab('Upcoming');
  await pressButton('Watchlist');

  await pressButton('See live auctions');

  expect(screen.getByRole('tab', { name: 'Live' })).toBeSelected();
});
