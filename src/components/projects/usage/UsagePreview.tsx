import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/common/content/Notice';
import { ValueRow } from '@/components/common/content/ValueRow';
import { calculateUsageCost } from '@/domain/projects/cost';
import type { UsageEntryMode } from '@/domain/projects/usageForm';
import type { YarnUsage } from '@/domain/schemas/project';
import type { Yarn } from '@/domain/schemas/yarn';
import { roundGrams } from '@/domain/stash/balance';
import { useLocale } from '@/providers/LocaleProvider';

interface UsagePreviewProps {
  yarn: Yarn | undefined;
  storedUsage: YarnUsage | undefined;
  isEditing: boolean;
  mode: UsageEntryMode;
  availableGrams: number;
  /** The project's total after saving, or undefined while the fields are incomplete. */
  enteredTotalGrams: number | undefined;
}

export function UsagePreview({
  yarn,
  storedUsage,
  isEditing,
  mode,
  availableGrams,
  enteredTotalGrams,
}: UsagePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatGrams, formatMoney } = useLocale();

  const gramsUsed = enteredTotalGrams ?? storedUsage?.gramsUsed ?? 0;
  const remainingGrams = roundGrams(availableGrams - gramsUsed);
  const isAddition = storedUsage !== undefined && !isEditing;
  const isOverUsed = yarn !== undefined && remainingGrams < 0;
  const cost = calculateUsageCost(
    { gramsUsed, pricePerGramSnapshot: storedUsage?.pricePerGramSnapshot ?? null },
    yarn,
  );

  return (
    <>
      {isOverUsed && enteredTotalGrams !== undefined && (
        <Notice
          variant="warning"
          message={t('usage.exceedsStash', { grams: formatGrams(-remainingGrams) })}
        />
      )}
      <View className="gap-2 pt-1">
        {isAddition && (
          <ValueRow label={t('usage.alreadyLogged')} value={formatGrams(storedUsage.gramsUsed)} />
        )}
        {(isAddition || mode !== 'grams') && (
          <ValueRow label={t('usage.projectTotal')} value={formatGrams(gramsUsed)} />
        )}
        {yarn && (
          <ValueRow
            label={t('usage.leftAfter')}
            value={formatGrams(remainingGrams)}
            valueTone={isOverUsed ? 'danger' : 'foreground'}
          />
        )}
        <ValueRow
          label={t('usage.yarnCost')}
          value={cost === null ? t('usage.noPrice') : formatMoney(cost)}
        />
      </View>
    </>
  );
}
