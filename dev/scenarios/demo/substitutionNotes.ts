import { type SubstitutionNote, substitutionNoteSchema } from '@/domain/schemas/substitutionNote';
import dayjs from 'dayjs';

const NOTES = [
  {
    id: 'orchard-vest',
    title: 'Orchard Vest',
    originalDescription: 'Brookfield Aran, 166 m per 100 g, 100% wool. The pattern takes 5 skeins.',
    yarnId: 'hearth-tweed',
    body: 'Got gauge on 4.5 mm instead of 5 mm. The tweed hides small cables, so use the wide panel only.',
    ageDays: 1,
  },
  {
    id: 'meadow-cowl',
    title: 'Meadow Cowl',
    originalDescription: 'Larkspur DK, 225 m per 100 g, merino',
    yarnId: 'honey-alpaca',
    body: 'Alpaca grows after washing. Cast on one repeat fewer and twist the ribbing.',
    ageDays: 9,
  },
  {
    id: 'summer-tee',
    title: 'Summer Tee',
    originalDescription: 'Shoreline Cotton, 250 m per 100 g',
    yarnNameSnapshot: 'River Linen',
    body: 'Stiff on the needles, but soft after two washes. Worth buying again.',
    ageDays: 45,
  },
];

export function createDemoSubstitutionNotes(now: Date): SubstitutionNote[] {
  return NOTES.map(({ ageDays, ...note }) =>
    substitutionNoteSchema.parse({ ...note, updatedAt: dayjs(now).subtract(ageDays, 'day').toISOString() }),
  );
}
