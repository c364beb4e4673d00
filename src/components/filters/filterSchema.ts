import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { i18n } from '../../locales/i18n';
import type { AuctionSort, FuelType } from '../../services/generatedApi';
import { MAXIMUM_AMOUNT } from '../../utils/amountSchema';
import { formatRupees, groupDigits } from '../../utils/formatNumber';
import { parseAmount } from '../../utils/parseNumber';
import type { AuctionFilters } from './auctionFilters';

const PRICE_LIMITS = { minimum: 0, maximum: MAXIMUM_AMOUNT };
const YEAR_LIMITS = { minimum: 1900, maximum: 2100 };

const t = i18n.getFixedT(null, 'auctions', 'filters');

/** Parses the text of a range field. Empty text gives null, which means no bound. */
function createBoundSchema(
  { minimum, maximum }: { minimum: number; maximum: number },
  message: string,
) {
  return z.string().transform((text, context) => {
    const parsed = parseAmount(text);
    if (parsed.status === 'empty') {
      return null;
    }
    if (
      parsed.status === 'valid' &&
      parsed.value >= minimum &&
      parsed.value <= maximum
    ) {
      return parsed.value;
    }
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

const priceSchema = createBoundSchema(
  PRICE_LIMITS,
  t('price.invalid', { maximum: formatRupees(PRICE_LIMITS.maximum) }),
);
const yearSchema = createBoundSchema(YEAR_LIMITS, t('year.invalid'));

export const filterSchema = z
  .object({
    sort: z.custom<AuctionSort>(),
    watched: z.boolean(),
    make: z.array(z.string()),
    fuelType: z.array(z.custom<FuelType>()),
    city: z.array(z.string()),
    minPrice: priceSchema,
    maxPrice: priceSchema,
    minYear: yearSchema,
    maxYear: yearSchema,
    maxKilometres: z.number().nullable(),
  })
  .superRefine(({ minPrice, maxPrice, minYear, maxYear }, context) => {
    if (minPrice !== null && maxPrice !== null && maxPrice < minPrice) {
      const message = t('price.reversed', { minimum: formatRupees(minPrice) });
      context.addIssue({ code: 'custom', path: ['maxPrice'], message });
    }
    if (minYear !== null && maxYear !== null && maxYear < minYear) {
      const message = t('year.reversed', { minimum: String(minYear) });
      context.addIssue({ code: 'custom', path: ['maxYear'], message });
    }
  });

export type FilterFormValues = z.input<typeof filterSchema>;
export type FilterControl = Control<FilterFormValues, unknown, AuctionFilters>;

export function toFormValues(filters: AuctionFilters): FilterFormValues {
  return {
    ...filters,
    minPrice: groupDigits(filters.minPrice ?? ''),
    maxPrice: groupDigits(filters.maxPrice ?? ''),
    minYear: String(filters.minYear ?? ''),
    maxYear: String(filters.maxYear ?? ''),
  };
}
