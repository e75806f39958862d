/** The `consumedCount` of M1 and of a knit stitch. That of k2tog is 2, that of k3tog is 3, and so on. */
export const CONSUMED_BY_M1 = 0;
export const CONSUMED_BY_KNIT = 1;

/** `count` identical stitches. Each consumes `consumedCount` stitches and produces one. */
export interface StitchRun {
  kind: 'run';
  consumedCount: number;
  count: number;
}

interface StepRepeat {
  kind: 'repeat';
  steps: ShapingStep[];
  count: number;
}

export type ShapingStep = StitchRun | StepRepeat;

export function createRun(consumedCount: number, count: number): StitchRun {
  return { kind: 'run', consumedCount, count };
}

/** "(k2tog) 4 times, k2tog" merges. "k2tog, k2tog" does not, because it is shorter without brackets. */
function canMergeRuns(first: ShapingStep, second: ShapingStep): boolean {
  if (first.kind !== 'run' || second.kind !== 'run') return false;
  return first.consumedCount === second.consumedCount && first.count + second.count > 2;
}

/** Removes the steps whose count is 0, and merges adjacent runs of the same stitch. */
export function simplifySteps(steps: ShapingStep[]): ShapingStep[] {
  const simplifiedSteps: ShapingStep[] = [];
  for (const step of steps) {
    if (step.count === 0) continue;
    const previousStep = simplifiedSteps.at(-1);
    if (previousStep && canMergeRuns(previousStep, step)) {
      simplifiedSteps[simplifiedSteps.length - 1] = { ...step, count: previousStep.count + step.count };
    } else {
      simplifiedSteps.push(step);
    }
  }
  return simplifiedSteps;
}

/** Returns `steps` repeated `count` times. The result contains no repeat with a count of 0 or 1. */
export function repeatSteps(steps: ShapingStep[], count: number): ShapingStep[] {
  const body = simplifySteps(steps);
  if (count === 0) return [];
  if (count === 1) return body;
  if (body.length === 1) return body.map((step) => ({ ...step, count: step.count * count }));
  return [{ kind: 'repeat', steps: body, count }];
}

/** Yields the runs in knitting order. It is lazy, so a caller that stops early does not expand every repeat. */
export function* iterateRuns(steps: ShapingStep[]): Generator<StitchRun> {
  for (const step of steps) {
    if (step.kind === 'run') {
      yield step;
      continue;
    }
    for (let repeatIndex = 0; repeatIndex < step.count; repeatIndex++) yield* iterateRuns(step.steps);
  }
}

/** Returns each distinct `consumedCount` in `steps`, in order of first use. */
export function listConsumedCounts(steps: ShapingStep[]): number[] {
  const consumedCounts = steps.flatMap((step) =>
    step.kind === 'run' ? step.consumedCount : listConsumedCounts(step.steps),
  );
  return [...new Set(consumedCounts)];
}
