import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/content/ListRow';
import { YarnCover } from '@/components/stash/YarnCover';
import type { YarnUsage } from '@/domain/schemas/project';
import { useLocale } from '@/providers/LocaleProvider';
import { useDatabase } from '@/providers/StoreContext';
import { selectYarn, selectYarnBalance } from '@/store/selectors/yarnSelectors';

import { formatUsageName } from './usageName';

interface UsageRowProps {
  usage: YarnUsage;
  onPress: () => void;
}

export function UsageRow({ usage, onPress }: UsageRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatGrams, formatLength } = useLocale();
  const yarn = useDatabase((database) => selectYarn(database, usage.yarnId));
  const remainingGrams = useDatabase(
    (database) => selectYarnBalance(database, usage.yarnId)?.remainingGrams ?? 0,
  );
  const isOverUsed = remainingGrams < 0;
  const balanceText = t(isOverUsed ? 'usage.overUsed' : 'usage.leftInStash', {
    grams: formatGrams(remainingGrams),
  });

  return (
    <ListRow
      leading={<YarnCover yarn={yarn} />}
      title={formatUsageName(usage, yarn)}
      subtitle={yarn ? balanceText : t('usage.deletedYarn')}
      subtitleTone={isOverUsed ? 'danger' : 'muted'}
      value={formatGrams(usage.gramsUsed)}
      valueCaption={formatLength(usage.lengthUsedM)}
      onPress={onPress}
    />
  );
}
