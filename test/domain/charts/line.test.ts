import fc from 'fast-check';

import { traceLine } from '@/domain/charts/line';

const coordinateArbitrary = fc.integer({ min: -50, max: 250 });
const positionArbitrary = fc.record({ column: coordinateArbitrary, row: coordinateArbitrary });

test('traceLine returns the cells nearest to the line', () => {
  expect(traceLine({ column: 0, row: 0 }, { column: 3, row: 1 })).toEqual([
    { column: 0, row: 0 },
    { column: 1, row: 0 },
    { column: 2, row: 1 },
    { column: 3, row: 1 },
  ]);
});

test('traceLine includes both endpoints', () => {
  fc.assert(
    fc.property(positionArbitrary, positionArbitrary, (start, end) => {
      const cells = traceLine(start, end);

      expect([cells[0], cells.at(-1)]).toEqual([start, end]);
    }),
  );
});

test('each cell of traceLine is adjacent to the previous one', () => {
  fc.assert(
    fc.property(positionArbitrary, positionArbitrary, (start, end) => {
      const cells = traceLine(start, end);

      const distances = cells
        .slice(1)
        .map(({ column, row }, index) =>
          Math.max(Math.abs(column - cells[index].column), Math.abs(row - cells[index].row)),
        );
      expect(distances.filter((distance) => distance !== 1)).toEqual([]);
    }),
  );
});
