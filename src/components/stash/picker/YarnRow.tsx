import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/content/ListRow';
import type { Yarn } from '@/domain/schemas/yarn';
import { calculateYarnBalance } from '@/domain/stash/balance';
import { joinDetails } from '@/i18n/joinDetails';
import { useLocale } from '@/providers/LocaleProvider';
import { useDatabase } from '@/providers/StoreContext';
import { selectYarnUsages } from '@/store/selectors/yarnSelectors';

import { YarnCover } from '../YarnCover';

interface YarnRowProps {
  yarn: Yarn;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function YarnRow({ yarn, trailing, onPress }: YarnRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatGrams, formatLength } = useLocale();
  const { remainingGrams, remainingLengthM } = useDatabase((database) =>
    calculateYarnBalance(yarn, selectYarnUsages(database, yarn.id)),
  );

  function formatBalance(): string {
    const grams = formatGrams(remainingGrams);
    if (remainingGrams < 0) return t('usage.overUsed', { grams });
    if (remainingGrams === 0) return t('usage.usedUp');
    return t('usage.remaining', { grams, length: formatLength(remainingLengthM) });
  }

  return (
    <ListRow
      leading={<YarnCover yarn={yarn} />}
      title={joinDetails(yarn.name, yarn.colorway)}
      subtitle={formatBalance()}
      subtitleTone={remainingGrams < 0 ? 'danger' : 'muted'}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
