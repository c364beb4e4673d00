import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Text } from '../ui/Text';

interface ChoiceFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
> {
  control: Control<Values, unknown, Output>;
  name: Name;
  label: string;
  options: { value: FieldPathValue<Values, Name>; label: string }[];
  /** Without it, a tap on the selected option sets the field to null. */
  isRequired?: boolean;
  /** Puts label beside the options when both fit on one line. */
  isInline?: boolean;
}

export function ChoiceField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>({
  control,
  name,
  label,
  options,
  isRequired = false,
  isInline = false,
}: ChoiceFieldProps<Values, Name, Output>): ReactElement {
  const { t } = useTranslation('listing');
  const { field } = useController({ control, name });

  return (
    <View style={[styles.field, isInline && styles.inline]}>
      <Text
        variant={isInline ? 'bodyStrong' : 'label'}
        style={isInline && styles.inlineLabel}
      >
        {label}
      </Text>
      <View style={isInline && styles.inlineOptions}>
        <ChipGroup label={label}>
          {options.map(option => {
            const isSelected = option.value === field.value;
            return (
              <Chip
                key={option.label}
                label={option.label}
                aria-label={t('inspection.optionLabel', {
                  group: label,
                  option: option.label,
                })}
                isSelected={isSelected}
                grow={isInline}
                onPress={() =>
                  field.onChange(
                    isSelected && !isRequired ? null : option.value,
                  )
                }
              />
            );
          })}
        </ChipGroup>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  inlineLabel: { flexGrow: 1, flexBasis: 82 },
  inlineOptions: { flexGrow: 1, flexBasis: 160 },
});
