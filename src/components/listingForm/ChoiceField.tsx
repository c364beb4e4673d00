import type { ReactElement, ReactNode } from 'react';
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
  /** Shown below label. */
  labelAction?: ReactNode;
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
  labelAction,
}: ChoiceFieldProps<Values, Name, Output>): ReactElement {
  const { t } = useTranslation('listing');
  const { field } = useController({ control, name });

  return (
    <View style={[styles.field, isInline && styles.inline]}>
      <View style={isInline && styles.inlineLabel}>
        <Text variant={isInline ? 'bodyStrong' : 'label'}>{label}</Text>
        {labelAction}
      </View>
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
  inline: {
    // The height of label and labelAction, so that showing the action moves no row.
    minHeight: 40,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  inlineLabel: { flexGrow: 1, flexBasis: 82, alignItems: 'flex-start' },
  inlineOptions: { flexGrow: 1, flexBasis: 160 },
});
