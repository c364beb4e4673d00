import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';

interface ChipSelectorProps<Value extends string> {
  label: string;
  options: { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function ChipSelector<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipSelectorProps<Value>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const selectedIndex = options.findIndex(option => option.value === value);

  // A narrow screen shows only part of the row, and the selection must be in it.
  const scrollToSelection = useCallback(() => {
    if (selectedIndex < options.length / 2) {
      scrollRef.current?.scrollTo({ x: 0 });
    } else {
      scrollRef.current?.scrollToEnd();
    }
  }, [selectedIndex, options.length]);
  useEffect(scrollToSelection, [scrollToSelection]);

  return (
    <View style={styles.chips} onLayout={scrollToSelection}>
      <ChipGroup label={label} layout="scroll" scrollRef={scrollRef}>
        {options.map(option => (
          <Chip
            key={option.value}
            label={
              option.count ? `${option.label} ${option.count}` : option.label
            }
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            grow
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { paddingBottom: spacing.md, paddingHorizontal: sizes.gutter },
});
