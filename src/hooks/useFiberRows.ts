import { useEffect, useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { COMMON_FIBERS, formatFiberRow, suggestFibers, sumFiberRows } from '@/domain/stash/fibers';
import { useLocale } from '@/providers/LocaleProvider';

import type { YarnForm } from './useYarnForm';

interface FiberRows {
  rowIds: string[];
  /** The row whose name is being typed. While it is undefined, a suggestion appends a row. */
  activeRowId: string | undefined;
  totalPercent: number;
  isSubmitted: boolean;
  suggestions: string[];
  setActiveRowId: (rowId: string | undefined) => void;
  addRow: () => void;
  removeRow: (rowIndex: number) => void;
  applySuggestion: (fiber: string) => void;
}

export function useFiberRows({ control, setFocus, setValue, trigger }: YarnForm): FiberRows {
  const { t } = useTranslation();
  const { decimalSeparator } = useLocale();
  const { fields, append, remove } = useFieldArray({ control, name: 'fiberParts' });
  const rows = useWatch({ control, name: 'fiberParts' });
  const { isSubmitted } = useFormState({ control });
  const [activeRowId, setActiveRowId] = useState<string>();

  const activeIndex = fields.findIndex((field) => field.id === activeRowId);
  const activeRow = rows[activeIndex];
  const totalPercent = sumFiberRows(rows, decimalSeparator);
  const fiberNames = COMMON_FIBERS.map((fiber) => t(`stash.fiber.names.${fiber}`));
  const canSuggest = activeRow !== undefined || totalPercent < 100;

  // The total and a repeated name are reported at one row, whichever row changed.
  useEffect(() => {
    if (isSubmitted) void trigger('fiberParts');
  }, [trigger, isSubmitted, rows]);

  function applySuggestion(fiber: string): void {
    if (activeRow) {
      setValue(`fiberParts.${activeIndex}.fiber`, fiber, { shouldDirty: true });
      setFocus(`fiberParts.${activeIndex}.percent`);
      setActiveRowId(undefined);
    } else {
      const row = formatFiberRow({ fiber, percent: 100 - totalPercent }, decimalSeparator);
      append(row, { focusName: `fiberParts.${fields.length}.percent` });
    }
  }

  return {
    rowIds: fields.map((field) => field.id),
    activeRowId: activeRow ? activeRowId : undefined,
    totalPercent,
    isSubmitted,
    suggestions: canSuggest ? suggestFibers(fiberNames, rows, activeRow?.fiber ?? '') : [],
    setActiveRowId,
    addRow: () => append({ fiber: '', percent: '' }),
    removeRow: remove,
    applySuggestion,
  };
}
