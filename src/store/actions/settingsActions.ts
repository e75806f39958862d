import { type Settings, settingsSchema } from '@/domain/schemas/settings';

import type { ActionContext } from '../ActionContext';

export interface SettingsActions {
  updateSettings: (changes: Partial<Omit<Settings, 'runningTimer'>>) => void;
}

export function createSettingsActions({ getDatabase, saveChanges }: ActionContext): SettingsActions {
  return {
    updateSettings(changes) {
      saveChanges({ settings: settingsSchema.parse({ ...getDatabase().settings, ...changes }) });
    },
  };
}
