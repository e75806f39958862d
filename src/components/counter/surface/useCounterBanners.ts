import { useTranslation } from 'react-i18next';

import { isAtTarget } from '@/domain/counter/progress';
import { countOccurrences, type DueReminder, findDueReminders } from '@/domain/counter/reminders';
import type { Counter } from '@/domain/schemas/counter';
import { useDatabase } from '@/providers/StoreContext';
import { selectCounterReminders } from '@/store/selectors/counterSelectors';

export interface Banner {
  kind: 'target' | 'reminder';
  message: string;
  /** "7 of 10" */
  detail: string | null;
}

export function useCounterBanners(counter: Counter): Banner[] {
  const { t } = useTranslation();
  const reminders = useDatabase((database) => selectCounterReminders(database, counter.id));

  function createReminderBanner({ reminder, rowNumber, occurrenceNumber }: DueReminder): Banner {
    const total = countOccurrences(reminder);
    const isCountedSeries = total > 1 && Number.isFinite(total);
    return {
      kind: 'reminder',
      message: t('counter.reminders.banner', { rowNumber, label: reminder.label }),
      detail: isCountedSeries ? t('counter.fraction', { value: occurrenceNumber, total }) : null,
    };
  }

  const reminderBanners = findDueReminders(counter, reminders).map(createReminderBanner);
  if (counter.target === null || !isAtTarget(counter)) return reminderBanners;

  const message = counter.isRowCounter
    ? t('counter.rowTargetBanner', { count: counter.target })
    : t('counter.targetBanner', { target: counter.target });
  return [{ kind: 'target', message, detail: null }, ...reminderBanners];
}
