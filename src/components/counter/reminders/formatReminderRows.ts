import type { TFunction } from 'i18next';

import { calculateOccurrenceRow, countOccurrences, type ReminderSchedule } from '@/domain/counter/reminders';

const MAX_LISTED_ROWS = 5;

/** "Rows 7, 13, 19, 25 … 61" */
export function formatReminderRows(schedule: ReminderSchedule, t: TFunction): string {
  const occurrenceCount = countOccurrences(schedule);
  const isAbbreviated = occurrenceCount > MAX_LISTED_ROWS;
  const listedCount = isAbbreviated ? MAX_LISTED_ROWS - 1 : occurrenceCount;
  const listedRows = Array.from({ length: listedCount }, (_, index) =>
    calculateOccurrenceRow(schedule, index + 1),
  );

  const parts = [listedRows.join(t('common.listSeparator'))];
  if (isAbbreviated) parts.push('…');
  if (isAbbreviated && Number.isFinite(occurrenceCount))
    parts.push(String(calculateOccurrenceRow(schedule, occurrenceCount)));
  return t('counter.reminders.rows', { count: listedCount, rows: parts.join(' ') });
}
