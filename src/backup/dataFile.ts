import * as z from 'zod';

import { type Database, TABLE_NAMES } from '@/domain/database';
import { counterEventSchema, counterSchema, rowReminderSchema } from '@/domain/schemas/counter';
import { dateTimeSchema } from '@/domain/schemas/fields';
import { photoSchema } from '@/domain/schemas/photo';
import { pixelChartSchema } from '@/domain/schemas/pixelChart';
import {
  costLineSchema,
  measurementSchema,
  projectSchema,
  timeEntrySchema,
  yarnUsageSchema,
} from '@/domain/schemas/project';
import { type Settings, settingsSchema } from '@/domain/schemas/settings';
import { substitutionNoteSchema } from '@/domain/schemas/substitutionNote';
import { fiberPartSchema, yarnSchema } from '@/domain/schemas/yarn';

import { BackupError, InvalidDataError } from './BackupError';
import { assertUniqueIds, resolveReferences } from './references';

export const DATA_FILE_NAME = 'data.json';

const FORMAT_NAME = 'stash-backup';
const FORMAT_VERSION = 1;

const headerSchema = z.looseObject({ format: z.literal(FORMAT_NAME) });

const contentSchema = z.object({
  exportedAt: dateTimeSchema,
  yarns: z.array(yarnSchema),
  fiberParts: z.array(fiberPartSchema),
  photos: z.array(photoSchema),
  projects: z.array(projectSchema),
  yarnUsages: z.array(yarnUsageSchema),
  counters: z.array(counterSchema),
  counterEvents: z.array(counterEventSchema).default([]),
  rowReminders: z.array(rowReminderSchema).default([]),
  measurements: z.array(measurementSchema),
  timeEntries: z.array(timeEntrySchema),
  costLines: z.array(costLineSchema),
  substitutionNotes: z.array(substitutionNoteSchema),
  pixelCharts: z.array(pixelChartSchema),
  settings: z.tuple([settingsSchema]),
});

export interface BackupContent {
  exportedAt: string;
  database: Database;
}

/** A restored timer would count all the time since the export. */
function clearRunningTimer(settings: Settings): Settings {
  return { ...settings, runningTimer: null };
}

export function serializeDataFile({ exportedAt, database }: BackupContent): Uint8Array {
  const json = JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt,
    ...Object.fromEntries(TABLE_NAMES.map((tableName) => [tableName, database[tableName]])),
    settings: [clearRunningTimer(database.settings)],
  });
  return new TextEncoder().encode(json);
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new BackupError('unsupportedEncoding', `${DATA_FILE_NAME} is not valid UTF-8`, { cause });
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new InvalidDataError(null, `${DATA_FILE_NAME} is not valid JSON`, { cause });
  }
}

function assertSupportedFormat(json: unknown): void {
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new BackupError('notBackup', `format is not "${FORMAT_NAME}"`);

  const { version } = header.data;
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    throw new BackupError('newerVersion', `version=${version} exceeds ${FORMAT_VERSION}`);
  }
  if (version !== FORMAT_VERSION) {
    throw new InvalidDataError('version', `expected ${FORMAT_VERSION}, got ${JSON.stringify(version)}`);
  }
}

/** Validates the format, version, records, ids and references. Throws BackupError. */
export function parseDataFile(bytes: Uint8Array): BackupContent {
  const json = parseJson(decodeText(bytes));
  assertSupportedFormat(json);

  const content = contentSchema.safeParse(json);
  if (!content.success) {
    const valuePath = z.core.toDotPath(content.error.issues[0]?.path ?? []);
    throw new InvalidDataError(valuePath, 'value does not match its schema', { cause: content.error });
  }

  const { exportedAt, settings, ...tables } = content.data;
  const database = { ...tables, settings: clearRunningTimer(settings[0]) };
  assertUniqueIds(database);
  return { exportedAt, database: resolveReferences(database) };
}
