import { fireEvent, screen } from '@testing-library/react-native';

import {
  AUCTION_ROUTE,
  buildAuctionWithBid,
  buildLeadingAuction,
  renderAuctionDetail,
} from '../../support/auctionDetail';
import { buildAuction } from '../../support/factories/auctions';
import { buildOperator } from '../../support/factories/partners';
import { FakeApi } from '../../support/FakeApi';
import {
  getCurrentRoute,
  navigateTo,
  renderApp,
} from '../../support/renderApp';
import { getTestTime } from '../../support/timers';
import { pressButton } from '../../support/userActions';

it('shows a skeleton during the first load', async () => {
  const fakeApi = new FakeApi();
  fakeApi.deferResponse(AUCTION_ROUTE);
  await renderApp({ fakeApi });

  await navigateTo('AuctionDetail', { auctionId: 'auction-1' });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('recovers from a failed first load on Retry', async () => {
  const fakeApi = new FakeApi();
  fakeApi.setTimeoutError(AUCTION_ROUTE);
  await renderApp({ fakeApi });
  await navigateTo('AuctionDetail', { auctionId: 'auction-1' });
  fakeApi.setResponse(AUCTION_ROUTE, buildAuction());

  await pressButton('Retry');

  expect(screen.getByText('Royal Enfield Classic 350')).toBeOnTheScreen();
});

it.each([
  ['Base price · No bids', buildAuction()],
  ['You are leading', buildLeadingAuction()],
  ['You are outbid', buildAuctionWithBid(51_000, { myBidStatus: 'outbid' })],
  ['Extended', buildAuction({ originalEndAt: getTestTime(1_700) })],
  [
    'Closing time is final',
    buildAuction({ originalEndAt: getTestTime(0), isEndFinal: true }),
  ],
])('shows "%s" on a live auction', async (text, auction) => {
  await renderAuctionDetail(auction);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it.each([
  [
    'Opens at 4:30 pm',
    buildAuction({ status: 'scheduled', startAt: getTestTime(1_800) }),
  ],
  [
    'Sold to another dealer',
    buildAuctionWithBid(51_000, { status: 'closed', myBidStatus: 'lost' }),
  ],
  ['Not sold', buildAuction({ status: 'closed' })],
  [
    'Listed twice',
    buildAuction({ status: 'cancelled', cancellationReason: 'Listed twice' }),
  ],
])('shows "%s" and no Bid button', async (text, auction) => {
  await renderAuctionDetail(auction);

  expect(screen.getByText(text, { exact: false })).toBeOnTheScreen();
  expect(screen.queryByText(/^Bid ₹/)).not.toBeOnTheScreen();
});

it('leads the winner to the sale', async () => {
  await renderAuctionDetail(
    buildLeadingAuction({ status: 'closed', myBidStatus: 'won' }),
  );

  await pressButton('View purchase');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Sale',
    params: { auctionId: 'auction-1' },
  });
});

it('gives an operator no Bid button', async () => {
  await renderAuctionDetail(buildAuction(), { partner: buildOperator() });

  expect(screen.getByText('Operators cannot bid')).toBeOnTheScreen();
  expect(screen.queryByText(/^Bid ₹/)).not.toBeOnTheScreen();
});

it('names the model in the header once the carousel has scrolled away', async () => {
  await renderAuctionDetail();

  fireEvent.scroll(screen.getByTestId('auction-detail-scroll'), {
    nativeEvent: { contentOffset: { y: 600 } },
  });

  expect(screen.getByText('Classic 350')).toBeOnTheScreen();
});

it('hides sold prices when there are none', async () => {
  await renderAuctionDetail();

  expect(screen.queryByText('Sold prices')).not.toBeOnTheScreen();
});

it('opens the full report, which lists every unchecked item', async () => {
  await renderAuctionDetail();

  await pressButton('Full report');

  expect(screen.getAllByText('Not checked')).toHaveLength(12);
});
