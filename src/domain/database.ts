import type { Counter, CounterEvent, RowReminder } from './schemas/counter';
import type { Photo } from './schemas/photo';
import type { PixelChart } from './schemas/pixelChart';
import type { CostLine, Measurement, Project, TimeEntry, YarnUsage } from './schemas/project';
import type { Settings } from './schemas/settings';
import type { SubstitutionNote } from './schemas/substitutionNote';
import type { FiberPart, Yarn } from './schemas/yarn';

/** Tables and records are immutable: a change produces a new array and a new record. */
export interface Database {
  yarns: Yarn[];
  fiberParts: FiberPart[];
  photos: Photo[];
  projects: Project[];
  yarnUsages: YarnUsage[];
  counters: Counter[];
  /** Ordered from oldest to newest. */
  counterEvents: CounterEvent[];
  rowReminders: RowReminder[];
  measurements: Measurement[];
  timeEntries: TimeEntry[];
  costLines: CostLine[];
  substitutionNotes: SubstitutionNote[];
  pixelCharts: PixelChart[];
  settings: Settings;
}

export function createEmptyDatabase(currencySymbol = '$'): Database {
  return {
    yarns: [],
    fiberParts: [],
    photos: [],
    projects: [],
    yarnUsages: [],
    counters: [],
    counterEvents: [],
    rowReminders: [],
    measurements: [],
    timeEntries: [],
    costLines: [],
    substitutionNotes: [],
    pixelCharts: [],
    settings: {
      unitSystem: 'auto',
      language: 'auto',
      theme: 'auto',
      currencySymbol,
      stashOrder: 'newest',
      runningTimer: null,
    },
  };
}

export const TABLE_NAMES = Object.keys(createEmptyDatabase()) as (keyof Database)[];
