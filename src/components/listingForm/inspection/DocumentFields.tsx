import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LoanStatus, RcStatus } from '../../../services/generatedApi';
import type {
  InspectionValues,
  ParsedInspection,
} from '../../../services/listing/inspectionForm';
import { RUPEE_SIGN } from '../../../utils/format/formatNumber';
import { Card } from '../../ui/Card';
import { NumberField } from '../../ui/NumberField';
import { ChoiceField } from '../ChoiceField';
import { InsuranceField } from './InsuranceField';

const RC_STATUSES: RcStatus[] = ['original', 'duplicate', 'missing'];
const LOAN_STATUSES: LoanStatus[] = [
  'none',
  'noc_available',
  'noc_pending',
  'active',
];
const KEY_COUNTS = [0, 1, 2, 3, 4];

interface DocumentFieldsProps {
  control: Control<InspectionValues, unknown, ParsedInspection>;
}

export function DocumentFields({ control }: DocumentFieldsProps): ReactElement {
  const { t } = useTranslation(['inspection', 'listing']);

  return (
    <Card gap="xl">
      <ChoiceField
        control={control}
        name="rcStatus"
        label={t('documents.rc')}
        options={RC_STATUSES.map(value => ({
          value,
          label: t(`rcStatus.${value}`),
        }))}
      />
      <ChoiceField
        control={control}
        name="loanStatus"
        label={t('documents.loan')}
        options={LOAN_STATUSES.map(value => ({
          value,
          label: t(`loanStatus.${value}`),
        }))}
      />
      <ChoiceField
        control={control}
        name="keyCount"
        label={t('documents.keys')}
        options={KEY_COUNTS.map(value => ({ value, label: String(value) }))}
      />
      <InsuranceField control={control} />
      <NumberField
        control={control}
        name="challanAmount"
        label={t('listing:inspection.challans')}
        hint={t('listing:inspection.challansHint')}
        placeholder={t('notChecked')}
        prefix={RUPEE_SIGN}
        returnKeyType="done"
      />
    </Card>
  );
}
