import { z } from 'zod';

import { i18n } from '../../locales/i18n';
import { normalizeIdentifier } from '../input/normalizeInput';
import { allowBlank } from './fieldSchemas';

const UTR_PATTERN = /^[A-Z\d]{12,22}$/;

/** A Unique Transaction Reference: the bank's identifier for one transfer. */
export const utrSchema = z
  .string()
  .transform(normalizeIdentifier)
  .refine(utr => UTR_PATTERN.test(utr), {
    error: () => i18n.t('requests:utr.invalid'),
  });

export const optionalUtrSchema = allowBlank(utrSchema);
