import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/content/Card';
import { ListRow } from '@/components/common/content/ListRow';
import { useOverlay } from '@/components/common/overlays/useOverlay';
import { useLocale } from '@/providers/LocaleProvider';

import { CurrencySheet } from './CurrencySheet';

export function CurrencyRow(): ReactNode {
  const { t } = useTranslation();
  const { currencySymbol } = useLocale();
  const openOverlay = useOverlay();

  return (
    <Card>
      <ListRow
        title={t('settings.currencySymbol')}
        value={currencySymbol}
        hasChevron
        onPress={() => openOverlay((closeOverlay) => <CurrencySheet onClose={closeOverlay} />)}
      />
    </Card>
  );
}
