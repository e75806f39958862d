import { useEffect, useState } from 'react';

import type { Project, ProjectStatus } from '@/domain/schemas/project';
import { useAppStore, useDatabase } from '@/providers/StoreContext';
import { selectProject, selectProjectsByStatus } from '@/store/selectors/projectSelectors';

interface ProjectList {
  status: ProjectStatus;
  setStatus: (status: ProjectStatus) => void;
  projects: Project[];
  activeCount: number;
}

export function useProjectList(): ProjectList {
  const store = useAppStore();
  const [status, setStatus] = useState<ProjectStatus>('active');
  const projects = useDatabase((database) => selectProjectsByStatus(database, status));
  const activeCount = useDatabase(
    (database) => database.projects.filter((project) => project.status === 'active').length,
  );

  // The segment follows a project that is created or changes status, so that the list shows the change.
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.projects === previousState.projects) return;
        const movedProject = state.projects.find(
          (project) => project.status !== selectProject(previousState, project.id)?.status,
        );
        if (movedProject) setStatus(movedProject.status);
      }),
    [store],
  );

  return { status, setStatus, projects, activeCount };
}
