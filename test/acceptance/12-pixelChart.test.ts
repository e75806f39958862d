import { drawStroke, getCanvas, locateCell, measureCanvas, renderChartList } from '../support/chartScreens';
import { fillFields, pressButton } from '../support/interactions';

test('painting 5 cells and undoing once leaves 4 painted cells after reopening', async () => {
  await renderChartList();
  await pressButton('New chart');
  await fillFields({ Name: 'Cuff' });
  await pressButton('Create chart');
  await measureCanvas();

  for (let column = 0; column < 5; column++) await drawStroke(locateCell(column, 3, { chartSize: 20 }));
  await pressButton('Undo');
  await pressButton('Back');
  await pressButton('Cuff');

  expect(getCanvas()).toHaveAccessibleName('Chart of 20 stitches by 20 rows, 4 painted');
});
