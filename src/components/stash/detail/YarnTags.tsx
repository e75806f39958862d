import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ColorDot } from '@/components/common/artwork/ColorDot';
import type { Yarn } from '@/domain/schemas/yarn';
import { useLocale } from '@/providers/LocaleProvider';

function renderTag(label: string, colorHex: string | null = null): ReactNode {
  return (
    <View className="min-h-9 max-w-full flex-row items-center gap-1.5 rounded-pill bg-tint px-3 py-1">
      {colorHex !== null && <ColorDot colorHex={colorHex} />}
      <AppText variant="label" className="shrink">
        {label}
      </AppText>
    </View>
  );
}

interface YarnTagsProps {
  yarn: Yarn;
}

export function YarnTags({ yarn }: YarnTagsProps): ReactNode {
  const { t } = useTranslation();
  const { formatGrams, formatLength, formatMoney } = useLocale();

  return (
    <View className="flex-row flex-wrap gap-2">
      {renderTag(t(`common.weightClass.${yarn.weightClass}`), yarn.colorHex)}
      {renderTag(`${formatGrams(yarn.gramsPerSkein)} / ${formatLength(yarn.lengthPerSkeinM)}`)}
      {yarn.pricePerSkein !== null &&
        renderTag(t('stash.detail.priceEach', { price: formatMoney(yarn.pricePerSkein) }))}
    </View>
  );
}
