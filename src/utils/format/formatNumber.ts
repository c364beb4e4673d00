import { i18n } from '../../locales/i18n';

export const RUPEE_SIGN = '₹';
const MINUS_SIGN = '−';

/** Groups digits as 12,34,567. `Intl` is avoided because its output varies by OS. */
export function groupDigits(wholeNumber: number | string): string {
  return String(wholeNumber).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}

export function formatRupees(amount: number): string {
  const sign = amount < 0 ? MINUS_SIGN : '';
  return `${sign}${RUPEE_SIGN}${groupDigits(Math.round(Math.abs(amount)))}`;
}

/** Like `formatRupees`, with a plus sign before a positive amount. */
export function formatSignedRupees(amount: number): string {
  return amount > 0 ? `+${formatRupees(amount)}` : formatRupees(amount);
}

export function formatKilometres(kilometres: number): string {
  return i18n.t('format:kilometres', { distance: groupDigits(kilometres) });
}
