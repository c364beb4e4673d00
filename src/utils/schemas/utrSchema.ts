import { z } from 'zod';

import { i18n } from '../../locales/i18n';
import { normalizeIdentifier } from '../input/normalizeInput';

const UTR_PATTERN = /^[A-Z\d]{12,22}$/;

const errorOptions = { error: () => i18n.t('requests:utr.invalid') };

/** A Unique Transaction Reference: the bank's identifier for one transfer. */
export const utrSchema = z
  .string()
  .transform(normalizeIdentifier)
  .refine(utr => UTR_PATTERN.test(utr), errorOptions);

/** Converts a blank field to null. */
export const optionalUtrSchema = z
  .string()
  .transform(text => normalizeIdentifier(text) || null)
  .refine(utr => utr === null || UTR_PATTERN.test(utr), errorOptions);
