import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE, FloatingAddButton } from '@/components/common/controls/FloatingAddButton';
import { RecordList } from '@/components/common/layout/RecordList';
import { Screen } from '@/components/common/layout/Screen';
import { TabHeader } from '@/components/common/layout/TabHeader';
import { ProjectCard } from '@/components/projects/list/ProjectCard';
import { ProjectsEmptyState } from '@/components/projects/list/ProjectsEmptyState';
import { RecentCounterCard } from '@/components/projects/list/RecentCounterCard';
import { StatusControl } from '@/components/projects/status/StatusControl';
import { useProjectList } from '@/hooks/useProjectList';
import { SPACING } from '@/styles/theme';

export function ProjectsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, setStatus, projects, activeCount } = useProjectList();

  function handleAdd(): void {
    navigation.navigate('ProjectEditor', { status: status === 'planned' ? 'planned' : 'active' });
  }

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.projects')}
        subtitle={activeCount > 0 ? t('projects.activeCount', { activeCount }) : t('projects.noneActive')}
      />
      <View className="px-4 pb-3">
        <StatusControl value={status} onChange={setStatus} />
      </View>
      {projects.length === 0 ? (
        <ProjectsEmptyState status={status} onAdd={handleAdd} onShowActive={() => setStatus('active')} />
      ) : (
        <>
          <RecordList
            key={status}
            data={projects}
            keyExtractor={(project) => project.id}
            renderItem={({ item }) => <ProjectCard project={item} />}
            ListHeaderComponent={status === 'active' ? RecentCounterCard : null}
            contentContainerStyle={{
              paddingHorizontal: SPACING.screen,
              paddingBottom: FLOATING_BUTTON_CLEARANCE,
            }}
          />
          <FloatingAddButton label={t('projects.newProject')} onPress={handleAdd} />
        </>
      )}
    </Screen>
  );
}
