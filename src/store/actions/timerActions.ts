import { getRecord } from '@/domain/records';
import { timeEntrySchema } from '@/domain/schemas/project';

import type { ActionContext } from '../ActionContext';

export interface TimerActions {
  /** Throws if a timer is running, so that its time cannot be lost. */
  startTimer: (projectId: string) => void;
  /** Clears the running timer and logs `minutes` in one save. Logs no entry when `minutes` is 0. */
  stopTimer: (minutes: number) => void;
}

export function createTimerActions({
  getDatabase,
  saveChanges,
  getTimestamp,
  generateId,
}: ActionContext): TimerActions {
  return {
    startTimer(projectId) {
      const { settings, projects } = getDatabase();
      if (settings.runningTimer)
        throw new Error(`a timer is already running for projectId=${settings.runningTimer.projectId}`);

      const project = getRecord(projects, projectId);
      saveChanges({
        settings: { ...settings, runningTimer: { projectId: project.id, startedAt: getTimestamp() } },
      });
    },

    stopTimer(minutes) {
      const { settings, timeEntries } = getDatabase();
      if (!settings.runningTimer) return;

      const stoppedSettings = { ...settings, runningTimer: null };
      if (minutes === 0) {
        saveChanges({ settings: stoppedSettings });
        return;
      }
      const entry = timeEntrySchema.parse({ ...settings.runningTimer, id: generateId(), minutes });
      saveChanges({ settings: stoppedSettings, timeEntries: [...timeEntries, entry] });
    },
  };
}
