import type {
  BankTransferItem,
  PostponedDeletion,
  QueueCounts,
  SaleItem,
  WithdrawalItem,
} from '../../../src/services/generatedApi';
import { getTestTime } from '../timers';
import { buildPartner } from './partners';

const SECONDS_PER_DAY = 86_400;

export function buildQueueCounts(
  overrides: Partial<QueueCounts> = {},
): QueueCounts {
  return {
    partners: 0,
    bankTransfers: 0,
    withdrawals: 0,
    sales: 0,
    deletions: 0,
    ...overrides,
  };
}

export function buildBankTransferItem(
  overrides: Partial<BankTransferItem> = {},
): BankTransferItem {
  return {
    id: 'top-up-1',
    amount: 25_000,
    status: 'pending',
    paymentReference: 'MB7K2QX9TD',
    claimedUtr: '402918736455',
    updatedAt: getTestTime(-1_080),
    partner: buildPartner(),
    ...overrides,
  };
}

export function buildWithdrawalItem(
  overrides: Partial<WithdrawalItem> = {},
): WithdrawalItem {
  return {
    id: 'withdrawal-1',
    amount: 15_000,
    status: 'pending',
    accountHolder: 'Asha Kulkarni',
    accountNumber: '000098765432',
    ifsc: 'HDFC0001234',
    isFirstPayment: false,
    createdAt: getTestTime(-10_800),
    partner: buildPartner(),
    ...overrides,
  };
}

export function buildSaleItem(overrides: Partial<SaleItem> = {}): SaleItem {
  return {
    auctionId: 'auction-1',
    auction: {
      id: 'auction-1',
      lotNumber: 1042,
      vehicleName: 'Royal Enfield Classic 350',
    },
    status: 'payment_due',
    price: 50_000,
    deposit: 5_000,
    balance: 45_000,
    createdAt: getTestTime(-3_600),
    paidAt: null,
    finishedAt: null,
    partner: buildPartner(),
    ...overrides,
  };
}

export function buildPostponedDeletion(
  overrides: Partial<PostponedDeletion> = {},
): PostponedDeletion {
  return {
    id: 'deletion-1',
    partnerId: 'partner-1',
    partner: buildPartner(),
    status: 'open',
    requestedAt: getTestTime(-8 * SECONDS_PER_DAY),
    removalAt: getTestTime(-SECONDS_PER_DAY),
    deadlineAt: getTestTime(22 * SECONDS_PER_DAY),
    blockers: ['balance'],
    paymentReference: 'MB7K2QX9TD',
    ...overrides,
  };
}
