import { z } from 'zod';

import { i18n } from '../../locales/i18n';
import { normalizeEmail } from '../input/normalizeInput';

export const emailSchema = z
  .string()
  .transform(normalizeEmail)
  .pipe(z.email({ error: () => i18n.t('auth:email.invalid') }));

export const emailFormSchema = z.object({ email: emailSchema });
