import {
  CHECKOUT_RETURN_PATH,
  MAXIMUM_TOP_UP,
  MINIMUM_TOP_UP,
} from '../../config/topUps';
import type { DepositRule } from '../../services/generatedApi';
import { MAXIMUM_AMOUNT } from '../../utils/schemas/amountSchema';

export function clampTopUpAmount(amount: number): number {
  return Math.min(Math.max(amount, MINIMUM_TOP_UP), MAXIMUM_TOP_UP);
}

/** Returns the highest bid whose deposit fits in balance, or null if none does. */
export function calculateBidLimit(
  balance: number,
  { percent, minimum }: DepositRule,
): number | null {
  return balance < minimum
    ? null
    : Math.min(Math.floor((balance * 100) / percent), MAXIMUM_AMOUNT);
}

/** Ignores the query, where a provider's own pages can carry the return URL. */
export function isCheckoutReturnUrl(url: string): boolean {
  return url.replace(/[?#].*/, '').endsWith(CHECKOUT_RETURN_PATH);
}
