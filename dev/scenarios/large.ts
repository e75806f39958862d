import { createEmptyDatabase, type Database } from '@/domain/database';
import { getLocalDate } from '@/domain/dates';
import { MAX_COUNTER_EVENTS } from '@/domain/limits';
import { type Counter, counterSchema } from '@/domain/schemas/counter';
import { type Project, PROJECT_STATUSES, projectSchema, type YarnUsage } from '@/domain/schemas/project';
import { substitutionNoteSchema } from '@/domain/schemas/substitutionNote';
import { WEIGHT_CLASSES, type Yarn, yarnSchema } from '@/domain/schemas/yarn';
import { convertGramsToMeters } from '@/domain/stash/balance';
import dayjs from 'dayjs';

import { createDemoCharts } from './demo/charts';
import { createRandomSource } from './randomSource';

const NAME_PREFIXES = [
  'Moss',
  'Cloud',
  'Hearth',
  'Night',
  'Honey',
  'Heather',
  'River',
  'Birch',
  'Café',
  'Fjord',
  '云朵',
];
const YARN_TYPES = ['Merino', 'Mohair', 'Tweed', 'Sock', 'Alpaca', 'Linen', 'Bouclé', 'Cotton'];
const GARMENTS = ['Cardigan', 'Hat', 'Socks', 'Shawl', 'Mittens', 'Vest', 'Blanket', 'Cowl'];
const COLORWAYS = ['Lichen', 'Oat', 'Ember', 'Indigo', 'Marigold', 'Plum', 'Slate', 'Rosehip'];
const COLORS = ['#7F9B63', '#EADFCB', '#BC6844', '#4A6088', '#D6A545', '#96627D', '#6B7480', '#B5484F'];

/** Generates the same records for the same arguments. */
export function createLargeDatabase(
  now: Date,
  { yarnCount = 1500, projectCount = 200, seed = 1 } = {},
): Database {
  const { pickInteger, pickItem, generateId } = createRandomSource(seed);
  const pickPastTimestamp = (): string =>
    dayjs(now).subtract(pickInteger(600, 900_000), 'minute').toISOString();

  function createYarn(): Yarn {
    const createdAt = pickPastTimestamp();
    return yarnSchema.parse({
      id: generateId(),
      name: `${pickItem(NAME_PREFIXES)} ${pickItem(YARN_TYPES)}`,
      brand: pickItem(['Fernhill', 'Old Mill', 'Tidewater']),
      colorway: `${pickItem(COLORWAYS)} ${pickInteger(100, 999)}`,
      colorHex: pickItem(COLORS),
      storageLocation: `Bin ${pickInteger(1, 40)}`,
      weightClass: pickItem(WEIGHT_CLASSES),
      gramsPerSkein: pickItem([25, 50, 100]),
      lengthPerSkeinM: pickInteger(60, 420),
      skeinCount: pickInteger(1, 12),
      pricePerSkein: pickInteger(4, 32),
      createdAt,
      updatedAt: createdAt,
    });
  }

  function createProject(): Project {
    const createdAt = pickPastTimestamp();
    const status = pickItem(PROJECT_STATUSES);
    return projectSchema.parse({
      id: generateId(),
      name: `${pickItem(NAME_PREFIXES)} ${pickItem(GARMENTS)}`,
      status,
      startDate: status === 'planned' ? null : getLocalDate(createdAt),
      finishDate: status === 'finished' ? getLocalDate(now) : null,
      createdAt,
      updatedAt: createdAt,
    });
  }

  function createCounter(projectId: string, label: string): Counter {
    return counterSchema.parse({
      id: generateId(),
      projectId,
      label,
      value: pickInteger(20, 140),
      step: 1,
      target: pickInteger(100, 180),
      updatedAt: pickPastTimestamp(),
    });
  }

  function createUsage(projectId: string, yarn: Yarn): YarnUsage {
    const gramsUsed = pickInteger(10, 250);
    return {
      id: generateId(),
      projectId,
      yarnId: yarn.id,
      yarnNameSnapshot: yarn.name,
      pricePerGramSnapshot: null,
      gramsUsed,
      lengthUsedM: convertGramsToMeters(gramsUsed, yarn),
    };
  }

  const demoCharts = createDemoCharts(now);
  const yarns = Array.from({ length: yarnCount }, createYarn);
  const projects = Array.from({ length: projectCount }, createProject);
  const counters = projects.flatMap(({ id }) =>
    ['Body', 'Sleeve', 'Edging'].map((label) => createCounter(id, label)),
  );

  return {
    ...createEmptyDatabase(),
    yarns,
    projects,
    counters,
    fiberParts: yarns.flatMap(({ id: yarnId }) => [
      { id: generateId(), yarnId, fiber: pickItem(['wool', 'merino', 'alpaca']), percent: 75, sortOrder: 0 },
      { id: generateId(), yarnId, fiber: pickItem(['silk', 'nylon', 'linen']), percent: 25, sortOrder: 1 },
    ]),
    yarnUsages: projects.flatMap(({ id }) =>
      [...new Set([pickItem(yarns), pickItem(yarns)])].map((yarn) => createUsage(id, yarn)),
    ),
    counterEvents: Array.from({ length: MAX_COUNTER_EVENTS }, (_, eventIndex) => {
      const { id: counterId, value } = pickItem(counters);
      const createdAt = dayjs(now)
        .subtract(MAX_COUNTER_EVENTS - eventIndex, 'minute')
        .toISOString();
      return { id: generateId(), counterId, kind: 'increment', previousValue: value - 1, value, createdAt };
    }),
    timeEntries: projects.flatMap(({ id: projectId }) =>
      Array.from({ length: 8 }, () => ({
        id: generateId(),
        projectId,
        startedAt: pickPastTimestamp(),
        minutes: pickInteger(10, 180),
      })),
    ),
    substitutionNotes: projects.slice(0, projectCount / 4).map(({ name, updatedAt }) =>
      substitutionNoteSchema.parse({
        id: generateId(),
        title: name,
        originalDescription: `${pickItem(NAME_PREFIXES)} ${pickItem(YARN_TYPES)}`,
        yarnId: pickItem(yarns).id,
        updatedAt,
      }),
    ),
    pixelCharts: projects.slice(0, projectCount / 5).map(({ id: projectId, updatedAt }) => ({
      ...pickItem(demoCharts),
      id: generateId(),
      projectId,
      updatedAt,
    })),
    costLines: projects.map(({ id: projectId }) => ({
      id: generateId(),
      projectId,
      label: 'Pattern',
      amount: pickInteger(4, 12),
    })),
  };
}
