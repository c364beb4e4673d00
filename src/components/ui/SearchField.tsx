import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { BaseInput } from './BaseInput';
import { CountBadge } from './CountBadge';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PressableScale } from './PressableScale';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  clearLabel: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength?: number;
  filterButton?: { label: string; activeCount: number; onPress: () => void };
}

export function SearchField({
  label,
  clearLabel,
  value,
  onChangeText,
  filterButton,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame isHighlighted={isFocused} style={styles.frame}>
      <Icon name="magnify" size={22} tone="muted" />
      <BaseInput
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        onFocusChange={setIsFocused}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={clearLabel}
          onPress={() => onChangeText('')}
        />
      )}
      {filterButton && (
        <PressableScale
          aria-label={filterButton.label}
          onPress={() => filterButton.onPress()}
          style={styles.filterTouchTarget}
        >
          <View style={styles.filterButton}>
            <Icon name="tune-variant" tone="onFill" />
          </View>
          <CountBadge count={filterButton.activeCount} style={styles.badge} />
        </PressableScale>
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  frame: { minHeight: 48, paddingLeft: spacing.md, paddingRight: 1 },
  input: { paddingHorizontal: spacing.sm },
  filterTouchTarget: { padding: spacing.xs },
  filterButton: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field - spacing.xs,
    backgroundColor: colors.brand,
  },
  badge: { position: 'absolute', top: -4, right: -4 },
}));
