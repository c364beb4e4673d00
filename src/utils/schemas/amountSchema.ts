import { z } from 'zod';

import { i18n } from '../../locales/i18n';
import { formatRupees } from '../format/formatNumber';
import { parseAmount } from '../input/parseNumber';

/** The largest amount that the API accepts in any field. */
export const MAXIMUM_AMOUNT = 10_000_000;

interface AmountLimits {
  minimum?: number;
  maximum?: number;
}

const t = i18n.getFixedT(null, 'wallet', 'amountErrors');

/** Converts typed text to whole rupees from minimum to maximum, inclusive. */
export function createAmountSchema({
  minimum = 1,
  maximum = MAXIMUM_AMOUNT,
}: AmountLimits = {}): z.ZodType<number, string> {
  return z
    .string()
    .transform((text, context) => {
      const amount = parseAmount(text);
      if (amount.status === 'valid') {
        return amount.value;
      }
      context.addIssue({ code: 'custom', message: t(amount.status) });
      return z.NEVER;
    })
    .pipe(
      z
        .number()
        .min(minimum, t('tooLow', { amount: formatRupees(minimum) }))
        .max(maximum, t('tooHigh', { amount: formatRupees(maximum) })),
    );
}
