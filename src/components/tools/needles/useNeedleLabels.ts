import { useTranslation } from 'react-i18next';

import type { NeedleSize } from '@/domain/needles';
import type { UnitSystem } from '@/domain/units';
import { useLocale } from '@/providers/LocaleProvider';

/** Returns a function that formats a needle size in both systems. */
export function useNeedleLabels(): (size: NeedleSize) => Record<UnitSystem, string> {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();

  return ({ millimeters, usSize }) => ({
    metric: `${formatNumber(millimeters, 2)}\u00A0mm`,
    us: usSize === null ? t('tools.needles.noUsSize') : t('common.usNeedleSize', { usSize }),
  });
}
