import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { TOP_UP_PRESETS } from '../../config/topUps';
import { formatRupees } from '../../utils/format/formatNumber';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';

/** The window width at which all presets fit in one row, at the default text size. */
const FULL_ROW_MINIMUM_WIDTH = 350;

interface TopUpPresetsProps {
  selectedAmount: number | null;
  onSelect: (amount: number) => void;
}

export function TopUpPresets({
  selectedAmount,
  onSelect,
}: TopUpPresetsProps): ReactElement {
  const { t } = useTranslation('wallet');
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < FULL_ROW_MINIMUM_WIDTH * fontScale;
  const amounts = isNarrow ? TOP_UP_PRESETS.slice(0, -1) : TOP_UP_PRESETS;

  return (
    <ChipGroup label={t('addFunds.presets')}>
      {amounts.map(amount => (
        <Chip
          key={amount}
          grow
          label={formatRupees(amount)}
          isSelected={amount === selectedAmount}
          onPress={() => onSelect(amount)}
        />
      ))}
    </ChipGroup>
  );
}
