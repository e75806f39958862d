import { appendNameSuffix } from '../names';
import type { Counter } from '../schemas/counter';

/** Returns "Sock 2" for "Sock" or "Sock 1", skipping the numbers that `siblings` already use. */
function createCopyLabel(label: string, siblings: readonly Counter[]): string {
  const usedLabels = new Set(siblings.map((sibling) => sibling.label));
  const baseLabel = label.replace(/ \d$/, '');

  for (let copyNumber = 2; ; copyNumber++) {
    const copyLabel = appendNameSuffix(baseLabel, ` ${copyNumber}`);
    if (!usedLabels.has(copyLabel)) return copyLabel;
  }
}

/** Returns the fields of a counter for a matching piece, such as a second sock. */
export function createCounterCopy(original: Counter, siblings: readonly Counter[]): Counter {
  const fallbackTarget = original.value > 0 ? original.value : null;
  return {
    ...original,
    label: createCopyLabel(original.label, siblings),
    value: 0,
    target: original.target ?? fallbackTarget,
  };
}
