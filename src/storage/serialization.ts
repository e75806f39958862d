import { type Database, TABLE_NAMES } from '@/domain/database';
import type { PixelChart } from '@/domain/schemas/pixelChart';
import { settingsSchema } from '@/domain/schemas/settings';

import type { KeyValueStore } from './KeyValueStore';
import { DatabaseLoadError } from './Repository';

const SCHEMA_VERSION = 1;
const SCHEMA_VERSION_KEY = 'schemaVersion';
const CHART_IDS_KEY = 'pixelChartIds';
// Each chart has its own key, because a 200 × 200 chart is 120 kB and is saved on every stroke.
const SINGLE_KEY_TABLE_NAMES = TABLE_NAMES.filter((tableName) => tableName !== 'pixelCharts');

/** JSON text by storage key. Null marks a key to remove. */
export type StorageEntries = Map<string, string | null>;

interface Snapshot {
  database: Database;
  entries: StorageEntries;
}

function getChartKey(chartId: string): string {
  return `pixelChart:${chartId}`;
}

/** Serializes `changes`, omitting each chart that is identical (===) to one in `storedCharts`. */
export function serializeChanges(
  changes: Partial<Database>,
  storedCharts: readonly PixelChart[],
): StorageEntries {
  const entries: StorageEntries = new Map();
  for (const tableName of SINGLE_KEY_TABLE_NAMES) {
    if (changes[tableName]) entries.set(tableName, JSON.stringify(changes[tableName]));
  }
  if (!changes.pixelCharts) return entries;

  const chartIds = new Set(changes.pixelCharts.map((chart) => chart.id));
  const storedChartSet = new Set(storedCharts);
  entries.set(CHART_IDS_KEY, JSON.stringify([...chartIds]));
  for (const chart of changes.pixelCharts) {
    if (!storedChartSet.has(chart)) entries.set(getChartKey(chart.id), JSON.stringify(chart));
  }
  for (const chart of storedCharts) {
    if (!chartIds.has(chart.id)) entries.set(getChartKey(chart.id), null);
  }
  return entries;
}

export function serializeDatabase(database: Database): StorageEntries {
  return serializeChanges(database, []).set(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION));
}

/** Returns null if a key is missing or does not parse. Throws DatabaseLoadError for a newer schemaVersion. */
export function readSnapshot(replica: KeyValueStore): Snapshot | null {
  const entries: StorageEntries = new Map();

  function readValue(key: string, expectedType: 'array' | 'object' | 'number'): unknown {
    const json = replica.getString(key) ?? '';
    const value: unknown = JSON.parse(json);
    const actualType = Array.isArray(value) ? 'array' : typeof value;
    if (value === null || actualType !== expectedType) {
      throw new TypeError(`key=${key} is not of type ${expectedType}`);
    }
    entries.set(key, json);
    return value;
  }

  const schemaVersion = Number(replica.getString(SCHEMA_VERSION_KEY));
  if (schemaVersion > SCHEMA_VERSION) {
    throw new DatabaseLoadError('newerVersion', `schemaVersion=${schemaVersion} exceeds ${SCHEMA_VERSION}`);
  }

  try {
    readValue(SCHEMA_VERSION_KEY, 'number');
    const tables = SINGLE_KEY_TABLE_NAMES.map((name) => [
      name,
      readValue(name, name === 'settings' ? 'object' : 'array'),
    ]);
    const chartIds = readValue(CHART_IDS_KEY, 'array') as string[];
    const pixelCharts = chartIds.map((chartId) => readValue(getChartKey(chartId), 'object'));
    // Records are validated before they are saved, so a load checks only the type of each key.
    const database = { ...Object.fromEntries(tables), pixelCharts } as Database;
    // Settings are the exception, because the error screen cannot render without them.
    return settingsSchema.safeParse(database.settings).success ? { database, entries } : null;
  } catch {
    return null;
  }
}
