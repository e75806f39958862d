import { calculateProjectPercent, countProjectRows } from '@/domain/counter/progress';
import type { Database } from '@/domain/database';
import { calculateProjectCost, calculateUsageCost, type ProjectCost } from '@/domain/projects/cost';
import { sumMinutes } from '@/domain/projects/timeLog';
import type {
  CostLine,
  Measurement,
  Project,
  ProjectStatus,
  TimeEntry,
  YarnUsage,
} from '@/domain/schemas/project';
import type { RunningTimer } from '@/domain/schemas/settings';
import { findNewest, sortNewestFirst } from '@/domain/sorting';

import { selectProjectCounters } from './counterSelectors';
import { createChildLookup, findRecordById } from './tableIndexes';
import { selectYarn } from './yarnSelectors';

interface ProjectProgress {
  rowCount: number;
  percent: number | null;
  loggedMinutes: number;
}

const findUsagesByProject = createChildLookup<YarnUsage>((usage) => usage.projectId);
const findMeasurementsByProject = createChildLookup<Measurement>((measurement) => measurement.projectId);
const findTimeEntriesByProject = createChildLookup<TimeEntry>((entry) => entry.projectId);
const findCostLinesByProject = createChildLookup<CostLine>((line) => line.projectId);

export function selectProject(database: Database, projectId: string | null | undefined): Project | undefined {
  return findRecordById(database.projects, projectId);
}

/** Finished projects are ordered by finish date, and the others by their latest edit or count. */
export function selectProjectsByStatus(database: Database, status: ProjectStatus): Project[] {
  const projects = database.projects.filter((project) => project.status === status);
  if (status === 'finished') return sortNewestFirst(projects, (project) => project.finishDate);

  return sortNewestFirst(projects, (project) => {
    const records = [project, ...selectProjectCounters(database, project.id)];
    return findNewest(records, (record) => record.updatedAt)?.updatedAt ?? null;
  });
}

export function selectProjectUsages(database: Database, projectId: string): readonly YarnUsage[] {
  return findUsagesByProject(database.yarnUsages, projectId);
}

/** Returns the usages whose yarn is still in the stash. */
export function selectReturnableUsages(database: Database, projectId: string): YarnUsage[] {
  return selectProjectUsages(database, projectId).filter((usage) => usage.yarnId !== null);
}

export function selectMeasurements(database: Database, projectId: string): readonly Measurement[] {
  return findMeasurementsByProject(database.measurements, projectId);
}

export function selectTimeEntries(database: Database, projectId: string): readonly TimeEntry[] {
  return findTimeEntriesByProject(database.timeEntries, projectId);
}

export function selectCostLines(database: Database, projectId: string): readonly CostLine[] {
  return findCostLinesByProject(database.costLines, projectId);
}

/** Returns the running timer if it belongs to the project. */
export function selectProjectTimer({ settings }: Database, projectId: string): RunningTimer | null {
  return settings.runningTimer?.projectId === projectId ? settings.runningTimer : null;
}

export function selectProjectProgress(database: Database, projectId: string): ProjectProgress {
  const counters = selectProjectCounters(database, projectId);
  return {
    rowCount: countProjectRows(counters),
    percent: calculateProjectPercent(counters),
    loggedMinutes: sumMinutes(selectTimeEntries(database, projectId)),
  };
}

function selectUsageCost(database: Database, usage: YarnUsage): number | null {
  return calculateUsageCost(usage, selectYarn(database, usage.yarnId));
}

export function selectProjectCost(database: Database, projectId: string): ProjectCost {
  const usageCosts = selectProjectUsages(database, projectId).map((usage) =>
    selectUsageCost(database, usage),
  );
  return calculateProjectCost(usageCosts, selectCostLines(database, projectId));
}

export function selectUnpricedUsages(database: Database, projectId: string): YarnUsage[] {
  return selectProjectUsages(database, projectId).filter(
    (usage) => selectUsageCost(database, usage) === null,
  );
}

/** Returns the distinct colors of the project's yarns, in usage order. */
export function selectProjectColors(database: Database, projectId: string): string[] {
  const colors = selectProjectUsages(database, projectId).flatMap(
    (usage) => selectYarn(database, usage.yarnId)?.colorHex ?? [],
  );
  return [...new Set(colors)];
}
