import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ColorDot } from '@/components/common/artwork/ColorDot';
import { EmptyRow } from '@/components/common/content/EmptyRow';
import { Section } from '@/components/common/content/Section';
import { useLocale } from '@/providers/LocaleProvider';
import { useDatabase } from '@/providers/StoreContext';
import { useTheme } from '@/providers/ThemeProvider';
import { selectFiberParts } from '@/store/selectors/yarnSelectors';
import type { ColorToken } from '@/styles/theme';

const SEGMENT_TONES: ColorToken[] = ['primary', 'progress', 'tint-strong', 'foreground', 'border-strong'];

interface CompositionSectionProps {
  yarnId: string;
  onAdd: () => void;
}

export function CompositionSection({ yarnId, onAdd }: CompositionSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { colors } = useTheme();
  const parts = useDatabase((database) => selectFiberParts(database, yarnId));

  function getSegmentColor(partIndex: number): string {
    return colors[SEGMENT_TONES[partIndex % SEGMENT_TONES.length] ?? 'primary'];
  }

  if (parts.length === 0) {
    return (
      <Section title={t('stash.fiber.title')}>
        <EmptyRow message={t('stash.fiber.empty')} onPress={onAdd} />
      </Section>
    );
  }

  return (
    <Section title={t('stash.fiber.title')}>
      <View className="h-3 flex-row gap-0.5 overflow-hidden">
        {parts.map(({ id, percent }, partIndex) => (
          <View
            key={id}
            className="rounded-pill"
            style={{ flex: percent, backgroundColor: getSegmentColor(partIndex) }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-3.5 gap-y-1.5">
        {parts.map(({ id, fiber, percent }, partIndex) => (
          <View key={id} className="max-w-full flex-row items-center gap-1.5">
            <ColorDot colorHex={getSegmentColor(partIndex)} size={10} />
            <AppText variant="note" className="shrink">
              {t('stash.fiber.share', { percent: formatNumber(percent, 2), fiber })}
            </AppText>
          </View>
        ))}
      </View>
    </Section>
  );
}
