import { useState } from 'react';
import type * as z from 'zod';

import { createNumberInput } from '@/domain/numberInput';
import { calculatorQuantitySchema } from '@/domain/tools/calculatorInput';
import { convertToMetric, type Unit } from '@/domain/units';
import { useLocale } from '@/providers/LocaleProvider';

import { useValidationMessages } from '../useValidationMessages';

/** A lone decimal separator is the first keystroke of ".5", so it is blank instead of invalid. */
const BLANK_TEXT = /^[.,]?$/;

interface NumberFieldOptions {
  /** Validates the typed value, before it is converted from `unit`. */
  schema?: z.ZodType<number>;
  unit?: Unit;
  /** In `unit`. */
  initialValue?: number;
}

export interface NumberFieldState {
  label: string;
  unit: Unit | undefined;
  text: string;
  setText: (text: string) => void;
  isBlank: boolean;
  /** In metric. Null if `text` is blank or invalid. */
  value: number | null;
  errorMessage: string | undefined;
}

/** The state of one calculator field, parsed and validated on every keystroke. */
export function useNumberField(
  label: string,
  { schema = calculatorQuantitySchema, unit, initialValue }: NumberFieldOptions = {},
): NumberFieldState {
  const { decimalSeparator } = useLocale();
  const getIssueMessage = useValidationMessages();
  const input = createNumberInput(schema, { decimalSeparator, storedValue: initialValue });
  const [text, setText] = useState(input.initialText);

  const isBlank = BLANK_TEXT.test(text.trim());
  const parseResult = isBlank ? undefined : input.schema.safeParse(text, { error: getIssueMessage });
  const typedValue = parseResult?.data ?? null;
  const value = unit && typedValue !== null ? convertToMetric(typedValue, unit) : typedValue;

  return { label, unit, text, setText, isBlank, value, errorMessage: parseResult?.error?.issues[0]?.message };
}
