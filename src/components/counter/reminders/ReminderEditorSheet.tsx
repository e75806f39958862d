import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/content/Notice';
import { FieldRow } from '@/components/common/forms/FieldRow';
import { FormField } from '@/components/common/forms/FormField';
import { FormSheet } from '@/components/common/forms/FormSheet';
import { createReminderForm } from '@/domain/counter/reminderForm';
import type { RowReminder } from '@/domain/schemas/counter';
import { useSaving } from '@/hooks/useSaving';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useLocale } from '@/providers/LocaleProvider';
import { useActions } from '@/providers/StoreContext';

import { formatReminderRows } from './formatReminderRows';

interface ReminderEditorSheetProps {
  counterId: string;
  reminder?: RowReminder;
  onClose: () => void;
}

export function ReminderEditorSheet({ counterId, reminder, onClose }: ReminderEditorSheetProps): ReactNode {
  const { t } = useTranslation();
  const { decimalSeparator } = useLocale();
  const { saveReminder, deleteReminder } = useActions();
  const { trySave, deleteWithUndo } = useSaving();
  const { schema, scheduleSchema, initialValues } = createReminderForm(reminder, decimalSeparator);
  const form = useSchemaForm(schema, initialValues);
  const { control } = form;
  const schedule = scheduleSchema.safeParse(useWatch({ control })).data;

  return (
    <FormSheet
      title={t(reminder ? 'counter.reminders.edit' : 'counter.reminders.add')}
      form={form}
      onSave={(values) => trySave(() => saveReminder({ id: reminder?.id, counterId, ...values }))}
      onDelete={
        reminder && (() => deleteWithUndo(t('counter.reminders.deleted'), () => deleteReminder(reminder.id)))
      }
      onClose={onClose}
    >
      <FormField
        control={control}
        name="label"
        label={t('counter.reminders.label')}
        placeholder={t('counter.reminders.labelPlaceholder')}
        autoFocus={!reminder}
      />
      <FormField control={control} name="firstRow" label={t('counter.reminders.firstRow')} kind="integer" />
      <FieldRow>
        <FormField
          control={control}
          name="intervalRows"
          label={t('counter.reminders.interval')}
          placeholder={t('counter.reminders.once')}
          suffix={t('counter.reminders.intervalUnit')}
          kind="integer"
        />
        <FormField
          control={control}
          name="occurrenceCount"
          label={t('counter.reminders.occurrenceCount')}
          placeholder={t('counter.reminders.noLimit')}
          kind="integer"
          isLast
        />
      </FieldRow>
      <Notice message={schedule ? formatReminderRows(schedule, t) : t('counter.reminders.previewHint')} />
    </FormSheet>
  );
}
