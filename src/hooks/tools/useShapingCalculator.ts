import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { stitchCountSchema } from '@/domain/tools/calculatorInput';
import {
  calculateFinalStitchCount,
  type Construction,
  planShaping,
  type ShapingDirection,
  type ShapingPlan,
} from '@/domain/tools/shaping';

import { type NumberFieldState, useNumberField } from './useNumberField';

interface ShapingCalculator {
  direction: ShapingDirection;
  setDirection: (direction: ShapingDirection) => void;
  construction: Construction;
  setConstruction: (construction: Construction) => void;
  stitchField: NumberFieldState;
  changeField: NumberFieldState;
  plan: ShapingPlan | null;
}

export function useShapingCalculator(): ShapingCalculator {
  const { t } = useTranslation();
  const [direction, setDirection] = useState<ShapingDirection>('increase');
  const [construction, setConstruction] = useState<Construction>('round');
  const fieldOptions = { schema: stitchCountSchema };
  const stitchField = useNumberField(t('tools.shaping.stitchCount'), fieldOptions);
  const changeField = useNumberField(t(`tools.shaping.changeCount.${direction}`), fieldOptions);

  const inputState = { direction, setDirection, construction, setConstruction, stitchField, changeField };
  if (stitchField.value === null || changeField.value === null) return { ...inputState, plan: null };

  const input = { direction, construction, stitchCount: stitchField.value, changeCount: changeField.value };
  if (calculateFinalStitchCount(input) < 1) {
    const errorMessage = t('tools.shaping.tooManyDecreases');
    return { ...inputState, changeField: { ...changeField, value: null, errorMessage }, plan: null };
  }
  return { ...inputState, plan: planShaping(input) };
}
