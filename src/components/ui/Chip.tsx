import type { ReactElement } from 'react';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Row } from './Row';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omit it for a chip that performs an action and has no selection state. */
  isSelected?: boolean;
  selectionRole?: 'radio' | 'checkbox';
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shares the row's free width with the other chips. */
  grow?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  selectionRole = 'radio',
  icon,
  trailingIcon,
  grow = false,
  'aria-label': ariaLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = isSelected ? 'onFill' : 'neutral';

  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-checked={isSelected}
      aria-label={ariaLabel}
      onPress={() => onPress()}
      style={[styles.touchTarget, grow && styles.grow]}
    >
      <Row
        gap="xs"
        justify="center"
        style={[
          styles.chip,
          grow && styles.narrowPadding,
          isSelected && styles.selected,
        ]}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text
          variant="label"
          tone={tone}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
      </Row>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  touchTarget: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  grow: { flexGrow: 1 },
  chip: {
    minHeight: 36,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  narrowPadding: { paddingHorizontal: 6 },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  label: { flexShrink: 1 },
}));
