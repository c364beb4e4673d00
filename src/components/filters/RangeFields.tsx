import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RUPEE_SIGN } from '../../utils/formatNumber';
import { Column } from '../ui/Column';
import { FormTextField } from '../ui/FormTextField';
import { Row } from '../ui/Row';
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
      <Row gap="md" align="flex-start">
        <Column flex={1}>
          <FormTextField
            {...sharedProps}
            name="minPrice"
            label={t('filters.price.minimumLabel')}
            prefix={RUPEE_SIGN}
          />
        </Column>
        <Column flex={1}>
          <FormTextField
            {...sharedProps}
            name="maxPrice"
            label={t('filters.price.maximumLabel')}
            prefix={RUPEE_SIGN}
          />
        </Column>
      </Row>
      <Row gap="md" align="flex-start">
        <Column flex={1}>
          <FormTextField
            {...sharedProps}
            name="minYear"
            label={t('filters.year.minimumLabel')}
          />
        </Column>
        <Column flex={1}>
          <FormTextField
            {...sharedProps}
            name="maxYear"
            label={t('filters.year.maximumLabel')}
          />
        </Column>
      </Row>
    </>
  );
}
