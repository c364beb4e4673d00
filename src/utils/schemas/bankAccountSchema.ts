import { z } from 'zod';

import { i18n } from '../../locales/i18n';
import { normalizeIdentifier } from '../input/normalizeInput';
import { nameSchema } from './nameSchema';

const t = i18n.getFixedT(null, 'wallet', 'bankAccount');
const identifierSchema = z.string().transform(normalizeIdentifier);

export const bankAccountSchema = z.object({
  accountHolder: nameSchema,
  accountNumber: identifierSchema.pipe(
    z.string().regex(/^\d{9,18}$/, { error: () => t('invalidNumber') }),
  ),
  ifsc: identifierSchema.pipe(
    z
      .string()
      .regex(/^[A-Z]{4}0[A-Z\d]{6}$/, { error: () => t('invalidIfsc') }),
  ),
});

export type BankAccountValues = z.input<typeof bankAccountSchema>;

export const EMPTY_BANK_ACCOUNT: BankAccountValues = {
  accountHolder: '',
  accountNumber: '',
  ifsc: '',
};
