import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/content/Notice';
import { type ShapingPlan, splitOverTwoRows } from '@/domain/tools/shaping';
import { formatShapingInstruction } from '@/i18n/shapingFormatter';
import { useLocale } from '@/providers/LocaleProvider';

import { StitchDiagram } from './StitchDiagram';
import { MetricRow, type MetricText } from '../calculator/MetricRow';
import { ResultCard } from '../calculator/ResultCard';

interface ShapingResultProps {
  plan: ShapingPlan;
}

export function ShapingResult({ plan }: ShapingResultProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { direction, construction, steps, stitchCount, groupCount, finalStitchCount } = plan;

  function formatSpacing(): MetricText {
    const isSteepIncrease = plan.isSteep && direction === 'increase';
    const ratio = isSteepIncrease ? groupCount / stitchCount : stitchCount / groupCount;
    const lowerBound = formatNumber(Math.floor(ratio));
    const upperBound = formatNumber(Math.ceil(ratio));
    return {
      value: lowerBound === upperBound ? lowerBound : `${lowerBound}–${upperBound}`,
      caption: t(`tools.shaping.spacing.${isSteepIncrease ? 'steepIncrease' : direction}`, {
        count: Math.ceil(ratio),
      }),
    };
  }

  function formatSplitSuggestion(): string {
    const changeCounts = splitOverTwoRows(plan);
    if (!changeCounts) return t(`tools.shaping.severalRows.${construction}`);
    return t(`tools.shaping.twoRows.${construction}`, {
      first: formatNumber(changeCounts[0]),
      second: formatNumber(changeCounts[1]),
    });
  }

  const finalCountMetric = {
    value: formatNumber(finalStitchCount),
    caption: t('tools.shaping.stitchesAfter', { count: finalStitchCount }),
  };

  return (
    <>
      <ResultCard title={t(`tools.shaping.resultTitle.${construction}`)}>
        <AppText variant="title" selectable>
          {formatShapingInstruction(steps, t)}
        </AppText>
        <StitchDiagram plan={plan} />
        <View className="border-t border-tint-strong pt-3">
          <MetricRow metrics={[finalCountMetric, formatSpacing()]} />
        </View>
      </ResultCard>
      {plan.isSteep && <Notice variant="warning" message={formatSplitSuggestion()} />}
      {plan.hasEdgeIncrease && <Notice message={t('tools.shaping.edgeIncrease')} />}
    </>
  );
}
