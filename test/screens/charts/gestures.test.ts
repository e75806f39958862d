import { screen } from '@testing-library/react-native';

import { createEmptyRows } from '../../fixtures/drawings';
import { dispatchTouches, drawStroke, locateCell, renderChartEditor } from '../../support/chartScreens';
import { pressButton, selectOption } from '../../support/interactions';

describe('one touch', () => {
  test('a tap paints one cell in the selected color', async () => {
    const { getStoredRows } = await renderChartEditor();

    await selectOption('Color 2, Oat');
    await drawStroke(locateCell(2, 1));

    expect(getStoredRows()).toEqual(['....', '..1.', '....', '....']);
  });

  test('a tap that moves 2 points across a grid line paints only its first cell', async () => {
    const { getStoredRows } = await renderChartEditor();
    const { x, y } = locateCell(0.5, 0);

    await drawStroke({ x: x - 1, y }, { x: x + 1, y });

    expect(getStoredRows()).toEqual(['0...', '....', '....', '....']);
  });

  test('a fast drag paints the cells between two events', async () => {
    const { getStoredRows } = await renderChartEditor();

    await drawStroke(locateCell(0, 0), locateCell(3, 0), locateCell(0, 3));

    expect(getStoredRows()).toEqual(['0000', '..0.', '.0..', '0...']);
  });

  test('a drag beyond both edges does not wrap into other rows', async () => {
    const { getStoredRows } = await renderChartEditor();

    await drawStroke(locateCell(-0.6, 1), locateCell(3.8, 1));

    expect(getStoredRows()).toEqual(['....', '0000', '....', '....']);
  });

  test('Erase clears the dragged cells', async () => {
    const { getStoredRows } = await renderChartEditor({ rows: ['0101', '1111', '....', '....'] });

    await selectOption('Erase');
    await drawStroke(locateCell(0, 0), locateCell(2, 0));

    expect(getStoredRows()).toEqual(['...1', '1111', '....', '....']);
  });

  test('Fill paints the tapped region', async () => {
    const { getStoredRows } = await renderChartEditor({ rows: ['....', '1111', '....', '....'] });

    await selectOption('Fill');
    await drawStroke(locateCell(1, 3));

    expect(getStoredRows()).toEqual(['....', '1111', '0000', '0000']);
  });

  test('a cancelled touch adds no cell to the next stroke', async () => {
    const { getStoredRows } = await renderChartEditor();
    await dispatchTouches('Down', [locateCell(0, 0)]);
    await dispatchTouches('Cancelled', [locateCell(0, 0)]);

    await drawStroke(locateCell(3, 3));

    expect(getStoredRows()).toEqual(['....', '....', '....', '...0']);
  });
});

test('a two-touch gesture paints nothing, even when the touches start and end in turn', async () => {
  const { getStoredRows } = await renderChartEditor();

  await dispatchTouches('Down', [locateCell(1, 1)]);
  await dispatchTouches('Down', [locateCell(1, 1), locateCell(2, 2)]);
  await dispatchTouches('Up', [locateCell(1, 1), locateCell(2, 2)]);
  await dispatchTouches('Move', [locateCell(0, 0)]);
  await dispatchTouches('Up', [locateCell(0, 0)]);

  expect(getStoredRows()).toEqual(createEmptyRows(4));
});

describe('undo and redo', () => {
  test.each(['Undo', 'Redo'])('%s is disabled before the first step', async (name) => {
    await renderChartEditor();

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('Undo reverts a whole drag', async () => {
    const { getStoredRows } = await renderChartEditor();
    await drawStroke(locateCell(0, 3));
    await drawStroke(locateCell(0, 0), locateCell(1, 0), locateCell(2, 0));

    await pressButton('Undo');

    expect(getStoredRows()).toEqual(['....', '....', '....', '0...']);
  });

  test('Redo restores the undone drag', async () => {
    const { getStoredRows } = await renderChartEditor();
    await drawStroke(locateCell(0, 0), locateCell(2, 0));
    await pressButton('Undo');

    await pressButton('Redo');

    expect(getStoredRows()).toEqual(['000.', '....', '....', '....']);
  });
});
