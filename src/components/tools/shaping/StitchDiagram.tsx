import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { ShapingPlan } from '@/domain/tools/shaping';
import { buildStitchDiagram, SYMBOL_WIDTHS } from '@/domain/tools/stitchDiagram';
import { useLocale } from '@/providers/LocaleProvider';

import { Footnote } from '../calculator/Footnote';

const SYMBOL_CLASSES = {
  plain: 'h-3.5 rounded-pill bg-progress',
  change: 'h-7 rounded-pill bg-primary',
  collapsedRun: 'h-[18px] items-center justify-center rounded-pill bg-tint-strong',
} as const;

/** The part of each symbol's width that separates it from the next. */
const SYMBOL_GAP = 0.28;

interface StitchDiagramProps {
  plan: ShapingPlan;
}

export function StitchDiagram({ plan }: StitchDiagramProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { symbols, lineWidth, shownStitchCount } = buildStitchDiagram(plan);
  const convertToPercent = (width: number): `${number}%` => `${(100 * width) / lineWidth}%`;

  return (
    <View className="gap-2">
      <View
        accessible
        role="img"
        aria-label={t('tools.shaping.diagram')}
        className="flex-row flex-wrap items-center gap-y-1.5"
      >
        {symbols.map(({ kind, stitchCount }, symbolIndex) => (
          <View
            key={symbolIndex}
            className={SYMBOL_CLASSES[kind]}
            style={{
              width: convertToPercent(SYMBOL_WIDTHS[kind] - SYMBOL_GAP),
              marginRight: convertToPercent(SYMBOL_GAP),
            }}
          >
            {kind === 'collapsedRun' && (
              <AppText variant="tab" allowFontScaling={false} numberOfLines={1}>
                {stitchCount}
              </AppText>
            )}
          </View>
        ))}
      </View>
      {shownStitchCount < plan.finalStitchCount && (
        <Footnote
          text={t('tools.shaping.diagramTruncated', {
            shownCount: formatNumber(shownStitchCount),
            totalCount: formatNumber(plan.finalStitchCount),
          })}
        />
      )}
    </View>
  );
}
