import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BankAccountValues } from '../../utils/schemas/bankAccountSchema';
import { Column } from '../ui/Column';
import { FormTextField } from '../ui/FormTextField';

interface BankAccountFieldsProps {
  onSubmitEditing: () => void;
}

/** Needs a FormProvider whose form includes the fields of bankAccountSchema. */
export function BankAccountFields({
  onSubmitEditing,
}: BankAccountFieldsProps): ReactElement {
  const { t } = useTranslation('wallet');
  const { control, setFocus } = useFormContext<BankAccountValues>();

  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="accountHolder"
        label={t('bankAccount.holder')}
        icon="account-outline"
        placeholder={t('bankAccount.holderPlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('accountNumber')}
      />
      <FormTextField
        control={control}
        name="accountNumber"
        label={t('bankAccount.number')}
        icon="pound"
        placeholder={t('bankAccount.numberPlaceholder')}
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('ifsc')}
      />
      <FormTextField
        control={control}
        name="ifsc"
        label={t('bankAccount.ifsc')}
        icon="bank-outline"
        placeholder={t('bankAccount.ifscPlaceholder')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={onSubmitEditing}
      />
    </Column>
  );
}
