import { z } from 'zod';

import { MAXIMUM_NAME_LENGTH } from '../../config/textLimits';
import { i18n } from '../../locales/i18n';
import { normalizePhone } from '../input/normalizeInput';
import { emailSchema } from './emailSchema';
import { allowBlank, createTextSchema } from './fieldSchemas';
import { nameSchema } from './nameSchema';

const t = i18n.getFixedT(null, 'auth', 'details');

const phoneSchema = z
  .string()
  .transform(normalizePhone)
  .pipe(z.string().regex(/^\d{10}$/, { error: () => t('invalidPhone') }));

const licenceSchema = allowBlank(
  createTextSchema(
    MAXIMUM_NAME_LENGTH,
    t('invalidLicence', { maximum: MAXIMUM_NAME_LENGTH }),
  ),
);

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
