import { parseMotif } from '@/domain/charts/motif';
import { type PixelChart, pixelChartSchema } from '@/domain/schemas/pixelChart';
import dayjs from 'dayjs';

// Each motif is its left half or top left quarter, including the center column and row.

const STAR_QUARTER = [
  '11111111111',
  '10101010101',
  '00000000000',
  '00100002000',
  '01010002200',
  '00100002220',
  '00000002220',
  '00022220220',
  '00002222020',
  '00000222203',
  '01000000033',
];

const FIR_HALF = [
  '2222222222222',
  '0222022202220',
  '0020002000200',
  '0000000000000',
  '0000200000003',
  '0002020000033',
  '0000200000003',
  '0000000020001',
  '0200000000011',
  '0000000000111',
  '0000100001111',
  '0001110000011',
  '0011111000111',
  '0000100001111',
  '0001110011111',
  '0011111000111',
  '0111111101111',
  '0000400011111',
  '0000400000004',
  '0000000000004',
  '0000000000000',
  '4040404040404',
  '0020002000200',
  '0222022202220',
  '2222222222222',
];

const DIAMOND_QUARTER = [
  '1111111111111',
  '0101010101010',
  '0000000000000',
  '2000200020002',
  '0202020202020',
  '0020002000200',
  '0000000000000',
  '1000001000001',
  '1100011100011',
  '0110001000110',
  '0011000001100',
  '2001100011002',
  '2200110110022',
];

function mirrorItems<Item>(items: readonly Item[]): Item[] {
  return [...items, ...items.slice(0, -1).reverse()];
}

function mirrorColumns(rows: readonly string[]): string[] {
  return rows.map((row) => mirrorItems([...row]).join(''));
}

export function createDemoCharts(now: Date): PixelChart[] {
  const charts = [
    {
      id: 'star-yoke',
      name: 'Star yoke',
      projectId: 'harbor-cardigan',
      ...parseMotif(mirrorItems(mirrorColumns(STAR_QUARTER)), [
        '#EADFCB',
        '#7F9B63',
        '#BC6844',
        '#D6A545',
        '#4A6088',
      ]),
    },
    {
      id: 'diamond-cuff',
      name: 'Diamond cuff',
      projectId: 'night-socks',
      ...parseMotif(mirrorItems(mirrorColumns(DIAMOND_QUARTER)), ['#4A6088', '#EADFCB', '#D6A545']),
    },
    {
      id: 'winter-firs',
      name: 'Winter firs',
      ...parseMotif(mirrorColumns(FIR_HALF), ['#F4EFE4', '#35573F', '#B23A42', '#D6A545', '#6B4A35']),
    },
  ];

  return charts.map((chart, chartIndex) => {
    const ageInDays = 1 + 3 * chartIndex;
    return pixelChartSchema.parse({
      ...chart,
      updatedAt: dayjs(now).subtract(ageInDays, 'day').toISOString(),
    });
  });
}
