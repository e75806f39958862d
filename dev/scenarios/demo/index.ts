import { createEmptyDatabase, type Database } from '@/domain/database';

import { createDemoCounters } from './counters';
import { createDemoProjects } from './projects';
import { createDemoTimeEntries } from './timeEntries';
import { createDemoYarns } from './yarns';

/** Times are relative to `now`, so that the demo always has recent activity. */
export function createDemoDatabase(now: Date): Database {
  return {
    ...createEmptyDatabase(),
    ...createDemoYarns(now),
    ...createDemoProjects(now),
    ...createDemoCounters(now),
    timeEntries: createDemoTimeEntries(now),
  };
}
