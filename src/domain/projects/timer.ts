import dayjs from 'dayjs';

/** An entry longer than this needs confirmation. */
export const LONG_ENTRY_MINUTES = 24 * 60;
const IDLE_THRESHOLD_MINUTES = 2 * 60;

export type ReviewReason = 'idle' | 'longEntry' | 'clockSetBack';

interface TimerAssessment {
  elapsedMinutes: number;
  /** Minutes from the start to the last count. Set only when `reviewReason` is `idle`. */
  activeMinutes: number | null;
  /** Null when `elapsedMinutes` can be logged without confirmation. */
  reviewReason: ReviewReason | null;
}

function measureMinutes(startTime: string, endTime: string): number {
  return dayjs(endTime).diff(startTime, 'minute', true);
}

/** All parameters are UTC ISO strings. `lastCountAt` is the time of the project's newest count, if any. */
export function assessTimer(
  startedAt: string,
  stoppedAt: string,
  lastCountAt: string | null,
): TimerAssessment {
  if (stoppedAt < startedAt) return { elapsedMinutes: 0, activeMinutes: null, reviewReason: 'clockSetBack' };

  const elapsedMinutes = Math.round(measureMinutes(startedAt, stoppedAt));
  const hasCountInRun = lastCountAt !== null && lastCountAt >= startedAt;
  if (hasCountInRun && measureMinutes(lastCountAt, stoppedAt) > IDLE_THRESHOLD_MINUTES) {
    const activeMinutes = Math.max(1, Math.round(measureMinutes(startedAt, lastCountAt)));
    return { elapsedMinutes, activeMinutes, reviewReason: 'idle' };
  }
  return {
    elapsedMinutes,
    activeMinutes: null,
    reviewReason: elapsedMinutes > LONG_ENTRY_MINUTES ? 'longEntry' : null,
  };
}
