import { useTranslation } from 'react-i18next';

import type { WeightClass } from '@/domain/schemas/yarn';
import {
  combineStrands,
  splitFinishedWeight,
  type StrandPair,
  type StrandSplit,
} from '@/domain/tools/heldDouble';
import { calculateMetersPer100Grams, estimateWeightClass } from '@/domain/tools/yarnWeight';
import { LENGTH_UNITS } from '@/domain/units';
import { useLocale } from '@/providers/LocaleProvider';

import { type NumberFieldState, useNumberField } from './useNumberField';
import { useYarnSelection, type YarnSelection } from './useYarnSelection';

export interface Strand extends YarnSelection {
  /** Ignored while `yarn` is set. */
  lengthField: NumberFieldState;
  metersPer100Grams: number | null;
}

interface HeldDoubleResult {
  metersPer100Grams: number;
  weightClass: WeightClass;
  /** Null without a finished weight. */
  split: StrandSplit | null;
}

interface HeldDoubleCalculator {
  strands: StrandPair<Strand>;
  finishedWeightField: NumberFieldState;
  requiredFields: NumberFieldState[];
  result: HeldDoubleResult | null;
}

function useStrand(label: string): Strand {
  const { unitSystem } = useLocale();
  const { yarn, setYarnId } = useYarnSelection();
  const lengthField = useNumberField(label, { unit: LENGTH_UNITS[unitSystem] });
  const metersPer100Grams = yarn ? calculateMetersPer100Grams(yarn) : lengthField.value;

  return { yarn, setYarnId, lengthField, metersPer100Grams };
}

function calculateResult(
  [first, second]: StrandPair<Strand>,
  finishedGrams: number | null,
): HeldDoubleResult | null {
  if (first.metersPer100Grams === null || second.metersPer100Grams === null) return null;

  const strandLengths: StrandPair<number> = [first.metersPer100Grams, second.metersPer100Grams];
  const metersPer100Grams = combineStrands(strandLengths);
  return {
    metersPer100Grams,
    weightClass: estimateWeightClass(metersPer100Grams),
    split: finishedGrams === null ? null : splitFinishedWeight(finishedGrams, strandLengths),
  };
}

export function useHeldDoubleCalculator(): HeldDoubleCalculator {
  const { t } = useTranslation();
  const firstStrand = useStrand(t('tools.heldDouble.firstStrand'));
  const secondStrand = useStrand(t('tools.heldDouble.secondStrand'));
  const finishedWeightField = useNumberField(t('tools.heldDouble.finishedWeight'), { unit: 'g' });
  const strands: StrandPair<Strand> = [firstStrand, secondStrand];

  return {
    strands,
    finishedWeightField,
    requiredFields: strands.filter((strand) => !strand.yarn).map((strand) => strand.lengthField),
    result: calculateResult(strands, finishedWeightField.value),
  };
}
