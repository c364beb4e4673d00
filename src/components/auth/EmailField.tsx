import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../ui/FormTextField';

type EmailFieldProps<Values extends FieldValues, Output> = Omit<
  ComponentProps<typeof FormTextField<Values, Output>>,
  'label'
>;

export function EmailField<Values extends FieldValues, Output>(
  props: EmailFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <FormTextField
      label={t('email.label')}
      placeholder={t('email.placeholder')}
      icon="email-outline"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...props}
    />
  );
}
