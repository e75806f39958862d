import * as z from 'zod';

import { createNumberInput } from '../numberInput';
import type { DecimalSeparator } from '../parseDecimal';
import type { ReminderSchedule } from './reminders';
import { type RowReminder, rowReminderSchema } from '../schemas/counter';

type ReminderFormValues = Record<keyof ReminderSchedule | 'label', string>;

interface ReminderForm {
  schema: z.ZodType<ReminderSchedule & { label: string }, ReminderFormValues>;
  /** Parses only the row fields, so that the rows can be previewed before the label is typed. */
  scheduleSchema: z.ZodType<ReminderSchedule>;
  initialValues: ReminderFormValues;
}

export function createReminderForm(
  reminder: RowReminder | undefined,
  decimalSeparator: DecimalSeparator,
): ReminderForm {
  const { shape } = rowReminderSchema;
  const firstRowInput = createNumberInput(shape.firstRow, {
    decimalSeparator,
    storedValue: reminder?.firstRow,
  });
  const intervalInput = createNumberInput(shape.intervalRows, {
    decimalSeparator,
    storedValue: reminder?.intervalRows,
  });
  const countInput = createNumberInput(shape.occurrenceCount, {
    decimalSeparator,
    storedValue: reminder?.occurrenceCount,
  });

  const scheduleSchema = z
    .object({
      firstRow: firstRowInput.schema,
      intervalRows: intervalInput.schema,
      occurrenceCount: countInput.schema,
    })
    .refine(({ intervalRows, occurrenceCount }) => intervalRows !== null || (occurrenceCount ?? 1) === 1, {
      path: ['intervalRows'],
      params: { reason: 'intervalRequired' },
    });

  return {
    scheduleSchema,
    schema: scheduleSchema.safeExtend({ label: shape.label }),
    initialValues: {
      label: reminder?.label ?? '',
      firstRow: firstRowInput.initialText,
      intervalRows: intervalInput.initialText,
      occurrenceCount: countInput.initialText,
    },
  };
}
