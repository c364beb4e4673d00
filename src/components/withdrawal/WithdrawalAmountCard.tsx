import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatRupees, groupDigits } from '../../utils/format/formatNumber';
import { AmountInput } from '../ui/AmountInput';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';
import type { WithdrawalValues } from './useWithdrawalForm';

interface WithdrawalAmountCardProps {
  available: number;
}

export function WithdrawalAmountCard({
  available,
}: WithdrawalAmountCardProps): ReactElement {
  const { t } = useTranslation('wallet');
  const { field, fieldState } = useController<WithdrawalValues>({
    name: 'amount',
  });

  return (
    <Card gap="sm">
      <AmountInput
        ref={field.ref}
        variant="plain"
        label={t('withdraw.amount')}
        hint={t('withdraw.available', { amount: formatRupees(available) })}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
      />
      <Row justify="center">
        <Chip
          label={t('withdraw.all')}
          onPress={() => field.onChange(groupDigits(available))}
        />
      </Row>
    </Card>
  );
}
