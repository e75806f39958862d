import type { Database } from '@/domain/database';
import { yarnSchema } from '@/domain/schemas/yarn';
import dayjs from 'dayjs';

const YARNS = [
  {
    id: 'moss-merino',
    name: 'Moss Merino',
    brand: 'Fernhill',
    colorway: 'Lichen',
    colorHex: '#7F9B63',
    dyeLot: '2041',
    storageLocation: 'Cedar chest',
    weightClass: 'fingering',
    gramsPerSkein: 100,
    lengthPerSkeinM: 400,
    skeinCount: 2,
    pricePerSkein: 24,
    notes: 'Blooms after washing. Alternate skeins every two rows.',
    fibers: { wool: 70, silk: 20, nylon: 10 },
  },
  {
    id: 'cloud-mohair',
    name: 'Cloud Mohair',
    brand: 'Fernhill',
    colorway: 'Oat',
    colorHex: '#EADFCB',
    weightClass: 'lace',
    gramsPerSkein: 25,
    lengthPerSkeinM: 210,
    skeinCount: 4,
    pricePerSkein: 11,
    fibers: { mohair: 72, silk: 28 },
  },
  {
    id: 'hearth-tweed',
    name: 'Hearth Tweed',
    brand: 'Old Mill',
    colorway: 'Ember',
    colorHex: '#BC6844',
    storageLocation: 'Hall closet',
    weightClass: 'aran',
    gramsPerSkein: 100,
    lengthPerSkeinM: 180,
    skeinCount: 7,
    pricePerSkein: 12.5,
    fibers: { wool: 100 },
  },
  {
    id: 'night-sock',
    name: 'Night Sock',
    brand: 'Tidewater',
    colorway: 'Indigo',
    colorHex: '#4A6088',
    weightClass: 'fingering',
    gramsPerSkein: 50,
    lengthPerSkeinM: 210,
    skeinCount: 1,
    fibers: { merino: 75, nylon: 25 },
  },
  {
    id: 'honey-alpaca',
    name: 'Honey Alpaca',
    brand: 'Old Mill',
    colorway: 'Marigold',
    colorHex: '#D6A545',
    weightClass: 'dk',
    gramsPerSkein: 50,
    lengthPerSkeinM: 115,
    skeinCount: 6,
    pricePerSkein: 8.95,
    fibers: { alpaca: 60, wool: 40 },
  },
  {
    id: 'heather-worsted',
    name: 'Heather Worsted',
    brand: 'Tidewater',
    colorway: 'Plum',
    colorHex: '#96627D',
    weightClass: 'worsted',
    gramsPerSkein: 100,
    lengthPerSkeinM: 200,
    skeinCount: 3,
    pricePerSkein: 14,
    fibers: { merino: 100 },
  },
];

export function createDemoYarns(now: Date): Pick<Database, 'yarns' | 'fiberParts'> {
  return {
    yarns: YARNS.map((yarn, yarnIndex) => {
      const createdAt = dayjs(now)
        .subtract(70 + 9 * yarnIndex, 'day')
        .toISOString();
      return yarnSchema.parse({ ...yarn, createdAt, updatedAt: createdAt });
    }),
    fiberParts: YARNS.flatMap(({ id: yarnId, fibers }) =>
      Object.entries(fibers).map(([fiber, percent], sortOrder) => ({
        id: `${yarnId}-${fiber}`,
        yarnId,
        fiber,
        percent,
        sortOrder,
      })),
    ),
  };
}
