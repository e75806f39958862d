import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Metric } from '@/components/common/content/Metric';
import { Section } from '@/components/common/content/Section';
import { type CalculatorOutput, CalculatorScreen } from '@/components/tools/calculator/CalculatorScreen';
import { NumberField } from '@/components/tools/calculator/NumberField';
import { ResultCard } from '@/components/tools/calculator/ResultCard';
import { StrandSection } from '@/components/tools/heldDouble/StrandSection';
import { StrandSplitRows } from '@/components/tools/heldDouble/StrandSplitRows';
import { WeightClassScale } from '@/components/tools/heldDouble/WeightClassScale';
import { useHeldDoubleCalculator } from '@/hooks/tools/useHeldDoubleCalculator';
import { joinDetails } from '@/i18n/joinDetails';
import { useLocale } from '@/providers/LocaleProvider';

export function HeldDoubleScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatGrams, formatLength } = useLocale();
  const { strands, finishedWeightField, requiredFields, result } = useHeldDoubleCalculator();

  function createOutput(): CalculatorOutput | null {
    if (!result) return null;

    const summary = t('tools.yarn.per100Grams', { length: formatLength(result.metersPer100Grams) });
    const weightText = t('tools.heldDouble.approximateWeight', {
      weightClass: t(`common.weightClass.${result.weightClass}`),
    });
    const content = (
      <ResultCard title={t('tools.heldDouble.resultTitle')}>
        <Metric value={summary} caption={weightText} />
        <WeightClassScale selectedClass={result.weightClass} />
        {result.split && <StrandSplitRows strands={strands} split={result.split} />}
      </ResultCard>
    );
    const splitText = result.split?.strandGrams.map(formatGrams).join(' + ');
    return {
      summary,
      detail: joinDetails(weightText, splitText),
      content,
      footnote: t('tools.heldDouble.footnote'),
    };
  }

  return (
    <CalculatorScreen name="heldDouble" requiredFields={requiredFields} output={createOutput()}>
      <StrandSection strand={strands[0]} />
      <StrandSection strand={strands[1]} />
      <Section title={finishedWeightField.label}>
        <NumberField
          field={finishedWeightField}
          isLabelHidden
          placeholder={t('common.optional')}
          hint={t('tools.heldDouble.finishedWeightHint')}
          isLast
        />
      </Section>
    </CalculatorScreen>
  );
}
