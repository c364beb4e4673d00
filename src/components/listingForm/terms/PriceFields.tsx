import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Terms, TermsValues } from '../../../services/listing/termsForm';
import { RUPEE_SIGN } from '../../../utils/format/formatNumber';
import { FieldPair } from '../../ui/FieldPair';
import { NumberField } from '../../ui/NumberField';

interface PriceFieldsProps {
  form: UseFormReturn<TermsValues, unknown, Terms>;
}

export function PriceFields({
  form: { control, setFocus },
}: PriceFieldsProps): ReactElement {
  const { t } = useTranslation('listing');

  return (
    <>
      <FieldPair>
        <NumberField
          control={control}
          name="basePrice"
          label={t('terms.basePrice')}
          prefix={RUPEE_SIGN}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('marketValue')}
        />
        <NumberField
          control={control}
          name="marketValue"
          label={t('terms.marketValue')}
          prefix={RUPEE_SIGN}
          returnKeyType="done"
        />
      </FieldPair>
      <NumberField
        control={control}
        name="minIncrement"
        label={t('terms.minIncrement')}
        prefix={RUPEE_SIGN}
        returnKeyType="done"
        selectTextOnFocus
      />
    </>
  );
}
