import { z } from 'zod';

import { i18n } from '../../locales/i18n';
import { countCodePoints } from '../text';

const MINIMUM_NAME_LENGTH = 2;
const MAXIMUM_NAME_LENGTH = 80;

export const nameSchema = z
  .string()
  .transform(text => text.replace(/\s+/g, ' ').trim())
  .refine(hasValidLength, { error: () => i18n.t('errors.nameLength') });

function hasValidLength(name: string): boolean {
  const length = countCodePoints(name);
  return length >= MINIMUM_NAME_LENGTH && length <= MAXIMUM_NAME_LENGTH;
}
