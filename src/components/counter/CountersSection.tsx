import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyRow } from '@/components/common/content/EmptyRow';
import { Section } from '@/components/common/content/Section';
import { AddButton } from '@/components/common/controls/AddButton';
import { useOverlay } from '@/components/common/overlays/useOverlay';
import type { Counter } from '@/domain/schemas/counter';
import { useDatabase } from '@/providers/StoreContext';
import { selectProjectCounters } from '@/store/selectors/counterSelectors';

import { CounterCard } from './CounterCard';
import { CounterSheet } from './CounterSheet';

interface CountersSectionProps {
  projectId: string;
}

export function CountersSection({ projectId }: CountersSectionProps): ReactNode {
  const { t } = useTranslation();
  const openOverlay = useOverlay();
  const counters = useDatabase((database) => selectProjectCounters(database, projectId));

  function openSheet(counter?: Counter): void {
    openOverlay((closeOverlay) => (
      <CounterSheet projectId={projectId} counter={counter} onClose={closeOverlay} />
    ));
  }

  return (
    <Section
      title={t('counter.sectionTitle')}
      action={<AddButton accessibilityLabel={t('counter.add')} onPress={openSheet} />}
    >
      {counters.length === 0 && <EmptyRow message={t('counter.empty')} onPress={openSheet} />}
      {counters.map((counter) => (
        <CounterCard key={counter.id} counter={counter} onEdit={openSheet} />
      ))}
    </Section>
  );
}
