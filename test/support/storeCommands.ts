import * as fc from 'fast-check';

import { createDrawing, paintCells } from '@/domain/charts/drawing';
import { getRecord } from '@/domain/records';
import { PROJECT_STATUSES } from '@/domain/schemas/project';
import { WEIGHT_CLASSES } from '@/domain/schemas/yarn';

const SPECIAL_TEXTS = [
  '{{count}} $t(x)',
  ' 0041 ',
  '雲朵 "Mohair" \\',
  '\uD83E',
  'a\u2028b',
  '🧶'.repeat(100),
];

const line = fc
  .oneof(fc.constantFrom(...SPECIAL_TEXTS), fc.string({ unit: 'binary', minLength: 1 }))
  .filter((text) => text.trim() !== '');
const notes = fc.string({ unit: 'binary' });
const quantity = fc.double({ min: 0.001, max: 10_000, noNaN: true });
const money = fc.double({ min: 0, max: 1_000_000_000, noNaN: true });
const count = fc.integer({ min: 1, max: 99_999 });
const chartSize = fc.integer({ min: 4, max: 30 });
const usageAmount = fc.record({ gramsUsed: quantity, lengthUsedM: quantity });

const yarnInput = fc.record({
  name: line,
  brand: fc.option(line),
  dyeLot: fc.option(line),
  colorHex: fc.constantFrom(null, '#7f9b63'),
  weightClass: fc.constantFrom(...WEIGHT_CLASSES),
  gramsPerSkein: quantity,
  lengthPerSkeinM: quantity,
  skeinCount: count.map((hundredths) => hundredths / 100),
  pricePerSkein: fc.option(money),
  notes,
});

const projectInput = fc.record({
  name: line,
  patternName: fc.option(line),
  needleMm: fc.constantFrom(null, 2.25),
  status: fc.constantFrom(...PROJECT_STATUSES),
  startDate: fc.constantFrom(null, '2024-02-29'),
  finishDate: fc.constantFrom(null, '2027-01-08'),
  estimatedValue: fc.option(money),
  notes,
});

const counterInput = fc.record({
  label: line,
  value: fc.nat(99_999),
  step: fc.integer({ min: 1, max: 99 }),
  target: fc.option(count),
  isRowCounter: fc.boolean(),
  repeatLength: fc.option(fc.integer({ min: 2, max: 999 })),
  firstRowSide: fc.constantFrom(null, 'right', 'wrong'),
});

/**
 * One command for each store action, by action name.
 * - `targets`: tables from each of which one existing id is picked. The command is skipped if one is empty.
 * - `input`: an arbitrary for the action's input.
 * - `getArguments(ids, input, { state, writePhotos })`: defaults to the ids followed by the input.
 * - `isEnabled(database)`: defaults to true.
 */
const STORE_COMMANDS = {
  createYarn: createYarnCommand([]),
  updateYarn: createYarnCommand(['yarns']),
  deleteYarn: { targets: ['yarns'] },

  createProject: {
    input: projectInput,
    getArguments: async (_ids, input, { writePhotos }) => [input, 'Rows', await writePhotos(1)],
  },
  updateProject: { targets: ['projects'], input: projectInput },
  deleteProject: { targets: ['projects'] },

  addYarnUsage: { targets: ['projects', 'yarns'], input: usageAmount },
  updateYarnUsage: { targets: ['yarnUsages'], input: usageAmount },
  deleteYarnUsage: { targets: ['yarnUsages'] },

  createCounter: { targets: ['projects'], input: counterInput },
  updateCounter: { targets: ['counters'], input: counterInput },
  stepCounter: { targets: ['counters'], input: fc.constantFrom('increment', 'decrement') },
  resetCounter: { targets: ['counters'] },
  undoCounterEvent: { targets: ['counters'] },
  duplicateCounter: { targets: ['counters'] },
  deleteCounter: { targets: ['counters'] },

  saveReminder: {
    targets: ['counters'],
    input: fc.record({ label: line, firstRow: count, intervalRows: fc.option(count) }),
    getArguments: ([counterId], input) => [{ ...input, counterId }],
  },
  deleteReminder: { targets: ['rowReminders'] },

  saveMeasurement: createProjectRecordCommand({ label: line, valueCm: quantity }),
  deleteMeasurement: { targets: ['measurements'] },
  saveCostLine: createProjectRecordCommand({ label: line, amount: money }),
  deleteCostLine: { targets: ['costLines'] },
  saveTimeEntry: createProjectRecordCommand({
    startedAt: fc.constantFrom(null, '2027-01-08T01:00:00+08:00'),
    minutes: quantity,
  }),
  deleteTimeEntry: { targets: ['timeEntries'] },

  startTimer: { targets: ['projects'], isEnabled: ({ settings }) => settings.runningTimer === null },
  stopTimer: { input: fc.nat(2000) },

  createChart: {
    input: fc.record({ name: line, width: chartSize, height: chartSize, projectId: fc.constant(null) }),
  },
  renameChart: { targets: ['pixelCharts'], input: line },
  setChartProject: { targets: ['pixelCharts', 'projects'] },
  saveChartDrawing: {
    targets: ['pixelCharts'],
    getArguments: ([chartId], _input, { state }) => [
      chartId,
      paintCells(createDrawing(getRecord(state.pixelCharts, chartId)), [2, 3], 0),
    ],
  },
  duplicateChart: { targets: ['pixelCharts'], input: fc.constant(' copy') },
  deleteChart: { targets: ['pixelCharts'] },

  saveSubstitutionNote: {
    targets: ['yarns'],
    input: fc.record({ title: line, originalDescription: notes, body: notes }),
    getArguments: ([yarnId], input) => [{ ...input, yarnId }],
  },
  deleteSubstitutionNote: { targets: ['substitutionNotes'] },

  updateSettings: {
    input: fc.record({
      unitSystem: fc.constantFrom('auto', 'metric', 'us'),
      language: fc.constantFrom('auto', 'en', 'zhHans', 'zhHant'),
      theme: fc.constantFrom('auto', 'light', 'dark'),
      currencySymbol: line,
      stashOrder: fc.constantFrom('newest', 'nameAscending', 'fewestGrams'),
    }),
  },
};

function createYarnCommand(targets) {
  return {
    targets,
    input: fc.tuple(yarnInput, line, fc.nat(2)),
    getArguments: async (ids, [input, fiber, photoCount], { writePhotos }) => [
      ...ids,
      input,
      { fiberParts: [{ fiber, percent: 100 }], photoPaths: await writePhotos(photoCount) },
    ],
  };
}

function createProjectRecordCommand(fields) {
  return {
    targets: ['projects'],
    input: fc.record(fields),
    getArguments: ([projectId], input) => [{ ...input, projectId }],
  };
}

const commandCall = fc.oneof(
  ...Object.entries(STORE_COMMANDS).map(([actionName, { input = fc.constant(undefined) }]) =>
    fc.record({ actionName: fc.constant(actionName), input, targetIndex: fc.nat(), isUndone: fc.boolean() }),
  ),
);

export const commandCalls = fc.array(commandCall, { maxLength: 40, size: 'max' });

/** Runs the undo actions last, so that they meet the state that later commands have changed. */
export async function runCommandCalls(store, photoStore, calls) {
  let photoNumber = 0;
  const writePhotos = (length) =>
    Promise.all(Array.from({ length }, () => photoStore.writePhoto(Uint8Array.of(++photoNumber))));
  const undoActions = [];
  for (const { actionName, input, targetIndex, isUndone } of calls) {
    const { targets = [], isEnabled = () => true, getArguments } = STORE_COMMANDS[actionName];
    const state = store.getState();
    const tables = targets.map((tableName) => state[tableName]);
    if (!isEnabled(state) || tables.some((table) => table.length === 0)) continue;

    const ids = tables.map((table) => table[targetIndex % table.length].id);
    const actionArguments = (await getArguments?.(ids, input, { state, writePhotos })) ?? [...ids, input];
    const result = state[actionName](...actionArguments);
    if (isUndone && typeof result === 'function') undoActions.push(result);
  }
  for (const undoAction of undoActions) undoAction();
}
