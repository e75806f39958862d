import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/domain/database';
import type { Services } from '@/services/Services';

import type { ActionContext } from './ActionContext';
import { createChartActions, type ChartActions } from './actions/chartActions';
import { type CounterStoreActions, createCounterActions } from './actions/counterActions';
import { createProjectActions, type ProjectActions } from './actions/projectActions';
import { createProjectRecordActions, type ProjectRecordActions } from './actions/projectRecordActions';
import { createReminderActions, type ReminderActions } from './actions/reminderActions';
import { createSettingsActions, type SettingsActions } from './actions/settingsActions';
import {
  createSubstitutionNoteActions,
  type SubstitutionNoteActions,
} from './actions/substitutionNoteActions';
import { createTimerActions, type TimerActions } from './actions/timerActions';
import { createUsageActions, type UsageActions } from './actions/usageActions';
import { createYarnActions, type YarnActions } from './actions/yarnActions';

export interface AppActions
  extends
    CounterStoreActions,
    ProjectActions,
    ProjectRecordActions,
    ReminderActions,
    SettingsActions,
    ChartActions,
    SubstitutionNoteActions,
    TimerActions,
    UsageActions,
    YarnActions {
  /** Replaces every table in one save. Photo files are the caller's responsibility. */
  replaceDatabase: (database: Database) => void;
}

export type AppStore = StoreApi<Database & AppActions>;

type StoreServices = Pick<Services, 'repository' | 'photoStore' | 'clock' | 'generateId'>;

/** Loads the database into a store whose actions write through. Propagates DatabaseLoadError. */
export function createAppStore({ repository, photoStore, clock, generateId }: StoreServices): AppStore {
  return createStore<Database & AppActions>((setState, getState) => {
    const context: ActionContext = {
      getDatabase: getState,
      saveChanges(changes) {
        repository.saveChanges(changes);
        setState(changes);
      },
      getTimestamp: () => clock.getCurrentTime().toISOString(),
      generateId,
      photoStore,
    };

    return {
      ...repository.loadDatabase(),
      ...createCounterActions(context),
      ...createProjectActions(context),
      ...createProjectRecordActions(context),
      ...createReminderActions(context),
      ...createSettingsActions(context),
      ...createChartActions(context),
      ...createSubstitutionNoteActions(context),
      ...createTimerActions(context),
      ...createUsageActions(context),
      ...createYarnActions(context),
      replaceDatabase(database) {
        repository.replaceDatabase(database);
        setState(database);
      },
    };
  });
}
