import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import { addDays, getLocalDate, getLocalNoon } from '@/domain/dates';

/** `date` and `today` are local `YYYY-MM-DD` strings; `timestamp` is a UTC ISO string. */
export interface DateFormatter {
  /** "Dec 28, 2026" */
  formatFullDate: (date: string) => string;
  /** "Nov 2". Includes the year when `date` is more than six months from `today`. */
  formatDate: (date: string, today: string) => string;
  /** "Today", "Yesterday" or "Wed, Jan 6" */
  formatDay: (date: string, today: string) => string;
  formatWeekday: (date: string) => string;
  /** "9:41" on `today`, and "Jan 6, 9:41" on any other date. */
  formatTime: (timestamp: string, today: string) => string;
  /** "2 min ago" */
  formatTimeAgo: (timestamp: string, now: Date) => string;
}

interface DateFormatterOptions {
  languageTag: string;
  uses24HourClock: boolean;
  t: TFunction;
}

const MONTHS_WITHOUT_YEAR = 6;

function needsYear(date: string, today: string): boolean {
  return Math.abs(dayjs(date).diff(today, 'month')) >= MONTHS_WITHOUT_YEAR;
}

export function createDateFormatter({
  languageTag,
  uses24HourClock,
  t,
}: DateFormatterOptions): DateFormatter {
  // A DateTimeFormat keeps the time zone of its creation. Formatting the local fields as UTC keeps the
  // result correct after the phone changes time zone.
  function createFormat(options: Intl.DateTimeFormatOptions): (instant: Date) => string {
    const format = new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
    return (instant) => format.format(instant.getTime() - instant.getTimezoneOffset() * 60_000);
  }

  const formatWithYear = createFormat({ year: 'numeric', month: 'short', day: 'numeric' });
  const formatMonthAndDay = createFormat({ month: 'short', day: 'numeric' });
  const formatWithWeekday = createFormat({ weekday: 'short', month: 'short', day: 'numeric' });
  const formatWeekdayOnly = createFormat({ weekday: 'short' });
  const formatClockTime = createFormat({
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });

  function formatDate(date: string, today: string): string {
    const noon = getLocalNoon(date);
    return needsYear(date, today) ? formatWithYear(noon) : formatMonthAndDay(noon);
  }

  return {
    formatDate,
    formatFullDate: (date) => formatWithYear(getLocalNoon(date)),
    formatWeekday: (date) => formatWeekdayOnly(getLocalNoon(date)),

    formatDay(date, today) {
      if (date === today) return t('common.today');
      if (date === addDays(today, -1)) return t('common.yesterday');
      return needsYear(date, today)
        ? formatWithYear(getLocalNoon(date))
        : formatWithWeekday(getLocalNoon(date));
    },

    formatTime(timestamp, today) {
      const date = getLocalDate(timestamp);
      const time = formatClockTime(new Date(timestamp));
      return date === today ? time : t('common.dateAndTime', { date: formatDate(date, today), time });
    },

    formatTimeAgo(timestamp, now) {
      const minutes = dayjs(now).diff(timestamp, 'minute');
      if (minutes < 1) return t('common.timeAgo.now');
      if (minutes < 60) return t('common.timeAgo.minutes', { minutes });
      if (minutes < 24 * 60) return t('common.timeAgo.hours', { hours: Math.floor(minutes / 60) });
      return formatDate(getLocalDate(timestamp), getLocalDate(now));
    },
  };
}
