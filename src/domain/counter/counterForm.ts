import * as z from 'zod';

import { createNumberInput } from '../numberInput';
import type { DecimalSeparator } from '../parseDecimal';
import { type Counter, counterSchema } from '../schemas/counter';

export type CounterFormValues = Record<'label' | 'value' | 'step' | 'target' | 'repeatLength', string> &
  Pick<Counter, 'isRowCounter' | 'firstRowSide'>;

export type CounterFormResult = Omit<Counter, 'id' | 'projectId' | 'updatedAt'>;

interface CounterForm {
  schema: z.ZodType<CounterFormResult, CounterFormValues>;
  initialValues: CounterFormValues;
}

export function createCounterForm(
  counter: Counter | undefined,
  decimalSeparator: DecimalSeparator,
): CounterForm {
  const { shape } = counterSchema;
  const valueInput = createNumberInput(shape.value, { decimalSeparator, storedValue: counter?.value ?? 0 });
  const stepInput = createNumberInput(shape.step, { decimalSeparator, storedValue: counter?.step ?? 1 });
  const targetInput = createNumberInput(shape.target, { decimalSeparator, storedValue: counter?.target });
  const repeatInput = createNumberInput(shape.repeatLength, {
    decimalSeparator,
    storedValue: counter?.repeatLength,
  });

  return {
    schema: z.object({
      label: shape.label,
      value: valueInput.schema,
      step: stepInput.schema,
      target: targetInput.schema,
      repeatLength: repeatInput.schema,
      isRowCounter: shape.isRowCounter.unwrap(),
      firstRowSide: shape.firstRowSide.unwrap(),
    }),
    initialValues: {
      label: counter?.label ?? '',
      value: valueInput.initialText,
      step: stepInput.initialText,
      target: targetInput.initialText,
      repeatLength: repeatInput.initialText,
      isRowCounter: counter?.isRowCounter ?? true,
      firstRowSide: counter?.firstRowSide ?? null,
    },
  };
}
