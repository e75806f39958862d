import type { Database } from '@/domain/database';
import { MAX_LINE_LENGTH } from '@/domain/limits';
import { getRecord, upsertRecord } from '@/domain/records';

import { createDemoDatabase } from './demo';

function padToLimit(name: string): string {
  return name.padEnd(MAX_LINE_LENGTH, ' with cables and pockets').trim();
}

function patchRecord<Row extends { id: string }>(records: Row[], id: string, changes: Partial<Row>): Row[] {
  return upsertRecord(records, { ...getRecord(records, id), ...changes });
}

/** The demo with values at the layout limits: 100-character names, five-digit counts, white and black yarn. */
export function createExtremeDatabase(now: Date): Database {
  const demo = createDemoDatabase(now);
  const yarnsWithBlack = patchRecord(demo.yarns, 'moss-merino', {
    name: padToLimit('Moss Merino'),
    colorway: padToLimit('Soot'),
    colorHex: '#000000',
    skeinCount: 1250.75,
  });

  return {
    ...demo,
    yarns: patchRecord(yarnsWithBlack, 'cloud-mohair', { colorHex: '#FFFFFF' }),
    projects: patchRecord(demo.projects, 'harbor-cardigan', {
      name: padToLimit('Harbor Cardigan'),
      estimatedValue: 1_250_000,
    }),
    counters: patchRecord(demo.counters, 'left-sleeve', {
      label: padToLimit('Left sleeve'),
      value: 88_888,
      target: 99_999,
      step: 24,
    }),
    counterEvents: [],
    rowReminders: patchRecord(demo.rowReminders, 'decrease', {
      label: padToLimit('Decrease both ends'),
      intervalRows: 4,
      occurrenceCount: null,
    }),
    measurements: patchRecord(demo.measurements, 'chest', { label: padToLimit('Chest') }),
    costLines: patchRecord(demo.costLines, 'buttons', { label: padToLimit('Buttons'), amount: 98_765.43 }),
  };
}
