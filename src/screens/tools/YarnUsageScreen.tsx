import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ValueRow } from '@/components/common/content/ValueRow';
import { SegmentedControl } from '@/components/common/controls/SegmentedControl';
import { FieldRow } from '@/components/common/forms/FieldRow';
import { CalculatorScreen } from '@/components/tools/calculator/CalculatorScreen';
import { NumberField } from '@/components/tools/calculator/NumberField';
import { TargetSizeSection } from '@/components/tools/calculator/TargetSizeSection';
import { StashYarnSection } from '@/components/tools/yarn/StashYarnSection';
import { useYarnUsageOutput } from '@/components/tools/yarnUsage/useYarnUsageOutput';
import { SWATCH_METHODS, useYarnUsageCalculator } from '@/hooks/tools/useYarnUsageCalculator';
import { joinDetails } from '@/i18n/joinDetails';
import { useLocale } from '@/providers/LocaleProvider';

export function YarnUsageScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatGrams, formatLength } = useLocale();
  const calculator = useYarnUsageCalculator();
  const { method, yarn, swatch } = calculator;
  const output = useYarnUsageOutput(calculator.result);

  const skeinFields = (
    <FieldRow>
      <NumberField field={calculator.skeinGramsField} />
      <NumberField field={calculator.skeinLengthField} />
    </FieldRow>
  );
  const skeinRow = yarn && (
    <ValueRow
      label={t('tools.yarnUsage.skein')}
      value={joinDetails(formatGrams(yarn.gramsPerSkein), formatLength(yarn.lengthPerSkeinM))}
    />
  );

  return (
    <CalculatorScreen name="yarnUsage" requiredFields={calculator.requiredFields} output={output}>
      <SegmentedControl
        label={t('tools.yarnUsage.method')}
        segments={SWATCH_METHODS.map((value) => ({ value, label: t(`tools.yarnUsage.methods.${value}`) }))}
        value={method}
        onChange={calculator.setMethod}
      />
      <NumberField field={calculator.swatchAmountField} />
      <FieldRow>
        <NumberField field={swatch.widthField} />
        <NumberField field={swatch.heightField} />
      </FieldRow>
      <StashYarnSection
        title={t('tools.yarnUsage.yarn')}
        yarn={yarn}
        onChange={calculator.setYarnId}
        yarnDetails={skeinRow}
        pickPrompt={t('tools.yarnUsage.pickPrompt')}
        fallback={method === 'weight' && skeinFields}
      />
      <TargetSizeSection target={calculator.target} />
    </CalculatorScreen>
  );
}
