import { createEmptyDatabase, type Database } from '@/domain/database';
import type { Services } from '@/services/Services';

import { createDemoDatabase } from './demo';
import { createExtremeDatabase } from './extreme';
import { createLargeDatabase } from './large';

const VISITED_KEY = 'woolsage/visited';

const SCENARIOS = new Map<string, (now: Date) => Database>([
  ['empty', () => createEmptyDatabase()],
  ['demo', createDemoDatabase],
  ['large', createLargeDatabase],
  ['extreme', createExtremeDatabase],
]);

/** Loads the scenario named by `?scenario=`, or `demo` on a first visit, and removes the parameter from the URL. */
export async function applyRequestedScenario({
  repository,
  draftStore,
  photoStore,
  clock,
}: Services): Promise<void> {
  const url = new URL(location.href);
  const isFirstVisit = localStorage.getItem(VISITED_KEY) === null;
  const scenarioName = url.searchParams.get('scenario') ?? (isFirstVisit ? 'demo' : null);
  if (scenarioName === null) return;

  const createDatabase = SCENARIOS.get(scenarioName);
  if (!createDatabase) {
    console.error(`scenario must be one of ${[...SCENARIOS.keys()].join(', ')}, got "${scenarioName}"`);
    return;
  }

  repository.replaceDatabase(createDatabase(clock.getCurrentTime()));
  draftStore.clearDraft();
  photoStore.deletePhotos(photoStore.listPhotoPaths());
  localStorage.setItem(VISITED_KEY, 'true');
  url.searchParams.delete('scenario');
  history.replaceState(null, '', url);
}
