import { roundToDecimals, sumValues } from '../numbers';
import type { CostLine, YarnUsage } from '../schemas/project';
import type { Yarn } from '../schemas/yarn';

export interface ProjectCost {
  /** Excludes the usages whose price is unknown. */
  yarnCost: number;
  totalCost: number;
}

interface Profit {
  amount: number;
  /** Null when no time is logged. */
  amountPerHour: number | null;
}

function roundToCents(amount: number): number {
  return roundToDecimals(amount, 2);
}

export function calculatePricePerGram(yarn: Yarn): number | null {
  return yarn.pricePerSkein === null ? null : yarn.pricePerSkein / yarn.gramsPerSkein;
}

/** Returns null when the price is unknown. `yarn` is undefined for a deleted yarn. */
export function calculateUsageCost(
  usage: Pick<YarnUsage, 'gramsUsed' | 'pricePerGramSnapshot'>,
  yarn: Yarn | undefined,
): number | null {
  const pricePerGram = yarn ? calculatePricePerGram(yarn) : usage.pricePerGramSnapshot;
  return pricePerGram === null ? null : roundToCents(usage.gramsUsed * pricePerGram);
}

/** Each line is rounded to cents before adding, so that the displayed lines sum to the displayed total. */
export function calculateProjectCost(
  usageCosts: readonly (number | null)[],
  costLines: readonly CostLine[],
): ProjectCost {
  const yarnCost = roundToCents(sumValues(usageCosts, (cost) => cost ?? 0));
  const otherCost = sumValues(costLines, (line) => roundToCents(line.amount));
  return { yarnCost, totalCost: roundToCents(yarnCost + otherCost) };
}

export function calculateProfit(estimatedValue: number, totalCost: number, loggedMinutes: number): Profit {
  const amount = roundToCents(roundToCents(estimatedValue) - totalCost);
  return { amount, amountPerHour: loggedMinutes > 0 ? roundToCents((amount * 60) / loggedMinutes) : null };
}
