import type { TFunction } from 'i18next';

import {
  CONSUMED_BY_KNIT,
  listConsumedCounts,
  type ShapingStep,
  type StitchRun,
} from '@/domain/tools/shapingSteps';

import { joinDetails } from './joinDetails';

/** Translation keys, indexed by `consumedCount`. */
const STITCH_KEYS = ['m1', 'knit', 'k2tog', 'k3tog'] as const;

function getStitchKey(consumedCount: number): (typeof STITCH_KEYS)[number] | 'kNtog' {
  return STITCH_KEYS[consumedCount] ?? 'kNtog';
}

/** A run of knit stitches has its count in the abbreviation ("k4"), so it needs no brackets. */
function needsBrackets(step: ShapingStep): boolean {
  return step.kind === 'repeat' || (step.consumedCount !== CONSUMED_BY_KNIT && step.count > 1);
}

function formatStitch({ consumedCount, count }: StitchRun, t: TFunction): string {
  return t(`tools.shaping.stitches.${getStitchKey(consumedCount)}`, { consumedCount, stitchCount: count });
}

function formatStep(step: ShapingStep, t: TFunction): string {
  const body = step.kind === 'run' ? formatStitch(step, t) : formatSteps(step.steps, t);
  if (!needsBrackets(step)) return body;

  const hasInnerRepeat = step.kind === 'repeat' && step.steps.some(needsBrackets);
  const repeatKey = hasInnerRepeat ? 'outerRepeat' : 'repeat';
  return t(`tools.shaping.notation.${repeatKey}`, { body, repeatCount: step.count });
}

function formatSteps(steps: ShapingStep[], t: TFunction): string {
  return steps.map((step) => formatStep(step, t)).join(t('tools.shaping.notation.separator'));
}

/** Counts are not grouped, because a comma separates the steps. */
export function formatShapingInstruction(steps: ShapingStep[], t: TFunction): string {
  const body = formatSteps(steps, t).replace(/[a-z]/i, (firstLetter) => firstLetter.toUpperCase());
  return t('tools.shaping.notation.sentence', { body });
}

/** Defines each abbreviation that `steps` uses. */
export function formatShapingLegend(steps: ShapingStep[], t: TFunction): string {
  const definitions = listConsumedCounts(steps).map((consumedCount) =>
    t(`tools.shaping.legend.${getStitchKey(consumedCount)}`, { consumedCount }),
  );
  return joinDetails(...definitions);
}
