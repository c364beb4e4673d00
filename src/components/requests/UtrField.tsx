import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { FormTextField } from '../ui/FormTextField';

interface UtrFieldProps extends Pick<
  TextInputProps,
  'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'
> {
  isOptional?: boolean;
}

/** Needs a FormProvider whose form has the field utr. */
export function UtrField({
  isOptional = false,
  ...inputProps
}: UtrFieldProps): ReactElement {
  const { t } = useTranslation('requests', { keyPrefix: 'utr' });
  const { control } = useFormContext<{ utr: string }>();

  return (
    <FormTextField
      control={control}
      name="utr"
      label={t(isOptional ? 'optionalLabel' : 'label')}
      placeholder={t('placeholder')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      {...inputProps}
    />
  );
}
