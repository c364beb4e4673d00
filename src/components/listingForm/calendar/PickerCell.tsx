import type { ReactElement } from 'react';

import { createThemedStyles } from '../../../theme/createThemedStyles';
import { PressableScale } from '../../ui/PressableScale';
import { Text } from '../../ui/Text';

interface PickerCellProps {
  text: string;
  label: string;
  isSelected: boolean;
  isHighlighted?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A day, an hour or a minute. The cells of a row share its width equally. */
export function PickerCell({
  text,
  label,
  isSelected,
  isHighlighted = false,
  disabled = false,
  onPress,
}: PickerCellProps): ReactElement {
  const styles = useStyles();

  return (
    <PressableScale
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.cell,
        isHighlighted && styles.highlighted,
        isSelected && styles.selected,
        disabled && styles.disabled,
      ]}
    >
      <Text
        variant="paragraph"
        weight={isSelected ? 'bold' : 'medium'}
        tone={isSelected ? 'onFill' : 'neutral'}
        isTabular
      >
        {text}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  cell: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
  },
  highlighted: { backgroundColor: colors.muted },
  selected: { backgroundColor: colors.brand },
  disabled: { opacity: 0.3 },
}));
