import type {
  AuctionChange,
  AuctionDetail,
  AuctionEvent,
  AuctionState,
  DepositRule,
  Listing,
} from '../../../src/services/generatedApi';
import { getTestTime, TEST_TIME } from '../timers';
import { buildVehicle } from './vehicles';

export const DEPOSIT_RULE: DepositRule = { percent: 10, minimum: 2_000 };

const LIVE_STATE: AuctionState = {
  id: 'auction-1',
  status: 'live',
  startAt: getTestTime(-3_600),
  endAt: getTestTime(1_800),
  originalEndAt: getTestTime(1_800),
  isEndFinal: false,
  highestBid: null,
  bidCount: 0,
  minimumBid: 50_000,
  version: 1,
};

/** A live auction with no bids and 30 minutes left. It also serves as a list item. */
export function buildAuction(
  overrides: Partial<AuctionDetail> = {},
): AuctionDetail {
  return {
    ...LIVE_STATE,
    lotNumber: 1042,
    vehicleId: 'vehicle-1',
    vehicle: buildVehicle(),
    basePrice: 50_000,
    marketValue: 70_000,
    minIncrement: 500,
    closedAt: null,
    cancellationReason: null,
    highestBidderId: null,
    winnerId: null,
    myBidStatus: null,
    myTopBid: null,
    myMaximumAmount: null,
    myHeldDeposit: 0,
    isWatched: false,
    depositRule: DEPOSIT_RULE,
    serverTime: TEST_TIME,
    ...overrides,
  };
}

export function buildListing(overrides: Partial<Listing> = {}): Listing {
  return {
    ...buildAuction(),
    winner: null,
    saleStatus: null,
    canRelist: false,
    ...overrides,
  };
}

/** The event's version follows that of buildAuction. */
export function buildAuctionEvent(
  change: AuctionChange,
  overrides: Partial<AuctionState> = {},
): AuctionEvent {
  return {
    type: 'auction',
    change,
    auction: { ...LIVE_STATE, version: 2, ...overrides },
  };
}
