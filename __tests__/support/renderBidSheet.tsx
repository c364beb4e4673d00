import { useAuctionDetailQuery } from '../../src/components/auctionDetail/useAuctionDetailQuery';
import type { BidMode } from '../../src/components/bids/bidOffer';
import { PlaceBidSheet } from '../../src/components/bids/PlaceBidSheet';
import { AUCTION_ROUTE } from './auctionDetail';
import { buildAuction } from './factories/auctions';
import { FakeApi } from './FakeApi';
import { renderWithProviders } from './renderWithProviders';
import { flushUpdates } from './timers';

function PolledBidSheet({ mode }: { mode: BidMode }) {
  const { currentData: auction } = useAuctionDetailQuery('auction-1');
  return (
    auction && (
      <PlaceBidSheet auction={auction} mode={mode} onClose={jest.fn()} />
    )
  );
}

/** Renders the open sheet on an auction that is polled as on Auction Detail. */
export async function renderBidSheet(
  auction = buildAuction(),
  mode: BidMode = 'single',
): Promise<FakeApi> {
  const fakeApi = new FakeApi();
  fakeApi.setResponse(AUCTION_ROUTE, auction);
  renderWithProviders(<PolledBidSheet mode={mode} />, { fakeApi });
  await flushUpdates();
  return fakeApi;
}
