import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RUPEE_SIGN } from '../../utils/format/formatNumber';
import { FieldPair } from '../ui/FieldPair';
import { FormTextField } from '../ui/FormTextField';
import { NumberField } from '../ui/NumberField';
import type { FilterControl } from './filterSchema';

export function RangeFields({
  control,
}: {
  control: FilterControl;
}): ReactElement {
  const { t } = useTranslation('auctions');
  const sharedProps = {
    control,
    placeholder: t('filters.noLimit'),
    keyboardType: 'number-pad',
  } as const;

  return (
    <>
      <FieldPair>
        <NumberField
          {...sharedProps}
          name="minPrice"
          label={t('filters.price.minimumLabel')}
          prefix={RUPEE_SIGN}
        />
        <NumberField
          {...sharedProps}
          name="maxPrice"
          label={t('filters.price.maximumLabel')}
          prefix={RUPEE_SIGN}
        />
      </FieldPair>
      <FieldPair>
        <FormTextField
          {...sharedProps}
          name="minYear"
          label={t('filters.year.minimumLabel')}
        />
        <FormTextField
          {...sharedProps}
          name="maxYear"
          label={t('filters.year.maximumLabel')}
        />
      </FieldPair>
    </>
  );
}
