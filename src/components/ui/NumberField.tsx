import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { regroupDigits } from '../../utils/input/regroupDigits';
import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps<
  Values extends FieldValues,
  Output,
> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A text field that groups its digits the Indian way as they are typed. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: NumberFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <TextField
      ref={field.ref}
      keyboardType="number-pad"
      value={field.value}
      onChangeText={text => field.onChange(regroupDigits(field.value, text))}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
