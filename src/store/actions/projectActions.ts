import { removeProject } from '@/domain/projects/removal';
import { returnYarnToStash } from '@/domain/projects/usage';
import { getRecord, upsertRecord } from '@/domain/records';
import { counterSchema } from '@/domain/schemas/counter';
import { type Project, projectSchema } from '@/domain/schemas/project';

import type { ActionContext } from '../ActionContext';
import { deleteUnreferencedPhotos } from '../photoFiles';
import { saveWithPhotos } from './saveWithPhotos';
import { selectPhotoPaths } from '../selectors/photoSelectors';

export type ProjectInput = Omit<Project, 'id' | 'createdAt' | 'updatedAt'>;

interface RelatedChanges {
  /** The grams of each usage that frogging returns to the stash. */
  returnedGramsByUsageId?: ReadonlyMap<string, number>;
  /** Replaces the project's photos. */
  photoPaths?: readonly string[];
}

export interface ProjectActions {
  /** Creates the project with one counter named `counterLabel`, and returns the project's id. */
  createProject: (input: ProjectInput, counterLabel: string, photoPaths?: readonly string[]) => string;
  updateProject: (projectId: string, changes: Partial<ProjectInput>, relatedChanges?: RelatedChanges) => void;
  deleteProject: (projectId: string) => void;
}

export function createProjectActions(context: ActionContext): ProjectActions {
  const { getDatabase, saveChanges, getTimestamp, generateId, photoStore } = context;

  return {
    createProject(input, counterLabel, photoPaths) {
      const { projects, counters } = getDatabase();
      const updatedAt = getTimestamp();
      const project = projectSchema.parse({ ...input, id: generateId(), createdAt: updatedAt, updatedAt });
      const counter = counterSchema.parse({
        id: generateId(),
        projectId: project.id,
        label: counterLabel,
        value: 0,
        step: 1,
        updatedAt,
      });

      const tables = { projects: [...projects, project], counters: [...counters, counter] };
      saveWithPhotos(context, tables, { ownerType: 'project', ownerId: project.id, photoPaths });
      return project.id;
    },

    updateProject(projectId, changes, { returnedGramsByUsageId, photoPaths } = {}) {
      const { projects, yarnUsages } = getDatabase();
      const project = projectSchema.parse({
        ...getRecord(projects, projectId),
        ...changes,
        updatedAt: getTimestamp(),
      });

      const tables = {
        projects: upsertRecord(projects, project),
        ...(returnedGramsByUsageId && { yarnUsages: returnYarnToStash(yarnUsages, returnedGramsByUsageId) }),
      };
      saveWithPhotos(context, tables, { ownerType: 'project', ownerId: projectId, photoPaths });
    },

    deleteProject(projectId) {
      const database = getDatabase();
      const photoPaths = selectPhotoPaths(database, 'project', projectId);

      saveChanges(removeProject(database, projectId));
      deleteUnreferencedPhotos(photoStore, getDatabase(), photoPaths);
    },
  };
}
