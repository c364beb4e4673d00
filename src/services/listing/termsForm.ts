import { z } from 'zod';

import { i18n } from '../../locales/i18n';
import { groupDigits } from '../../utils/format/formatNumber';
import { createAmountSchema } from '../../utils/schemas/amountSchema';
import type { AuctionSummary, AuctionUpdateRequest } from '../generatedApi';
import {
  findScheduleError,
  resolveSchedule,
  type ScheduleChoices,
  type TimeChoice,
} from './listingSchedule';

const MINIMUM_BASE_PRICE = 1_000;

type PriceField = 'basePrice' | 'marketValue' | 'minIncrement';
export type TermsValues = Record<PriceField, string> & ScheduleChoices;
export type Terms = Record<PriceField, number> & ScheduleChoices;

export const DEFAULT_SCHEDULE: ScheduleChoices = {
  startAt: { type: 'relative', minutes: 15 },
  endAt: { type: 'relative', minutes: 24 * 60 },
};

export const DEFAULT_TERMS_VALUES: TermsValues = {
  basePrice: '',
  marketValue: '',
  minIncrement: '500',
  ...DEFAULT_SCHEDULE,
};

export function toTermsValues(auction: AuctionSummary): TermsValues {
  return {
    basePrice: groupDigits(auction.basePrice),
    marketValue: groupDigits(auction.marketValue),
    minIncrement: groupDigits(auction.minIncrement),
    startAt: { type: 'exact', timeMs: Date.parse(auction.startAt) },
    endAt: { type: 'exact', timeMs: Date.parse(auction.endAt) },
  };
}

export function createTermsSchema(
  getNowMs: () => number,
): z.ZodType<Terms, TermsValues> {
  return z
    .object({
      basePrice: createAmountSchema({ minimum: MINIMUM_BASE_PRICE }),
      marketValue: createAmountSchema({ minimum: MINIMUM_BASE_PRICE }),
      minIncrement: createAmountSchema(),
      startAt: z.custom<TimeChoice>(),
      endAt: z.custom<TimeChoice>(),
    })
    .refine(terms => terms.marketValue >= terms.basePrice, {
      path: ['marketValue'],
      error: i18n.t('listing:errors.marketValue'),
    })
    .superRefine((terms, context) => {
      const error = findScheduleError(terms, getNowMs());
      if (error) {
        context.addIssue({
          code: 'custom',
          path: [error.field],
          message: error.message,
        });
      }
    });
}

export function toTermsRequest(
  terms: Terms,
  nowMs: number,
): Omit<AuctionUpdateRequest, 'version'> {
  const { startMs, endMs } = resolveSchedule(terms, nowMs);
  return {
    ...terms,
    startAt: new Date(startMs).toISOString(),
    endAt: new Date(endMs).toISOString(),
  };
}
