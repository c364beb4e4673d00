import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';

interface QueueChipsProps<Value extends string> {
  label: string;
  options: { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function QueueChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: QueueChipsProps<Value>): ReactElement {
  return (
    <View style={styles.chips}>
      <ChipGroup label={label} layout="scroll">
        {options.map(option => (
          <Chip
            key={option.value}
            label={
              option.count ? `${option.label} ${option.count}` : option.label
            }
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { paddingBottom: spacing.md, paddingHorizontal: sizes.gutter },
});
