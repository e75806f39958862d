import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyRow } from '@/components/common/content/EmptyRow';
import { ListRow } from '@/components/common/content/ListRow';
import { RowGroup } from '@/components/common/content/RowGroup';
import { Section } from '@/components/common/content/Section';
import { AddButton } from '@/components/common/controls/AddButton';
import { useOverlay } from '@/components/common/overlays/useOverlay';
import type { Measurement } from '@/domain/schemas/project';
import { useLocale } from '@/providers/LocaleProvider';
import { useDatabase } from '@/providers/StoreContext';
import { selectMeasurements } from '@/store/selectors/projectSelectors';

import { MeasurementSheet } from './MeasurementSheet';

interface MeasurementsSectionProps {
  projectId: string;
}

export function MeasurementsSection({ projectId }: MeasurementsSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatSize } = useLocale();
  const openOverlay = useOverlay();
  const measurements = useDatabase((database) => selectMeasurements(database, projectId));

  function openSheet(measurement?: Measurement): void {
    openOverlay((closeOverlay) => (
      <MeasurementSheet projectId={projectId} measurement={measurement} onClose={closeOverlay} />
    ));
  }

  return (
    <Section
      title={t('projects.measurements.title')}
      action={<AddButton accessibilityLabel={t('projects.measurements.add')} onPress={openSheet} />}
    >
      {measurements.length === 0 ? (
        <EmptyRow message={t('projects.measurements.empty')} onPress={openSheet} />
      ) : (
        <RowGroup>
          {measurements.map((measurement) => (
            <ListRow
              key={measurement.id}
              title={measurement.label}
              value={formatSize(measurement.valueCm)}
              onPress={() => openSheet(measurement)}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
