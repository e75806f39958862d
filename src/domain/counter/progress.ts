import { sumValues } from '../numbers';
import type { Counter } from '../schemas/counter';

/** Returns an integer that is 100 only when every target is reached, or null if no counter has a target. */
export function calculateTargetPercent(counters: readonly Counter[]): number | null {
  const targetTotal = sumValues(counters, (counter) => counter.target ?? 0);
  if (targetTotal === 0) return null;

  const completedTotal = sumValues(counters, (counter) => Math.min(counter.value, counter.target ?? 0));
  if (completedTotal === targetTotal) return 100;
  return Math.min(99, Math.round((completedTotal * 100) / targetTotal));
}

export function calculateProjectPercent(counters: readonly Counter[]): number | null {
  return calculateTargetPercent(counters.filter((counter) => counter.isRowCounter));
}

export function countProjectRows(counters: readonly Counter[]): number {
  return sumValues(counters, (counter) => (counter.isRowCounter ? counter.value : 0));
}

/** True from the step that crosses the target until the next step: with step 4 and target 10, at 10 to 13. */
export function isAtTarget({ value, step, target }: Counter): boolean {
  return target !== null && value >= target && value - step < target;
}
