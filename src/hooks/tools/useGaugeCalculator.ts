import { useTranslation } from 'react-i18next';

import { calculateGaugeCount } from '@/domain/tools/gauge';

import { type NumberFieldState, useNumberField } from './useNumberField';
import { type SizeFields, useSizeFields } from './useSizeFields';

interface GaugeAxis {
  name: 'stitches' | 'rows';
  countField: NumberFieldState;
  swatchField: NumberFieldState;
  targetField: NumberFieldState;
}

interface GaugeResult {
  axisName: GaugeAxis['name'];
  count: number;
  targetSizeCm: number;
}

interface GaugeCalculator {
  stitchField: NumberFieldState;
  rowField: NumberFieldState;
  swatch: SizeFields;
  target: SizeFields;
  requiredFields: NumberFieldState[];
  /** One result for each axis whose fields are complete. */
  results: GaugeResult[];
}

function calculateAxisResult({ name, countField, swatchField, targetField }: GaugeAxis): GaugeResult | null {
  const swatchCount = countField.value;
  const swatchSizeCm = swatchField.value;
  const targetSizeCm = targetField.value;
  if (swatchCount === null || swatchSizeCm === null || targetSizeCm === null) return null;

  const count = calculateGaugeCount({ swatchCount, swatchSizeCm, targetSizeCm });
  return { axisName: name, count, targetSizeCm };
}

export function useGaugeCalculator(): GaugeCalculator {
  const { t } = useTranslation();
  const stitchField = useNumberField(t('tools.gauge.stitches.label'));
  const rowField = useNumberField(t('tools.gauge.rows.label'));
  const swatch = useSizeFields('swatch');
  const target = useSizeFields('target');

  const stitchAxis: GaugeAxis = {
    name: 'stitches',
    countField: stitchField,
    swatchField: swatch.widthField,
    targetField: target.widthField,
  };
  const rowAxis: GaugeAxis = {
    name: 'rows',
    countField: rowField,
    swatchField: swatch.heightField,
    targetField: target.heightField,
  };
  const startedAxes = [stitchAxis, rowAxis].filter(
    (axis) => !axis.countField.isBlank || !axis.targetField.isBlank,
  );
  const requiredAxes = startedAxes.length > 0 ? startedAxes : [stitchAxis];

  return {
    stitchField,
    rowField,
    swatch,
    target,
    requiredFields: requiredAxes.flatMap((axis) => [axis.countField, axis.swatchField, axis.targetField]),
    results: startedAxes.map(calculateAxisResult).filter((result) => result !== null),
  };
}
