import { z } from 'zod';

import { i18n } from '../../locales/i18n';
import { normalizePhone } from '../input/normalizeInput';
import { countCodePoints } from '../text';
import { emailSchema } from './emailSchema';
import { nameSchema } from './nameSchema';

const MAXIMUM_LICENCE_LENGTH = 80;

const t = i18n.getFixedT(null, 'auth', 'details');

const phoneSchema = z
  .string()
  .transform(normalizePhone)
  .pipe(z.string().regex(/^\d{10}$/, { error: () => t('invalidPhone') }));

const licenceSchema = z
  .string()
  .trim()
  .refine(text => countCodePoints(text) <= MAXIMUM_LICENCE_LENGTH, {
    error: () => t('invalidLicence', { maximum: MAXIMUM_LICENCE_LENGTH }),
  })
  .transform(text => text || null);

export const partnerDetailsSchema = z.object({
  fullName: nameSchema,
  businessName: nameSchema,
  phone: phoneSchema,
  city: nameSchema,
  licenceNo: licenceSchema,
});

export const registrationSchema = partnerDetailsSchema.extend({
  email: emailSchema,
});

export type RegistrationValues = z.input<typeof registrationSchema>;
