import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/content/Card';
import { Metric } from '@/components/common/content/Metric';
import { calculateDailyTotals, sumMinutes } from '@/domain/projects/timeLog';
import type { TimeEntry } from '@/domain/schemas/project';
import { useLocale } from '@/providers/LocaleProvider';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 68;
const AXIS_TEXT_PROPS = {
  variant: 'caption',
  tone: 'muted',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.1,
} as const;

interface WeekChartCardProps {
  entries: readonly TimeEntry[];
  today: string;
}

export function WeekChartCard({ entries, today }: WeekChartCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatNumber, formatWeekday } = useLocale();
  const dailyTotals = calculateDailyTotals(entries, today);
  const peakMinutes = Math.max(1, ...dailyTotals.map((total) => total.minutes));

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap gap-3">
        <Metric value={formatDuration(sumMinutes(entries))} caption={t('time.inTotal')} className="grow" />
        <Metric
          value={formatDuration(sumMinutes(dailyTotals))}
          caption={t('time.lastWeek')}
          className="grow"
        />
      </View>
      <View className="flex-row items-end gap-1">
        {dailyTotals.map(({ date, minutes }) => (
          <View
            key={date}
            accessible
            role="img"
            aria-label={t('common.labeledValue', {
              label: formatWeekday(date),
              value: formatDuration(minutes),
            })}
            className="flex-1 items-center gap-1"
          >
            {minutes > 0 && <AppText {...AXIS_TEXT_PROPS}>{formatNumber(minutes, 0)}</AppText>}
            <View
              className={clsx('w-[88%] rounded-md', minutes > 0 ? 'bg-progress' : 'bg-border')}
              style={{ height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * minutes) / peakMinutes) }}
            />
            <AppText {...AXIS_TEXT_PROPS}>{formatWeekday(date)}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}
