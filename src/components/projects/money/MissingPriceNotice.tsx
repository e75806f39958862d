import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/common/content/Notice';
import { TextButton } from '@/components/common/controls/TextButton';
import { useOverlay } from '@/components/common/overlays/useOverlay';
import type { YarnUsage } from '@/domain/schemas/project';
import { useLocale } from '@/providers/LocaleProvider';
import { useActions, useDatabase } from '@/providers/StoreContext';
import { selectYarn } from '@/store/selectors/yarnSelectors';

import { AmountSheet } from './AmountSheet';

interface MissingPriceNoticeProps {
  usage: YarnUsage;
}

export function MissingPriceNotice({ usage }: MissingPriceNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatGrams } = useLocale();
  const { updateYarn, updateYarnUsage } = useActions();
  const openOverlay = useOverlay();
  const yarn = useDatabase((database) => selectYarn(database, usage.yarnId));
  const name = yarn?.name ?? usage.yarnNameSnapshot;

  // A deleted yarn has no skein size, so its amount is the cost of the whole usage.
  function handleSave(amount: number | null): void {
    if (amount === null) return;
    if (yarn) updateYarn(yarn.id, { pricePerSkein: amount });
    else updateYarnUsage(usage.id, { pricePerGramSnapshot: amount / usage.gramsUsed });
  }

  function openPriceSheet(): void {
    const label = yarn
      ? t('money.pricePerSkein')
      : t('money.usageCost', { grams: formatGrams(usage.gramsUsed) });
    openOverlay((closeOverlay) => (
      <AmountSheet title={name} label={label} amount={null} onSave={handleSave} onClose={closeOverlay} />
    ));
  }

  return (
    <View className="mb-2">
      <Notice
        variant="warning"
        message={t('money.missingPrice', { name })}
        action={
          <TextButton
            label={t('money.addPrice')}
            tone="warning"

            onPress={openPriceSheet}
          />
        }
      />
    </View>
  );
}
