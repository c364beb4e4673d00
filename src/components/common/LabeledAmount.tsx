import type { ReactElement } from 'react';

import { formatRupees } from '../../utils/format/formatNumber';
import { Column } from '../ui/Column';
import { Text } from '../ui/Text';

interface LabeledAmountProps {
  label: string;
  amount: number;
  align?: 'right';
}

export function LabeledAmount({
  label,
  amount,
  align,
}: LabeledAmountProps): ReactElement {
  return (
    <Column accessible flex={1}>
      <Text variant="caption" tone="muted" align={align}>
        {label}
      </Text>
      <Text variant="bodyStrong" align={align}>
        {formatRupees(amount)}
      </Text>
    </Column>
  );
}
