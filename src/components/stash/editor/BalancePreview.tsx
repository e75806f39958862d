import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/content/Notice';
import { calculateYarnBalance } from '@/domain/stash/balance';
import type { YarnFormRules } from '@/domain/stash/yarnForm';
import type { YarnForm } from '@/hooks/useYarnForm';
import { useLocale } from '@/providers/LocaleProvider';
import { useDatabase } from '@/providers/StoreContext';
import { selectYarnUsages } from '@/store/selectors/yarnSelectors';

interface BalancePreviewProps {
  form: YarnForm;
  rules: YarnFormRules;
  yarnId: string;
}

/** The balance that the typed amounts would leave after the yarn's usages. */
export function BalancePreview({ form, rules, yarnId }: BalancePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatGrams, formatLength } = useLocale();
  const usages = useDatabase((database) => selectYarnUsages(database, yarnId));
  const [gramsPerSkein, amount, unit, skeinCount] = useWatch({
    control: form.control,
    name: ['gramsPerSkein', 'skeinLength.amount', 'skeinLength.unit', 'skeinCount'],
  });
  const amounts = rules.parseAmounts({ gramsPerSkein, skeinLength: { amount, unit }, skeinCount });
  if (usages.length === 0 || !amounts) return null;

  const { totalGrams, remainingGrams, remainingLengthM } = calculateYarnBalance(amounts, usages);
  const isOverUsed = remainingGrams < 0;
  const message = t(isOverUsed ? 'stash.editor.overUsePreview' : 'stash.editor.balancePreview', {
    usedGrams: formatGrams(totalGrams - remainingGrams),
    grams: formatGrams(Math.abs(remainingGrams)),
    length: formatLength(remainingLengthM),
  });
  return <Notice variant={isOverUsed ? 'warning' : 'info'} message={message} />;
}
