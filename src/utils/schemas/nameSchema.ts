import { z } from 'zod';

import { MAXIMUM_NAME_LENGTH } from '../../config/textLimits';
import { i18n } from '../../locales/i18n';
import { countCodePoints } from '../text';

const MINIMUM_NAME_LENGTH = 2;

export const nameSchema = z
  .string()
  .transform(text => text.replace(/\s+/g, ' ').trim())
  .refine(hasValidLength, { error: () => i18n.t('errors.nameLength') });

function hasValidLength(name: string): boolean {
  const length = countCodePoints(name);
  return length >= MINIMUM_NAME_LENGTH && length <= MAXIMUM_NAME_LENGTH;
}
