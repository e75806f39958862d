import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/content/Card';
import { Metric } from '@/components/common/content/Metric';
import { Section } from '@/components/common/content/Section';
import { TextButton } from '@/components/common/controls/TextButton';
import { sumMinutes } from '@/domain/projects/timeLog';
import { useLocale } from '@/providers/LocaleProvider';
import { useDatabase } from '@/providers/StoreContext';
import { selectTimeEntries } from '@/store/selectors/projectSelectors';

import { TimerPill } from './TimerPill';

interface TimeSectionProps {
  projectId: string;
}

export function TimeSection({ projectId }: TimeSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useLocale();
  const navigation = useNavigation();
  const entries = useDatabase((database) => selectTimeEntries(database, projectId));

  return (
    <Section
      title={t('time.title')}
      action={
        <TextButton
          label={t('time.log')}
          accessibilityLabel={t('time.timeLog')}
          trailingIcon={ChevronRight}
          onPress={() => navigation.navigate('TimeLog', { projectId })}
        />
      }
    >
      <Card className="flex-row flex-wrap items-center justify-between gap-3 p-4">
        <Metric
          value={formatDuration(sumMinutes(entries))}
          caption={t('time.entryCount', { count: entries.length })}
        />
        <TimerPill projectId={projectId} variant="primary" startLabel={t('time.start')} />
      </Card>
    </Section>
  );
}
