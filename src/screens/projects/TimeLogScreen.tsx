import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyRow } from '@/components/common/content/EmptyRow';
import { GroupedListItem } from '@/components/common/content/GroupedListItem';
import { ListRow } from '@/components/common/content/ListRow';
import { Section } from '@/components/common/content/Section';
import { AddButton } from '@/components/common/controls/AddButton';
import { MissingRecordScreen } from '@/components/common/layout/MissingRecordScreen';
import { RecordList } from '@/components/common/layout/RecordList';
import { Screen, useContentPadding } from '@/components/common/layout/Screen';
import { ScreenHeader } from '@/components/common/layout/ScreenHeader';
import { useOverlay } from '@/components/common/overlays/useOverlay';
import { TimeEntrySheet } from '@/components/time/TimeEntrySheet';
import { TimerCard } from '@/components/time/TimerCard';
import { WeekChartCard } from '@/components/time/WeekChartCard';
import { getLocalDate } from '@/domain/dates';
import type { TimeEntry } from '@/domain/schemas/project';
import { sortNewestFirst } from '@/domain/sorting';
import { useToday } from '@/hooks/useCurrentTime';
import type { RouteProps } from '@/navigation/routes';
import { useLocale } from '@/providers/LocaleProvider';
import { useDatabase } from '@/providers/StoreContext';
import { selectProject, selectTimeEntries } from '@/store/selectors/projectSelectors';

export function TimeLogScreen({ route }: RouteProps<'TimeLog'>): ReactNode {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const { formatDay, formatDuration } = useLocale();
  const today = useToday();
  const contentPadding = useContentPadding();
  const openOverlay = useOverlay();
  const project = useDatabase((database) => selectProject(database, projectId));
  const entries = useDatabase((database) =>
    sortNewestFirst(selectTimeEntries(database, projectId), (entry) => entry.startedAt),
  );
  if (!project) return <MissingRecordScreen />;

  function openEntrySheet(entry?: TimeEntry): void {
    openOverlay((closeOverlay) => (
      <TimeEntrySheet projectId={projectId} entry={entry} onClose={closeOverlay} />
    ));
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('time.timeLog')}
        subtitle={project.name}
        action={<AddButton accessibilityLabel={t('time.addEntry')} onPress={openEntrySheet} />}
      />
      <RecordList
        data={entries}
        keyExtractor={(entry) => entry.id}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={
          <View className="gap-3">
            <TimerCard projectId={projectId} />
            <WeekChartCard entries={entries} today={today} />
            <Section title={t('time.entries')} />
          </View>
        }
        ListEmptyComponent={<EmptyRow message={t('time.empty')} onPress={openEntrySheet} />}
        renderItem={({ item: entry, index }) => (
          <GroupedListItem index={index} itemCount={entries.length}>
            <ListRow
              title={entry.startedAt ? formatDay(getLocalDate(entry.startedAt), today) : t('time.noDate')}
              value={formatDuration(entry.minutes)}
              onPress={() => openEntrySheet(entry)}
            />
          </GroupedListItem>
        )}
      />
    </Screen>
  );
}
