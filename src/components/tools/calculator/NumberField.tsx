import type { ReactNode } from 'react';

import { InputField, type InputFieldProps } from '@/components/common/forms/InputField';
import type { NumberFieldState } from '@/hooks/tools/useNumberField';

interface NumberFieldProps extends Pick<
  InputFieldProps,
  'suffix' | 'placeholder' | 'hint' | 'isLabelHidden' | 'isLast'
> {
  field: NumberFieldState;
  kind?: 'decimal' | 'integer';
}

export function NumberField({ field, kind = 'decimal', suffix, ...inputProps }: NumberFieldProps): ReactNode {
  return (
    <InputField
      {...inputProps}
      label={field.label}
      value={field.text}
      onChangeText={field.setText}
      errorMessage={field.errorMessage}
      kind={kind}
      suffix={suffix ?? field.unit}
    />
  );
}
