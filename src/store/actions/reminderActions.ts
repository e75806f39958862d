import { getRecord, insertRecord, removeRecord, upsertRecord } from '@/domain/records';
import { type RowReminder, rowReminderSchema } from '@/domain/schemas/counter';

import type { ActionContext, RecordInput, UndoAction } from '../ActionContext';
import { selectCounter } from '../selectors/counterSelectors';

export interface ReminderActions {
  saveReminder: (input: RecordInput<RowReminder>) => void;
  deleteReminder: (reminderId: string) => UndoAction;
}

export function createReminderActions({
  getDatabase,
  saveChanges,
  generateId,
}: ActionContext): ReminderActions {
  return {
    saveReminder({ id = generateId(), ...fields }) {
      const database = getDatabase();
      if (!selectCounter(database, fields.counterId))
        throw new RangeError(`no counter has id=${fields.counterId}`);
      saveChanges({
        rowReminders: upsertRecord(database.rowReminders, rowReminderSchema.parse({ id, ...fields })),
      });
    },

    deleteReminder(reminderId) {
      const { rowReminders } = getDatabase();
      const reminder = getRecord(rowReminders, reminderId);
      saveChanges({ rowReminders: removeRecord(rowReminders, reminderId) });

      return () => {
        const database = getDatabase();
        if (!selectCounter(database, reminder.counterId)) return;
        saveChanges({
          rowReminders: insertRecord(database.rowReminders, reminder, rowReminders.indexOf(reminder)),
        });
      };
    },
  };
}
