import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/content/Card';
import { Section } from '@/components/common/content/Section';
import { ValueRow } from '@/components/common/content/ValueRow';
import { getLocalDate } from '@/domain/dates';
import type { Yarn } from '@/domain/schemas/yarn';
import { useLocale } from '@/providers/LocaleProvider';

interface DetailsSectionProps {
  yarn: Yarn;
}

export function DetailsSection({ yarn }: DetailsSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatFullDate } = useLocale();
  const { storageLocation, colorHex, pricePerSkein, skeinCount, createdAt } = yarn;

  return (
    <Section title={t('stash.detail.details')}>
      <Card className="gap-2.5 p-4">
        {storageLocation !== null && (
          <ValueRow label={t('stash.fields.storageLocation')} value={storageLocation} />
        )}
        {colorHex !== null && <ValueRow label={t('stash.fields.color')} value={colorHex} />}
        {pricePerSkein !== null && (
          <ValueRow label={t('stash.detail.totalPrice')} value={formatMoney(pricePerSkein * skeinCount)} />
        )}
        <ValueRow label={t('stash.detail.dateAdded')} value={formatFullDate(getLocalDate(createdAt))} />
      </Card>
    </Section>
  );
}
