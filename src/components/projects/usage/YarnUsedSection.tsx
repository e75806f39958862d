import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyRow } from '@/components/common/content/EmptyRow';
import { RowGroup } from '@/components/common/content/RowGroup';
import { Section } from '@/components/common/content/Section';
import { AddButton } from '@/components/common/controls/AddButton';
import { useDatabase } from '@/providers/StoreContext';
import { selectProjectUsages } from '@/store/selectors/projectSelectors';

import { UsageRow } from './UsageRow';
import { useUsageSheets } from './useUsageSheets';

interface YarnUsedSectionProps {
  projectId: string;
}

export function YarnUsedSection({ projectId }: YarnUsedSectionProps): ReactNode {
  const { t } = useTranslation();
  const { openNewUsage, openUsage } = useUsageSheets(projectId, 'grams');
  const usages = useDatabase((database) => selectProjectUsages(database, projectId));

  return (
    <Section
      title={t('usage.title')}
      action={<AddButton accessibilityLabel={t('usage.add')} onPress={openNewUsage} />}
    >
      {usages.length === 0 ? (
        <EmptyRow message={t('usage.empty')} onPress={openNewUsage} />
      ) : (
        <RowGroup>
          {usages.map((usage) => (
            <UsageRow key={usage.id} usage={usage} onPress={() => openUsage(usage)} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
