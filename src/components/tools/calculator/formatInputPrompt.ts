import type { TFunction } from 'i18next';

import type { NumberFieldState } from '@/hooks/tools/useNumberField';

/** Names the invalid fields, or else the blank ones. Returns null if every field has a value. */
export function formatInputPrompt(fields: NumberFieldState[], t: TFunction): string | null {
  const joinLabels = (namedFields: NumberFieldState[]): string =>
    namedFields.map((field) => field.label).join(t('common.listSeparator'));

  const invalidFields = fields.filter((field) => field.errorMessage !== undefined);
  if (invalidFields.length > 0)
    return t('tools.calculator.invalidFields', { labels: joinLabels(invalidFields) });

  const blankFields = fields.filter((field) => field.isBlank);
  if (blankFields.length > 0) return t('tools.calculator.missingFields', { labels: joinLabels(blankFields) });

  return null;
}
