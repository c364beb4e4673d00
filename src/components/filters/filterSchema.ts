import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { i18n } from '../../locales/i18n';
import type { AuctionSort, FuelType } from '../../services/generatedApi';
import { formatRupees, groupDigits } from '../../utils/format/formatNumber';
import { createAmountSchema } from '../../utils/schemas/amountSchema';
import {
  allowBlank,
  createIntegerSchema,
} from '../../utils/schemas/fieldSchemas';
import type { AuctionFilters } from './auctionFilters';

/** Wide bounds that only reject a typing error, such as a two-digit year. */
const MINIMUM_YEAR = 1900;
const MAXIMUM_YEAR = 2099;

const t = i18n.getFixedT(null, 'auctions', 'filters');

const priceSchema = allowBlank(createAmountSchema({ minimum: 0 }));
const yearSchema = allowBlank(
  createIntegerSchema(MINIMUM_YEAR, MAXIMUM_YEAR, t('year.invalid')),
);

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
