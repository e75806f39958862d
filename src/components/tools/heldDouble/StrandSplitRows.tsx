import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ValueRow } from '@/components/common/content/ValueRow';
import type { StrandPair, StrandSplit } from '@/domain/tools/heldDouble';
import type { Strand } from '@/hooks/tools/useHeldDoubleCalculator';
import { useLocale } from '@/providers/LocaleProvider';

function getStrandName({ yarn, lengthField }: Strand): string {
  return yarn?.name ?? lengthField.label;
}

interface StrandSplitRowsProps {
  strands: StrandPair<Strand>;
  split: StrandSplit;
}

export function StrandSplitRows({ strands, split }: StrandSplitRowsProps): ReactNode {
  const { t } = useTranslation();
  const { formatGrams, formatLength } = useLocale();

  return (
    <View className="gap-2 border-t border-tint-strong pt-3">
      <ValueRow label={getStrandName(strands[0])} value={formatGrams(split.strandGrams[0])} />
      <ValueRow label={getStrandName(strands[1])} value={formatGrams(split.strandGrams[1])} />
      <ValueRow label={t('tools.heldDouble.lengthOfEach')} value={formatLength(split.lengthM)} />
    </View>
  );
}
