import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { RowGroup } from '@/components/common/content/RowGroup';
import { Section } from '@/components/common/content/Section';
import { groupRecords } from '@/domain/records';
import { useDatabase } from '@/providers/StoreContext';
import { selectYarnUsages } from '@/store/selectors/yarnSelectors';

import { UsedInRow } from './UsedInRow';

interface UsedInSectionProps {
  yarnId: string;
}

export function UsedInSection({ yarnId }: UsedInSectionProps): ReactNode {
  const { t } = useTranslation();
  const usages = useDatabase((database) => selectYarnUsages(database, yarnId));
  const usagesByProject = groupRecords(usages, (usage) => usage.projectId);

  return (
    <Section title={t('stash.detail.usedIn')}>
      {usages.length === 0 ? (
        <AppText variant="note" tone="muted">
          {t('stash.detail.unused')}
        </AppText>
      ) : (
        <RowGroup>
          {[...usagesByProject].map(([projectId, projectUsages]) => (
            <UsedInRow key={projectId} projectId={projectId} usages={projectUsages} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
