import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { DateField } from '@/components/common/forms/DateField';
import { FormField } from '@/components/common/forms/FormField';
import { FormSheet } from '@/components/common/forms/FormSheet';
import { useOverlay } from '@/components/common/overlays/useOverlay';
import { getLocalDate, getLocalNoon } from '@/domain/dates';
import { createNumberInput } from '@/domain/numberInput';
import { LONG_ENTRY_MINUTES } from '@/domain/projects/timer';
import { dateSchema } from '@/domain/schemas/fields';
import { type TimeEntry, timeEntrySchema } from '@/domain/schemas/project';
import { useToday } from '@/hooks/useCurrentTime';
import { useSaving } from '@/hooks/useSaving';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useLocale } from '@/providers/LocaleProvider';
import { useActions } from '@/providers/StoreContext';

import { TimeReviewDialog } from './TimeReviewDialog';

interface TimeEntrySheetProps {
  projectId: string;
  entry?: TimeEntry;
  onClose: () => void;
}

export function TimeEntrySheet({ projectId, entry, onClose }: TimeEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const { decimalSeparator } = useLocale();
  const { saveTimeEntry, deleteTimeEntry } = useActions();
  const { trySave, deleteWithUndo } = useSaving();
  const openOverlay = useOverlay();
  const today = useToday();

  const initialDate = entry ? entry.startedAt && getLocalDate(entry.startedAt) : today;
  const minutesInput = createNumberInput(timeEntrySchema.shape.minutes, {
    decimalSeparator,
    storedValue: entry?.minutes,
  });
  const form = useSchemaForm(z.object({ minutes: minutesInput.schema, date: dateSchema.nullable() }), {
    minutes: minutesInput.initialText,
    date: initialDate,
  });

  function handleSave({ minutes, date }: { minutes: number; date: string | null }): boolean {
    const startedAt =
      entry && date === initialDate ? entry.startedAt : date && getLocalNoon(date).toISOString();

    function saveMinutes(confirmedMinutes: number): boolean {
      const isSaved = trySave(() =>
        saveTimeEntry({ id: entry?.id, projectId, startedAt, minutes: confirmedMinutes }),
      );
      if (isSaved) onClose();
      return isSaved;
    }

    if (minutes <= LONG_ENTRY_MINUTES || minutes === entry?.minutes) return saveMinutes(minutes);

    openOverlay((closeOverlay) => (
      <TimeReviewDialog
        source="manual"
        reason="longEntry"
        elapsedMinutes={minutes}
        onSave={saveMinutes}
        onClose={closeOverlay}
      />
    ));
    return false;
  }

  return (
    <FormSheet
      title={t(entry ? 'time.editEntry' : 'time.addEntry')}
      form={form}
      onSave={handleSave}
      onDelete={entry && (() => deleteWithUndo(t('time.entryDeleted'), () => deleteTimeEntry(entry.id)))}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="minutes"
        label={t('time.minutes')}
        kind="decimal"
        autoFocus={!entry}
        isLast
      />
      <DateField control={form.control} name="date" label={t('time.date')} isClearable={false} />
    </FormSheet>
  );
}
