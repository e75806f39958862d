/** One value for each of the two strands. */
export type StrandPair<Value> = [Value, Value];

export interface StrandSplit {
  /** Both strands have this length. */
  lengthM: number;
  strandGrams: StrandPair<number>;
}

/** Returns the meters per 100 g of two strands held together, given the meters per 100 g of each. */
export function combineStrands([firstMeters, secondMeters]: StrandPair<number>): number {
  return 1 / (1 / firstMeters + 1 / secondMeters);
}

export function splitFinishedWeight(
  finishedGrams: number,
  metersPer100Grams: StrandPair<number>,
): StrandSplit {
  const lengthM = (finishedGrams * combineStrands(metersPer100Grams)) / 100;
  const firstGrams = (100 * lengthM) / metersPer100Grams[0];

  return { lengthM, strandGrams: [firstGrams, finishedGrams - firstGrams] };
}
