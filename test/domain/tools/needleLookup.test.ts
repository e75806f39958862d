import { findNeedlesByDiameter, findNeedlesByUsSize } from '@/domain/tools/needleLookup';

function summarizeLookup({ isExact, sizes }) {
  return { isExact, diameters: sizes.map((size) => size.millimeters) };
}

test('4 mm matches US 6', () => {
  expect(findNeedlesByDiameter(4)).toEqual({ isExact: true, sizes: [{ millimeters: 4, usSize: '6' }] });
});

test.each([
  [4.25, [4, 4.5]],
  [7, [6.5, 8]],
  [1, [1.25]],
  [30, [25]],
])('%d mm has no match and returns the neighbors %j', (millimeters, diameters) => {
  expect(summarizeLookup(findNeedlesByDiameter(millimeters))).toEqual({ isExact: false, diameters });
});

test.each([
  ['0', [2], 0],
  ['00', [1.75], 0],
  [' ０００ ', [1.5], 0],
  ['10,5', [6.5], 10.5],
  ['17', [12, 12.75], 17],
])('US "%s" matches %j mm', (text, diameters, value) => {
  expect(summarizeLookup(findNeedlesByUsSize(value, text))).toEqual({ isExact: true, diameters });
});

test.each([
  ['10.75', [6.5, 8]],
  ['18', [12.75, 15]],
  ['00000', [1.25]],
])('US "%s" has no match and returns the neighbors %j', (text, diameters) => {
  expect(summarizeLookup(findNeedlesByUsSize(Number(text), text))).toEqual({ isExact: false, diameters });
});
