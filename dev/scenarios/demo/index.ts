import { createEmptyDatabase, type Database } from '@/domain/database';

import { createDemoCharts } from './charts';
import { createDemoCounters } from './counters';
import { createDemoProjects } from './projects';
import { createDemoSubstitutionNotes } from './substitutionNotes';
import { createDemoTimeEntries } from './timeEntries';
import { createDemoYarns } from './yarns';

/** Times are relative to `now`, so that the demo always has recent activity. */
export function createDemoDatabase(now: Date): Database {
  return {
    ...createEmptyDatabase(),
    ...createDemoYarns(now),
    ...createDemoProjects(now),
    ...createDemoCounters(now),
    pixelCharts: createDemoCharts(now),
    substitutionNotes: createDemoSubstitutionNotes(now),
    timeEntries: createDemoTimeEntries(now),
  };
}
