import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/common/controls/SegmentedControl';
import { FieldRow } from '@/components/common/forms/FieldRow';
import { CalculatorScreen } from '@/components/tools/calculator/CalculatorScreen';
import { NumberField } from '@/components/tools/calculator/NumberField';
import { ShapingResult } from '@/components/tools/shaping/ShapingResult';
import { CONSTRUCTIONS, SHAPING_DIRECTIONS } from '@/domain/tools/shaping';
import { useShapingCalculator } from '@/hooks/tools/useShapingCalculator';
import { formatShapingInstruction, formatShapingLegend } from '@/i18n/shapingFormatter';
import { useLocale } from '@/providers/LocaleProvider';

export function ShapingScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { direction, setDirection, construction, setConstruction, stitchField, changeField, plan } =
    useShapingCalculator();
  const output = plan && {
    summary: formatShapingInstruction(plan.steps, t),
    detail: t('tools.shaping.finalCount', { amount: formatNumber(plan.finalStitchCount) }),
    footnote: formatShapingLegend(plan.steps, t),
    content: <ShapingResult plan={plan} />,
  };

  return (
    <CalculatorScreen name="shaping" requiredFields={[stitchField, changeField]} output={output}>
      <SegmentedControl
        label={t('tools.shaping.direction')}
        segments={SHAPING_DIRECTIONS.map((value) => ({
          value,
          label: t(`tools.shaping.directions.${value}`),
        }))}
        value={direction}
        onChange={setDirection}
      />
      <FieldRow>
        <NumberField field={stitchField} kind="integer" suffix={t('tools.calculator.stitchUnit')} />
        <NumberField field={changeField} kind="integer" suffix={t('tools.calculator.stitchUnit')} isLast />
      </FieldRow>
      <SegmentedControl
        label={t('tools.shaping.construction')}
        segments={CONSTRUCTIONS.map((value) => ({ value, label: t(`tools.shaping.constructions.${value}`) }))}
        value={construction}
        onChange={setConstruction}
      />
    </CalculatorScreen>
  );
}
