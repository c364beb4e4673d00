import { z } from 'zod';

import { i18n } from '../../locales/i18n';
import { normalizeDigits } from '../input/normalizeInput';
import { countCodePoints } from '../text';

export function createTextSchema(
  maximumLength: number,
  error: string = i18n.t('errors.tooLong', { maximumLength }),
): z.ZodString {
  return z
    .string()
    .trim()
    .refine(text => countCodePoints(text) <= maximumLength, { error });
}

export function createIntegerSchema(
  minimum: number,
  maximum: number,
  error: string,
): z.ZodType<number, string> {
  return z
    .string()
    .transform(text => normalizeDigits(text).trim())
    .transform(text => (/^\d+$/.test(text) ? Number(text) : NaN))
    .pipe(z.number({ error }).min(minimum).max(maximum));
}

/** Reads blank text as null, and any other text with schema. */
export function allowBlank<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(schema.nullable());
}
