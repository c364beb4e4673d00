import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import type { RegistrationValues } from '../../utils/schemas/partnerSchemas';
import { FormTextField } from '../ui/FormTextField';
import { EmailField } from './EmailField';

interface PartnerDetailsFieldsProps {
  hasEmailField?: boolean;
  onSubmitEditing: () => void;
}

/** Needs a FormProvider for partnerDetailsSchema, or registrationSchema with hasEmailField. */
export function PartnerDetailsFields({
  hasEmailField = false,
  onSubmitEditing,
}: PartnerDetailsFieldsProps): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'details' });
  const { control, setFocus } = useFormContext<RegistrationValues>();

  function getNextKeyProps(
    nextField: keyof RegistrationValues,
  ): TextInputProps {
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(nextField),
    };
  }

  return (
    <>
      <FormTextField
        control={control}
        name="fullName"
        label={t('fullName')}
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        {...getNextKeyProps('businessName')}
      />
      <FormTextField
        control={control}
        name="businessName"
        label={t('businessName')}
        icon="storefront-outline"
        autoCapitalize="words"
        autoComplete="organization"
        autoCorrect={false}
        {...getNextKeyProps('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('phone')}
        icon="phone-outline"
        prefix="+91"
        inputMode="tel"
        autoComplete="tel"
        {...getNextKeyProps(hasEmailField ? 'email' : 'city')}
      />
      {hasEmailField && (
        <EmailField
          control={control}
          name="email"
          {...getNextKeyProps('city')}
        />
      )}
      <FormTextField
        control={control}
        name="city"
        label={t('city')}
        icon="map-marker-outline"
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="addressCity"
        {...getNextKeyProps('licenceNo')}
      />
      <FormTextField
        control={control}
        name="licenceNo"
        label={t('licence')}
        icon="card-text-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={onSubmitEditing}
      />
    </>
  );
}
