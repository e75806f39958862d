import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/content/Notice';
import { useLocale } from '@/providers/LocaleProvider';

interface FiberTotalProps {
  totalPercent: number;
  /** A total under 100 is normal while typing, and an error only after Save is pressed. */
  isSubmitted: boolean;
}

export function FiberTotal({ totalPercent, isSubmitted }: FiberTotalProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  if (totalPercent === 100) return <Notice variant="success" message={t('stash.fiber.totalComplete')} />;

  const isOver = totalPercent > 100;
  const message = t(isOver ? 'stash.fiber.totalOver' : 'stash.fiber.totalUnder', {
    total: formatNumber(totalPercent, 2),
    difference: formatNumber(Math.abs(100 - totalPercent), 2),
  });
  return <Notice variant={isOver || isSubmitted ? 'danger' : 'info'} message={message} />;
}
