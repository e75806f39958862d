import * as z from 'zod';

import { MAX_QUANTITY } from './limits';
import { roundToDecimals } from './numbers';
import { type DecimalSeparator, parseDecimal } from './parseDecimal';
import { convertFromMetric, convertToMetric, type Unit } from './units';

export interface NumberInputOptions {
  decimalSeparator: DecimalSeparator;
  /** The record's current value, in metric. */
  storedValue?: number | null;
  /** The unit of the field's text. Prefills with one decimal and converts the typed value to metric. */
  unit?: Unit;
  /** Prefills with exactly two decimals. */
  isMoney?: boolean;
}

interface NumberInput<Value> {
  initialText: string;
  schema: z.ZodType<Value, string>;
}

/** Formats `storedValue` as the text of a number field, without grouping. */
export function formatInputText({
  decimalSeparator,
  storedValue = null,
  unit,
  isMoney = false,
}: NumberInputOptions): string {
  if (storedValue === null) return '';

  const value = unit
    ? roundToDecimals(convertFromMetric(storedValue, unit), 1)
    : roundToDecimals(storedValue, 2);
  return (isMoney ? value.toFixed(2) : String(value)).replace('.', decimalSeparator);
}

/**
 * Returns the initial text of a number field and the schema that turns its text into a `valueSchema` value.
 * Blank text is null. Unchanged text is `storedValue`, so display rounding never alters a record.
 */
export function createNumberInput<Value extends number | null>(
  valueSchema: z.ZodType<Value>,
  options: NumberInputOptions,
): NumberInput<Value> {
  const initialText = formatInputText(options);

  const textSchema = z.string().transform((text, context): unknown => {
    if (text.trim() === '') return null;
    if (text === initialText) return options.storedValue;

    const { value, error } = parseDecimal(text, options.decimalSeparator);
    if (error !== null) {
      context.issues.push({ code: 'custom', input: text, params: { reason: error } });
      return z.NEVER;
    }
    if (!options.unit) return value;

    // The limit is checked here so that the message names it in the field's unit.
    const maximum = Math.floor(convertFromMetric(MAX_QUANTITY, options.unit));
    if (value > maximum) {
      context.issues.push({ code: 'too_big', origin: 'number', input: value, maximum });
      return z.NEVER;
    }
    return convertToMetric(value, options.unit);
  });

  return { initialText, schema: textSchema.pipe(valueSchema) };
}
