import dayjs from 'dayjs';

/** Returns the `YYYY-MM-DD` date of `instant` in the phone's time zone. */
export function getLocalDate(instant: Date | string): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Returns local noon of a `YYYY-MM-DD` date, which no daylight saving change moves to another day. */
export function getLocalNoon(date: string): Date {
  return dayjs(date).hour(12).toDate();
}

export function addDays(date: string, dayCount: number): string {
  return getLocalDate(dayjs(date).add(dayCount, 'day').toDate());
}

/** Counts calendar days, including both `startDate` and `endDate`. */
export function countDays(startDate: string, endDate: string): number {
  return dayjs(getLocalNoon(endDate)).diff(getLocalNoon(startDate), 'day') + 1;
}
