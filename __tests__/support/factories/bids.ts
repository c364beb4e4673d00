import type {
  BidHistoryItem,
  OwnBid,
  SaleDetail,
} from '../../../src/services/generatedApi';
import { TEST_TIME } from '../timers';
import { buildAuction } from './auctions';

export function buildOwnBid(overrides: Partial<OwnBid> = {}): OwnBid {
  return {
    id: 'bid-1',
    auctionId: 'auction-1',
    partnerId: 'partner-1',
    amount: 50_000,
    status: 'leading',
    placedAt: TEST_TIME,
    ...overrides,
  };
}

export function buildBidHistoryItem(
  overrides: Partial<BidHistoryItem> = {},
): BidHistoryItem {
  return {
    id: 'bid-1',
    amount: 50_000,
    placedAt: TEST_TIME,
    bidderNumber: 1,
    isMine: false,
    ...overrides,
  };
}

export function buildSale(overrides: Partial<SaleDetail> = {}): SaleDetail {
  return {
    auctionId: 'auction-1',
    auction: buildAuction({
      status: 'closed',
      endAt: TEST_TIME,
      originalEndAt: TEST_TIME,
      closedAt: TEST_TIME,
      highestBid: 50_000,
      bidCount: 1,
      myBidStatus: 'won',
      myTopBid: 50_000,
      winnerId: 'partner-1',
    }),
    status: 'payment_due',
    price: 50_000,
    deposit: 5_000,
    balance: 45_000,
    createdAt: TEST_TIME,
    paidAt: null,
    finishedAt: null,
    supportPhone: '9000000001',
    ...overrides,
  };
}
