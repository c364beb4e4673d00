import type {
  TopUpDetail,
  TransactionItem,
  WalletSummary,
} from '../../../src/services/generatedApi';
import { TEST_TIME } from '../timers';
import { DEPOSIT_RULE } from './auctions';

export function buildWallet(
  overrides: Partial<WalletSummary> = {},
): WalletSummary {
  const { total = 50_000, held = 0 } = overrides;
  return {
    partnerId: 'partner-1',
    total,
    held,
    available: total - held,
    leadingBidCount: 0,
    depositRule: DEPOSIT_RULE,
    latestTopUp: null,
    transactions: [],
    serverTime: TEST_TIME,
    ...overrides,
  };
}

export function buildTransaction(
  overrides: Partial<TransactionItem> = {},
): TransactionItem {
  return {
    id: 'transaction-1',
    partnerId: 'partner-1',
    type: 'topup',
    status: 'success',
    amount: 10_000,
    refId: 'top-up-1',
    bankReference: null,
    failureReason: null,
    auction: null,
    createdAt: TEST_TIME,
    ...overrides,
  };
}

export function buildTopUp(overrides: Partial<TopUpDetail> = {}): TopUpDetail {
  return {
    id: 'top-up-1',
    amount: 10_000,
    status: 'pending',
    checkoutUrl: 'https://api.motoboli.test/checkout/top-up-1',
    isAwaitingOperator: false,
    failureReason: null,
    updatedAt: TEST_TIME,
    ...overrides,
  };
}
