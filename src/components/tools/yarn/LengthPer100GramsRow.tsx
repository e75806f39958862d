import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ValueRow } from '@/components/common/content/ValueRow';
import type { Yarn } from '@/domain/schemas/yarn';
import { calculateMetersPer100Grams } from '@/domain/tools/yarnWeight';
import { useLocale } from '@/providers/LocaleProvider';

interface LengthPer100GramsRowProps {
  yarn: Yarn;
}

export function LengthPer100GramsRow({ yarn }: LengthPer100GramsRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLocale();

  return (
    <ValueRow
      label={t('tools.yarn.lengthPer100Grams')}
      value={formatLength(calculateMetersPer100Grams(yarn))}
    />
  );
}
