import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRupees } from '../../utils/format/formatNumber';
import { AmountInput } from '../ui/AmountInput';
import { IconButton } from '../ui/IconButton';
import type { BidForm } from './useBidForm';

interface BidAmountFieldProps {
  form: BidForm;
  increment: number;
  onSubmit: () => void;
}

export function BidAmountField({
  form,
  increment,
  onSubmit,
}: BidAmountFieldProps): ReactElement {
  const { t } = useTranslation('bidding', { keyPrefix: 'amount' });
  const { mode, minimumAmount } = form;
  const amount = form.amount ?? 0;

  function adjustAmount(difference: number): void {
    form.setAmount(Math.max(amount + difference, minimumAmount));
  }

  return (
    <AmountInput
      label={t(`label.${mode}`)}
      value={form.amountText}
      onChangeText={form.setAmountText}
      onSubmitEditing={onSubmit}
      error={form.error}
      hint={t(`hint.${mode}`, { amount: formatRupees(minimumAmount) })}
      leading={
        <IconButton
          icon="minus"
          label={t('decrease', { amount: formatRupees(increment) })}
          disabled={amount <= minimumAmount}
          onPress={() => adjustAmount(-increment)}
        />
      }
      trailing={
        <IconButton
          icon="plus"
          label={t('increase', { amount: formatRupees(increment) })}
          onPress={() => adjustAmount(increment)}
        />
      }
    />
  );
}
