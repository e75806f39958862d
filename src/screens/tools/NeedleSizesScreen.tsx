import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/common/controls/SegmentedControl';
import { type CalculatorOutput, CalculatorScreen } from '@/components/tools/calculator/CalculatorScreen';
import { MetricRow } from '@/components/tools/calculator/MetricRow';
import { NumberField } from '@/components/tools/calculator/NumberField';
import { ResultCard } from '@/components/tools/calculator/ResultCard';
import { NeedleTable } from '@/components/tools/needles/NeedleTable';
import { useNeedleLabels } from '@/components/tools/needles/useNeedleLabels';
import type { UnitSystem } from '@/domain/units';
import { useNeedleLookup } from '@/hooks/tools/useNeedleLookup';
import { joinDetails } from '@/i18n/joinDetails';
import { useLocale } from '@/providers/LocaleProvider';

const SYSTEMS: UnitSystem[] = ['metric', 'us'];

export function NeedleSizesScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatNeedle } = useLocale();
  const formatLabels = useNeedleLabels();
  const { system, setSystem, sizeField, lookup } = useNeedleLookup();

  function createOutput(): CalculatorOutput | null {
    if (!lookup) return null;

    const resultSystem = system === 'metric' ? 'us' : 'metric';
    const title = t(lookup.isExact ? 'tools.needles.match' : 'tools.needles.neighbors');
    const metrics = lookup.sizes
      .map(formatLabels)
      .map((labels) => ({ value: labels[resultSystem], caption: labels[system] }));

    return {
      summary: joinDetails(...lookup.sizes.map((size) => formatNeedle(size.millimeters))),
      detail: lookup.isExact ? undefined : title,
      content: (
        <ResultCard title={title}>
          <MetricRow metrics={metrics} />
        </ResultCard>
      ),
    };
  }

  return (
    <CalculatorScreen
      name="needles"
      requiredFields={[sizeField]}
      output={createOutput()}
      footer={<NeedleTable highlightedSizes={lookup?.sizes} />}
    >
      <SegmentedControl
        label={t('tools.needles.system')}
        segments={SYSTEMS.map((value) => ({ value, label: t(`tools.needles.systems.${value}`) }))}
        value={system}
        onChange={setSystem}
      />
      <NumberField field={sizeField} suffix={system === 'metric' ? 'mm' : undefined} isLast />
    </CalculatorScreen>
  );
}
