import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/content/Notice';
import { roundToDecimals } from '@/domain/numbers';
import type { StashCoverage, YarnAmount } from '@/domain/tools/yarnEstimate';
import type { YarnUsageResult } from '@/hooks/tools/useYarnUsageCalculator';
import { joinDetails } from '@/i18n/joinDetails';
import { useLocale } from '@/providers/LocaleProvider';

import type { CalculatorOutput } from '../calculator/CalculatorScreen';
import { MetricRow, type MetricText } from '../calculator/MetricRow';
import { ResultCard } from '../calculator/ResultCard';

export function useYarnUsageOutput(result: YarnUsageResult | null): CalculatorOutput | null {
  const { t } = useTranslation();
  const { formatGrams, formatLength, formatNumber } = useLocale();
  if (!result) return null;

  function formatCoverage(coverage: StashCoverage): string {
    if (coverage.kind === 'exact') return t('tools.yarnUsage.exact');
    const grams = formatGrams(coverage.grams);
    if (coverage.kind === 'surplus') return t('tools.yarnUsage.surplus', { grams });
    const count = coverage.wholeSkeinCount;
    return t('tools.yarnUsage.shortfall', { grams, count, amount: formatNumber(count) });
  }

  function formatAmount({ grams, skeinCount }: YarnAmount): MetricText[] {
    const count = roundToDecimals(skeinCount, 2);
    return [
      { value: formatGrams(grams), caption: t('tools.yarnUsage.gramsCaption') },
      { value: formatNumber(count, 2), caption: t('tools.yarnUsage.skeinsCaption', { count }) },
    ];
  }

  const { lengthM, amount, coverage } = result;
  const lengthMetric = { value: formatLength(lengthM), caption: t('tools.yarnUsage.lengthCaption') };

  return {
    summary: joinDetails(lengthMetric.value, amount && formatGrams(amount.grams)),
    detail: coverage ? formatCoverage(coverage) : undefined,
    footnote: t('tools.yarnUsage.footnote'),
    content: (
      <>
        <ResultCard title={t('tools.calculator.resultTitle')}>
          <MetricRow metrics={amount ? [lengthMetric, ...formatAmount(amount)] : [lengthMetric]} />
        </ResultCard>
        {coverage && (
          <Notice
            variant={coverage.kind === 'surplus' ? 'success' : 'warning'}
            message={formatCoverage(coverage)}
          />
        )}
      </>
    ),
  };
}
