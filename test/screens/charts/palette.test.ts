import { screen } from '@testing-library/react-native';

import { createPaletteFixture } from '../../fixtures/drawings';
import { renderChartEditor } from '../../support/chartScreens';
import { fillFields, pressButton, selectOption } from '../../support/interactions';

const rows = ['0011', '0...', '....', '....'];

async function requestMossRemoval() {
  await selectOption('Color 1, Moss');
  await pressButton('Delete');
}

test('an added color becomes the selected color', async () => {
  await renderChartEditor();

  await pressButton('Add color');
  await selectOption('Plum');
  await pressButton('Done');

  expect(screen.getByRole('radio', { name: 'Color 3, Plum' })).toBeChecked();
});

test('Add color names the limit when the palette has 16 colors', async () => {
  await renderChartEditor({ palette: createPaletteFixture(16) });

  await pressButton('Add color');

  expect(screen.getByText('A chart holds up to 16 colors. Remove one to add another.')).toBeVisible();
});

test('editing the selected color recolors its cells', async () => {
  const { getStoredChart } = await renderChartEditor({ rows });

  await selectOption('Color 1, Moss');
  await fillFields({ 'Hex code': '#123456' });
  await pressButton('Done');

  const { palette, cells } = getStoredChart();
  expect(cells.slice(0, 4).map((cell) => palette[cell])).toEqual([
    '#123456',
    '#123456',
    '#EADFCB',
    '#EADFCB',
  ]);
});

test('pressing the previous color while erasing selects Paint', async () => {
  await renderChartEditor();
  await selectOption('Erase');

  await selectOption('Color 1, Moss');

  expect(screen.getByRole('radio', { name: 'Paint' })).toBeChecked();
});

test('an unused color is removed without confirmation', async () => {
  const { getStoredChart } = await renderChartEditor();

  await requestMossRemoval();

  expect(getStoredChart().palette).toEqual(['#EADFCB']);
});

test('removing a color in use asks before changing any cell', async () => {
  const { getStoredRows } = await renderChartEditor({ rows });

  await requestMossRemoval();

  expect(screen.getByText('The 3 stitches painted with it will be cleared.')).toBeVisible();
  expect(getStoredRows()).toEqual(rows);
});

test('confirming the removal clears only the cells of that color', async () => {
  const { getStoredChart, getStoredRows } = await renderChartEditor({ rows });
  await requestMossRemoval();

  await pressButton('Remove');

  expect(getStoredChart().palette).toEqual(['#EADFCB']);
  expect(getStoredRows()).toEqual(['..00', '....', '....', '....']);
});

test('the only color has no Delete button', async () => {
  await renderChartEditor({ palette: ['#7F9B63'] });

  await selectOption('Color 1, Moss');

  expect(screen.getByRole('heading', { name: 'Edit color' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});
