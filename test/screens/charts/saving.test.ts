import { Skia } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';

import { drawStroke, getCanvas, locateCell, renderChartEditor } from '../../support/chartScreens';
import { pressButton } from '../../support/interactions';

async function renderUnsavedStroke() {
  const context = await renderChartEditor();
  context.repository.isFailing = true;
  await drawStroke(locateCell(0, 0));
  return context;
}

function queryProjectChartsHeading() {
  return screen.queryByRole('heading', { name: 'Charts' });
}

afterEach(() => jest.restoreAllMocks());

test('the header says Saved after a stroke', async () => {
  await renderChartEditor();

  await drawStroke(locateCell(0, 0));

  expect(screen.getByText('4 × 4 · Saved')).toBeVisible();
});

test('the thumbnail behind the editor is rendered once for several strokes', async () => {
  await renderChartEditor();
  const makeSurface = jest.spyOn(Skia.Surface, 'Make');

  for (let column = 0; column < 3; column++) await drawStroke(locateCell(column, 0));
  await pressButton('Back');

  expect(makeSurface).toHaveBeenCalledTimes(1);
});

test('Duplicate opens a copy that includes the latest stroke', async () => {
  await renderChartEditor();
  await drawStroke(locateCell(0, 0));

  await pressButton('More');
  await pressButton('Duplicate');

  expect(screen.getByRole('heading', { name: 'Star yoke copy' })).toBeVisible();
  expect(getCanvas()).toHaveAccessibleName(/, 1 painted$/);
});

describe('after a failed save', () => {
  test('the editor keeps the stroke and says Not saved', async () => {
    await renderUnsavedStroke();

    expect(getCanvas()).toHaveAccessibleName(/, 1 painted$/);
    expect(screen.getByText('4 × 4 · Not saved')).toBeVisible();
  });

  test('Retry saves the stroke', async () => {
    const { repository, getStoredRows } = await renderUnsavedStroke();
    repository.isFailing = false;

    await pressButton('Retry');

    expect(getStoredRows()[0]).toBe('0...');
    expect(screen.getByText('4 × 4 · Saved')).toBeVisible();
  });

  test('Back saves the stroke and leaves if storage has recovered', async () => {
    const { repository, getStoredRows } = await renderUnsavedStroke();
    repository.isFailing = false;

    await pressButton('Back');

    expect(getStoredRows()[0]).toBe('0...');
    expect(queryProjectChartsHeading()).toBeVisible();
  });

  test('Back and Keep editing returns to the unsaved stroke', async () => {
    await renderUnsavedStroke();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(getCanvas()).toHaveAccessibleName(/, 1 painted$/);
  });

  test('Back and Discard leaves the editor', async () => {
    await renderUnsavedStroke();

    await pressButton('Back');
    await pressButton('Discard');

    expect(queryProjectChartsHeading()).toBeVisible();
  });

  test('deleting the chart leaves without a second confirmation', async () => {
    const { repository } = await renderUnsavedStroke();
    await pressButton('More');
    await pressButton('Delete chart');
    repository.isFailing = false;

    await pressButton('Delete');

    expect(queryProjectChartsHeading()).toBeVisible();
  });
});
