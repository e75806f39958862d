import { buildStitchDiagram } from '@/domain/tools/stitchDiagram';

import { createShapingPlan } from '../../fixtures/shaping';

function serializeDiagram(plan) {
  return buildStitchDiagram(plan)
    .symbols.map(({ kind, stitchCount }) => ({ plain: '.', change: '|', collapsedRun: stitchCount })[kind])
    .join('');
}

test('a short round has one symbol for each resulting stitch', () => {
  expect(serializeDiagram(createShapingPlan(50, -8))).toBe('....|....|....|.....|....|....|....|.....|');
});

test('a flat row has plain stitches at both edges', () => {
  expect(serializeDiagram(createShapingPlan(12, 3, 'flat'))).toBe('..|....|....|..');
});

test('long plain runs collapse to their stitch count', () => {
  expect(serializeDiagram(createShapingPlan(99_999, -3))).toBe('33331|33331|33331|');
});

test('a round with too many changes is truncated', () => {
  expect(buildStitchDiagram(createShapingPlan(99_996, 24_999)).shownStitchCount).toBe(185);
});
