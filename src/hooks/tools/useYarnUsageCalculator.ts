import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { convertGramsToMeters } from '@/domain/stash/balance';
import {
  calculateStashCoverage,
  calculateYarnAmount,
  estimateYarnLength,
  type StashCoverage,
  type YarnAmount,
} from '@/domain/tools/yarnEstimate';
import type { Skein } from '@/domain/tools/yarnWeight';
import { LENGTH_UNITS } from '@/domain/units';
import { useLocale } from '@/providers/LocaleProvider';
import { useDatabase } from '@/providers/StoreContext';
import { selectYarnBalance } from '@/store/selectors/yarnSelectors';

import { type NumberFieldState, useNumberField } from './useNumberField';
import { type SizeFields, useSizeFields } from './useSizeFields';
import { useYarnSelection, type YarnSelection } from './useYarnSelection';

export const SWATCH_METHODS = ['weight', 'length'] as const;

type SwatchMethod = (typeof SWATCH_METHODS)[number];

export interface YarnUsageResult {
  lengthM: number;
  /** Null if the yarn's label is unknown. */
  amount: YarnAmount | null;
  /** Null unless the yarn is from the stash. */
  coverage: StashCoverage | null;
}

interface YarnUsageCalculator extends YarnSelection {
  method: SwatchMethod;
  setMethod: (method: SwatchMethod) => void;
  /** The swatch's weight or its yarn length, according to `method`. */
  swatchAmountField: NumberFieldState;
  skeinGramsField: NumberFieldState;
  skeinLengthField: NumberFieldState;
  swatch: SizeFields;
  target: SizeFields;
  requiredFields: NumberFieldState[];
  result: YarnUsageResult | null;
}

export function useYarnUsageCalculator(): YarnUsageCalculator {
  const { t } = useTranslation();
  const lengthUnit = LENGTH_UNITS[useLocale().unitSystem];
  const [method, setMethod] = useState<SwatchMethod>('weight');
  const { yarn, setYarnId } = useYarnSelection();
  const balance = useDatabase((database) => selectYarnBalance(database, yarn?.id ?? null));
  const swatchGramsField = useNumberField(t('tools.yarnUsage.swatchWeight'), { unit: 'g' });
  const swatchLengthField = useNumberField(t('tools.yarnUsage.swatchLength'), { unit: lengthUnit });
  const skeinGramsField = useNumberField(t('tools.yarnUsage.gramsPerSkein'), { unit: 'g' });
  const skeinLengthField = useNumberField(t('tools.yarnUsage.lengthPerSkein'), { unit: lengthUnit });
  const swatch = useSizeFields('swatch');
  const target = useSizeFields('target');

  const swatchAmountField = method === 'weight' ? swatchGramsField : swatchLengthField;
  const needsTypedLabel = method === 'weight' && !yarn;

  function getSkein(): Skein | undefined {
    if (!needsTypedLabel) return yarn;
    if (skeinGramsField.value === null || skeinLengthField.value === null) return undefined;
    return { gramsPerSkein: skeinGramsField.value, lengthPerSkeinM: skeinLengthField.value };
  }

  function getSwatchLength(skein: Skein | undefined): number | null {
    if (method === 'length') return swatchLengthField.value;
    if (!skein || swatchGramsField.value === null) return null;
    return convertGramsToMeters(swatchGramsField.value, skein);
  }

  function calculateResult(): YarnUsageResult | null {
    const skein = getSkein();
    const swatchLengthM = getSwatchLength(skein);
    if (swatchLengthM === null || swatch.areaCm2 === null || target.areaCm2 === null) return null;

    const lengthM = estimateYarnLength({
      swatchLengthM,
      swatchAreaCm2: swatch.areaCm2,
      pieceAreaCm2: target.areaCm2,
    });
    if (!skein) return { lengthM, amount: null, coverage: null };

    const amount = calculateYarnAmount(lengthM, skein);
    const coverage = balance ? calculateStashCoverage(amount.grams, balance.remainingGrams, skein) : null;
    return { lengthM, amount, coverage };
  }

  return {
    method,
    setMethod,
    yarn,
    setYarnId,
    swatchAmountField,
    skeinGramsField,
    skeinLengthField,
    swatch,
    target,
    requiredFields: [
      swatchAmountField,
      swatch.widthField,
      swatch.heightField,
      ...(needsTypedLabel ? [skeinGramsField, skeinLengthField] : []),
      target.widthField,
      target.heightField,
    ],
    result: calculateResult(),
  };
}
