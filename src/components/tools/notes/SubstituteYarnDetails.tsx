import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ValueRow } from '@/components/common/content/ValueRow';
import type { Yarn } from '@/domain/schemas/yarn';
import { useLocale } from '@/providers/LocaleProvider';
import { useDatabase } from '@/providers/StoreContext';
import { selectFiberParts } from '@/store/selectors/yarnSelectors';

import { LengthPer100GramsRow } from '../yarn/LengthPer100GramsRow';

interface SubstituteYarnDetailsProps {
  yarn: Yarn;
}

export function SubstituteYarnDetails({ yarn }: SubstituteYarnDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const fiberParts = useDatabase((database) => selectFiberParts(database, yarn.id));
  const composition = fiberParts
    .map(({ fiber, percent }) => t('tools.yarn.fiberPart', { percent: formatNumber(percent, 2), fiber }))
    .join(t('common.listSeparator'));

  return (
    <>
      <ValueRow label={t('tools.yarn.weightClass')} value={t(`common.weightClass.${yarn.weightClass}`)} />
      <LengthPer100GramsRow yarn={yarn} />
      <ValueRow label={t('tools.yarn.fiber')} value={composition || t('common.notSet')} />
    </>
  );
}
