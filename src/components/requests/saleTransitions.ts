import type { SaleStatus } from '../../services/generatedApi';

export type NextSaleStatus = Exclude<SaleStatus, 'payment_due'>;

/** The statuses that can follow each status, in the order of their buttons. */
export const NEXT_SALE_STATUSES: Record<SaleStatus, NextSaleStatus[]> = {
  payment_due: ['forfeited', 'refunded', 'paid'],
  paid: ['refunded', 'collected'],
  collected: [],
  forfeited: [],
  refunded: [],
};

export function isCancellationStatus(status: SaleStatus): boolean {
  return status === 'forfeited' || status === 'refunded';
}
