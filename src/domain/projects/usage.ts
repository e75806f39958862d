import { calculatePricePerGram } from './cost';
import type { YarnUsage } from '../schemas/project';
import type { Yarn } from '../schemas/yarn';
import { roundGrams } from '../stash/balance';

export type UsageAmount = Pick<YarnUsage, 'gramsUsed' | 'lengthUsedM'>;

export function addUsageAmounts(first: UsageAmount, second: UsageAmount): UsageAmount {
  return {
    gramsUsed: roundGrams(first.gramsUsed + second.gramsUsed),
    lengthUsedM: first.lengthUsedM + second.lengthUsedM,
  };
}

/** A project has one usage per yarn: returns the existing usage with `usage` added, or `usage` itself. */
export function mergeUsage(usages: readonly YarnUsage[], usage: YarnUsage): YarnUsage {
  if (usage.yarnId === null) return usage;

  const existingUsage = usages.find(
    ({ projectId, yarnId }) => projectId === usage.projectId && yarnId === usage.yarnId,
  );
  return existingUsage ? { ...existingUsage, ...addUsageAmounts(existingUsage, usage) } : usage;
}

/** Replaces the reference to a deleted `yarn` with snapshots of its name and price. */
export function detachUsage(usage: YarnUsage, yarn: Yarn): YarnUsage {
  return {
    ...usage,
    yarnId: null,
    yarnNameSnapshot: yarn.name,
    pricePerGramSnapshot: calculatePricePerGram(yarn),
  };
}

/** Subtracts the returned grams from each usage, scales its length, and drops a usage that reaches 0 g. */
export function returnYarnToStash(
  usages: readonly YarnUsage[],
  returnedGramsByUsageId: ReadonlyMap<string, number>,
): YarnUsage[] {
  return usages.flatMap((usage) => {
    const returnedGrams = returnedGramsByUsageId.get(usage.id) ?? 0;
    if (returnedGrams === 0) return [usage];

    const gramsUsed = roundGrams(usage.gramsUsed - returnedGrams);
    if (gramsUsed <= 0) return [];
    return [{ ...usage, gramsUsed, lengthUsedM: (usage.lengthUsedM * gramsUsed) / usage.gramsUsed }];
  });
}
