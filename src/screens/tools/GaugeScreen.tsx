import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Metric } from '@/components/common/content/Metric';
import { Section } from '@/components/common/content/Section';
import { FieldRow } from '@/components/common/forms/FieldRow';
import { CalculatorScreen } from '@/components/tools/calculator/CalculatorScreen';
import { NumberField } from '@/components/tools/calculator/NumberField';
import { ResultCard } from '@/components/tools/calculator/ResultCard';
import { TargetSizeSection } from '@/components/tools/calculator/TargetSizeSection';
import { FabricPreview } from '@/components/tools/gauge/FabricPreview';
import { useGaugeCalculator } from '@/hooks/tools/useGaugeCalculator';
import { joinDetails } from '@/i18n/joinDetails';
import { useLocale } from '@/providers/LocaleProvider';

export function GaugeScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatSize } = useLocale();
  const { stitchField, rowField, swatch, target, requiredFields, results } = useGaugeCalculator();

  const metrics = results.map(({ axisName, count, targetSizeCm }) => ({
    value: t(`tools.gauge.${axisName}.result`, { count, amount: formatNumber(count) }),
    caption: t(`tools.gauge.${axisName}.caption`, { size: formatSize(targetSizeCm) }),
  }));
  const output = {
    summary: joinDetails(...metrics.map((metric) => metric.value)),
    footnote: t('tools.gauge.footnote'),
    content: (
      <ResultCard title={t('tools.calculator.resultTitle')}>
        <View className="flex-row items-center gap-4">
          <View className="flex-1 gap-3">
            {metrics.map((metric) => (
              <Metric key={metric.caption} {...metric} />
            ))}
          </View>
          <FabricPreview widthCm={target.widthField.value} heightCm={target.heightField.value} />
        </View>
      </ResultCard>
    ),
  };

  return (
    <CalculatorScreen
      name="gauge"
      requiredFields={requiredFields}
      output={results.length > 0 ? output : null}
    >
      <Section title={t('tools.calculator.swatch')}>
        <FieldRow>
          <NumberField field={stitchField} suffix={t('tools.calculator.stitchUnit')} />
          <NumberField field={swatch.widthField} />
        </FieldRow>
        <FieldRow>
          <NumberField field={rowField} suffix={t('tools.calculator.rowUnit')} />
          <NumberField field={swatch.heightField} />
        </FieldRow>
      </Section>
      <TargetSizeSection target={target} />
    </CalculatorScreen>
  );
}
