import type { Database } from '@/domain/database';
import { addDays, getLocalDate } from '@/domain/dates';
import { getRecord } from '@/domain/records';
import { projectSchema } from '@/domain/schemas/project';
import { convertGramsToMeters } from '@/domain/stash/balance';
import dayjs from 'dayjs';

import { createDemoYarns } from './yarns';

const USAGES = [
  { projectId: 'harbor-cardigan', yarnId: 'moss-merino', gramsUsed: 150 },
  { projectId: 'harbor-cardigan', yarnId: 'cloud-mohair', gramsUsed: 62 },
  { projectId: 'ember-hat', yarnId: 'hearth-tweed', gramsUsed: 100 },
  { projectId: 'ember-hat', yarnId: 'honey-alpaca', gramsUsed: 15 },
  { projectId: 'night-socks', yarnId: 'night-sock', gramsUsed: 62 },
  { projectId: 'marigold-mittens', yarnId: 'honey-alpaca', gramsUsed: 85 },
  { projectId: 'marigold-mittens', yarnId: 'heather-worsted', gramsUsed: 25 },
  { projectId: 'thistle-shawl', yarnId: 'heather-worsted', gramsUsed: 15 },
];

export function createDemoProjects(
  now: Date,
): Pick<Database, 'projects' | 'yarnUsages' | 'measurements' | 'costLines'> {
  const today = getLocalDate(now);
  const { yarns } = createDemoYarns(now);
  const createdAt = dayjs(now).subtract(68, 'day').toISOString();
  const projects = [
    {
      id: 'harbor-cardigan',
      name: 'Harbor Cardigan',
      patternName: 'Seaside Raglan',
      needleMm: 4,
      status: 'active',
      startDate: addDays(today, -67),
      estimatedValue: 240,
      notes: 'Added 3 cm to the body. Buttonholes every 14 rows.',
    },
    {
      id: 'ember-hat',
      name: 'Ember Hat',
      patternName: 'Fireside Beanie',
      needleMm: 5,
      status: 'active',
      startDate: addDays(today, -9),
    },
    {
      id: 'night-socks',
      name: 'Night Socks',
      needleMm: 2.25,
      status: 'active',
      startDate: addDays(today, -30),
    },
    {
      id: 'orchard-vest',
      name: 'Orchard Vest',
      patternName: 'Windfall Slipover',
      needleMm: 4.5,
      status: 'planned',
    },
    {
      id: 'marigold-mittens',
      name: 'Marigold Mittens',
      needleMm: 3.5,
      status: 'finished',
      startDate: addDays(today, -60),
      finishDate: addDays(today, -41),
      estimatedValue: 55,
    },
    {
      id: 'thistle-shawl',
      name: 'Thistle Shawl',
      needleMm: 5.5,
      status: 'frogged',
      startDate: addDays(today, -55),
      notes: 'The lace disappeared in this yarn. Try a solid color.',
    },
  ];

  return {
    projects: projects.map((project) => projectSchema.parse({ ...project, createdAt, updatedAt: createdAt })),
    yarnUsages: USAGES.map((usage, usageIndex) => {
      const yarn = getRecord(yarns, usage.yarnId);
      return {
        ...usage,
        id: `usage-${usageIndex}`,
        yarnNameSnapshot: yarn.name,
        pricePerGramSnapshot: null,
        lengthUsedM: convertGramsToMeters(usage.gramsUsed, yarn),
      };
    }),
    measurements: [
      { id: 'chest', projectId: 'harbor-cardigan', label: 'Chest', valueCm: 104 },
      { id: 'sleeve-length', projectId: 'harbor-cardigan', label: 'Sleeve length', valueCm: 44.5 },
    ],
    costLines: [
      { id: 'pattern', projectId: 'harbor-cardigan', label: 'Pattern', amount: 8 },
      { id: 'buttons', projectId: 'harbor-cardigan', label: 'Buttons', amount: 6.5 },
    ],
  };
}
