import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { FieldFrame } from './FieldFrame';
import type { FieldBinding } from './FormField';
import { type Segment, SegmentedControl } from '../controls/SegmentedControl';

interface SegmentedFieldProps<Input extends FieldValues, Output> extends FieldBinding<Input, Output> {
  label: string;
  isLabelHidden?: boolean;
  segments: Segment<string | boolean | null>[];
}

export function SegmentedField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  isLabelHidden = false,
  segments,
}: SegmentedFieldProps<Input, Output>): ReactNode {
  const { field } = useController({ control, name });

  return (
    <FieldFrame label={isLabelHidden ? undefined : label}>
      <SegmentedControl label={label} segments={segments} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
