import type { InitialState } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { type Draft, isDraftRestorable } from '@/domain/draft';
import { useServices } from '@/providers/ServicesContext';
import { useAppStore } from '@/providers/StoreContext';
import { deleteOrphanedPhotos } from '@/store/photoFiles';

import type { StackRoutes } from './routes';

type StackEntry = {
  [Name in keyof StackRoutes]: { name: Name; params: StackRoutes[Name] };
}[keyof StackRoutes];

/** Returns the draft's screen on top of the screens that it is opened from. */
function createDraftStack(draft: Draft): StackEntry[] {
  if (draft.kind === 'yarn') {
    const { yarnId, sourceYarnId } = draft;
    const stack: StackEntry[] = [{ name: 'Tabs', params: { screen: 'Stash' } }];
    if (yarnId) stack.push({ name: 'Yarn', params: { yarnId } });
    return [...stack, { name: 'YarnEditor', params: { yarnId, sourceYarnId, draft } }];
  }

  const stack: StackEntry[] = [{ name: 'Tabs', params: { screen: 'Projects' } }];
  if (draft.projectId) stack.push({ name: 'Project', params: { projectId: draft.projectId } });
  return draft.kind === 'project'
    ? [...stack, { name: 'ProjectEditor', params: { projectId: draft.projectId, draft } }]
    : [...stack, { name: 'FinishSummary', params: { projectId: draft.projectId, isRestored: true } }];
}

/** Returns the navigation state that reopens a saved draft, and deletes orphaned photo files once. */
export function useLaunchState(): InitialState | undefined {
  const { draftStore, photoStore } = useServices();
  const store = useAppStore();
  const [draft] = useState(() => {
    const storedDraft = draftStore.loadDraft();
    return storedDraft && isDraftRestorable(storedDraft, store.getState()) ? storedDraft : null;
  });

  useEffect(() => {
    if (!draft) draftStore.clearDraft();
    deleteOrphanedPhotos(photoStore, store.getState(), draft);
  }, [draft, draftStore, photoStore, store]);

  return draft ? { routes: createDraftStack(draft) } : undefined;
}
