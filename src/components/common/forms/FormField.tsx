import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { InputField, type InputFieldProps } from './InputField';

export interface FieldBinding<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

type FormFieldProps<Input extends FieldValues, Output> = FieldBinding<Input, Output> &
  Omit<InputFieldProps, 'value' | 'onChangeText' | 'errorMessage' | 'ref'>;

/** An InputField bound to a text value of a form. */
export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FormFieldProps<Input, Output>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <InputField
      {...inputProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}
