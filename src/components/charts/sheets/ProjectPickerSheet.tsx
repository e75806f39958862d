import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Divider } from '@/components/common/content/Divider';
import { ListRow } from '@/components/common/content/ListRow';
import { RecordList } from '@/components/common/layout/RecordList';
import { Sheet } from '@/components/common/overlays/Sheet';
import { ProjectCover } from '@/components/projects/ProjectCover';
import { PROJECT_STATUSES } from '@/domain/schemas/project';
import { useDatabase } from '@/providers/StoreContext';
import { selectProjectsByStatus } from '@/store/selectors/projectSelectors';

interface ProjectPickerSheetProps {
  onPick: (projectId: string) => void;
  onClose: () => void;
}

export function ProjectPickerSheet({ onPick, onClose }: ProjectPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const projects = useDatabase((database) =>
    PROJECT_STATUSES.flatMap((status) => selectProjectsByStatus(database, status)),
  );
  const hasProjects = projects.length > 0;

  function pickProject(projectId: string): void {
    onClose();
    onPick(projectId);
  }

  return (
    <Sheet title={t('charts.project.choose')} hasList={hasProjects} onClose={onClose}>
      {hasProjects ? (
        <RecordList
          data={projects}
          keyExtractor={(project) => project.id}
          renderItem={({ item: project }) => (
            <ListRow
              leading={<ProjectCover projectId={project.id} className="h-12 w-12 rounded-field" />}
              title={project.name}
              subtitle={t(`projects.status.${project.status}`)}
              onPress={() => pickProject(project.id)}
            />
          )}
          ItemSeparatorComponent={Divider}
        />
      ) : (
        <AppText tone="muted">{t('charts.project.empty')}</AppText>
      )}
    </Sheet>
  );
}
