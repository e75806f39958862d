import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/common/overlays/useConfirmation';
import { useOverlay } from '@/components/common/overlays/useOverlay';
import { useTimerControls } from '@/components/time/useTimerControls';
import { isClosedStatus, type StatusFields } from '@/domain/projects/status';
import type { Project } from '@/domain/schemas/project';
import { useSaving } from '@/hooks/useSaving';
import { useActions, useAppStore } from '@/providers/StoreContext';
import type { ProjectInput } from '@/store/actions/projectActions';
import { selectProjectTimer, selectReturnableUsages } from '@/store/selectors/projectSelectors';

import { FrogSheet } from './FrogSheet';

interface ProjectUpdate {
  project: Project;
  changes: StatusFields & Partial<ProjectInput>;
  /** Replaces the project's photos in the same save. */
  photoPaths?: readonly string[];
  onSaved?: () => void;
}

/** Saves changes to a project, after the questions that finishing or frogging raises about its timer and yarn. */
export function useProjectUpdate(): (update: ProjectUpdate) => void {
  const { t } = useTranslation();
  const store = useAppStore();
  const { updateProject } = useActions();
  const { trySave } = useSaving();
  const { requestStop } = useTimerControls();
  const openOverlay = useOverlay();
  const requestConfirmation = useConfirmation();

  return ({ project, changes, photoPaths, onSaved }) => {
    const isClosing = changes.status !== project.status && isClosedStatus(changes.status);

    function saveUpdate(returnedGramsByUsageId?: ReadonlyMap<string, number>): boolean {
      const isSaved = trySave(() =>
        updateProject(project.id, changes, { returnedGramsByUsageId, photoPaths }),
      );
      if (isSaved) onSaved?.();
      return isSaved;
    }

    function resolveYarnAndSave(): void {
      const usages = selectReturnableUsages(store.getState(), project.id);
      if (isClosing && changes.status === 'frogged' && usages.length > 0) {
        openOverlay((closeOverlay) => (
          <FrogSheet usages={usages} onSave={saveUpdate} onClose={closeOverlay} />
        ));
      } else {
        saveUpdate();
      }
    }

    if (!isClosing || !selectProjectTimer(store.getState(), project.id)) {
      resolveYarnAndSave();
      return;
    }
    requestConfirmation({
      title: t('time.stillRunning.title'),
      message: t('time.stillRunning.message', { name: project.name }),
      confirmLabel: t('time.stopAndSave'),
      cancelLabel: t('time.keepRunning'),
      isDestructive: false,
      onConfirm: () => requestStop(resolveYarnAndSave),
      onCancel: resolveYarnAndSave,
    });
  };
}
