import { removeCounters } from '../counter/counting';
import type { Database } from '../database';
import { removeRecord } from '../records';

/** Returns the tables without the project and its children. Its charts are kept and unlinked. */
export function removeProject(database: Database, projectId: string): Partial<Database> {
  const { settings } = database;
  const isUnrelated = (record: { projectId: string | null }): boolean => record.projectId !== projectId;
  const projectCounters = database.counters.filter((counter) => counter.projectId === projectId);

  return {
    ...removeCounters(database, new Set(projectCounters.map((counter) => counter.id))),
    projects: removeRecord(database.projects, projectId),
    yarnUsages: database.yarnUsages.filter(isUnrelated),
    measurements: database.measurements.filter(isUnrelated),
    timeEntries: database.timeEntries.filter(isUnrelated),
    costLines: database.costLines.filter(isUnrelated),
    photos: database.photos.filter((photo) => photo.ownerType !== 'project' || photo.ownerId !== projectId),
    pixelCharts: database.pixelCharts.map((chart) =>
      isUnrelated(chart) ? chart : { ...chart, projectId: null },
    ),
    settings: settings.runningTimer?.projectId === projectId ? { ...settings, runningTimer: null } : settings,
  };
}
