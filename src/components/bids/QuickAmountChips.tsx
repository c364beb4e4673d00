import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { groupDigits } from '../../utils/format/formatNumber';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import type { BidForm } from './useBidForm';

/** Rupees above the minimum amount. */
const QUICK_INCREMENTS = [0, 1_000, 2_000, 5_000];

interface QuickAmountChipsProps {
  form: BidForm;
}

export function QuickAmountChips({
  form: { amount, minimumAmount, setAmount },
}: QuickAmountChipsProps): ReactElement {
  const { t } = useTranslation('bidding', { keyPrefix: 'amount' });

  return (
    <ChipGroup label={t('quickAmounts')}>
      {QUICK_INCREMENTS.map(increment => (
        <Chip
          key={increment}
          grow
          label={increment === 0 ? t('minimum') : `+${groupDigits(increment)}`}
          isSelected={amount === minimumAmount + increment}
          onPress={() => setAmount(minimumAmount + increment)}
        />
      ))}
    </ChipGroup>
  );
}
