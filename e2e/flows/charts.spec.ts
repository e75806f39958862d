import { expect, test } from '../support/chartFixtures';

const MOSS_CHANNELS = [127, 155, 99];
const EMPTY_CHANNELS = [230, 237, 224];
/** The ruler font loads after the editor mounts, which causes a commit. */
const FONT_LOAD_DELAY_MS = 2000;

let locateCell;

/** Returns the [column, row] of each painted cell of the only stored chart. */
function readPaintedCells(page) {
  return page.evaluate(() => {
    const chartKey = Object.keys(localStorage).find((key) => key.includes('pixelChart:'));
    const { cells, width } = JSON.parse(localStorage.getItem(chartKey));
    return cells.flatMap((cell, index) => (cell === -1 ? [] : [[index % width, Math.floor(index / width)]]));
  });
}

/** Returns the rendered RGB channels of a cell of the fitted chart, between its center dot and its grid lines. */
async function readCellColor(page, column, row) {
  const png = await page.screenshot({
    clip: { ...locateCell(column + 0.25, row + 0.25), width: 1, height: 1 },
  });
  return page.evaluate(
    async (bytes) => {
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)])), 0, 0);
      return [...context.getImageData(0, 0, 1, 1).data.slice(0, 3)];
    },
    [...png],
  );
}

/** Runs in the page. React reports each commit to the DevTools hook, in a production build too. */
function installCommitCounter() {
  window.commitCount = 0;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => window.commitCount++,
  };
}

async function countCommits(page, performGesture) {
  await page.waitForTimeout(FONT_LOAD_DELAY_MS);
  const initialCount = await page.evaluate(() => window.commitCount);
  expect(initialCount).toBeGreaterThan(0);
  await performGesture();
  return (await page.evaluate(() => window.commitCount)) - initialCount;
}

test.beforeEach(async ({ charts, page }) => {
  await page.addInitScript(installCommitCounter);
  await charts.openList('empty');
  locateCell = await charts.createChart('Cuff', 20);
});

test('tapped cells are drawn again after a reload', async ({ app, page, touch }) => {
  await touch.drawStroke(locateCell(0, 0));
  await touch.drawStroke(locateCell(19, 19));
  await expect.poll(() => readPaintedCells(page)).toHaveLength(2);

  await page.reload();
  await app.openTab('tools');
  await app.pressRow('Pixel charts');
  await app.pressRow('Cuff');

  await expect.poll(() => readCellColor(page, 0, 0)).toEqual(MOSS_CHANNELS);
  await expect.poll(() => readCellColor(page, 19, 19)).toEqual(MOSS_CHANNELS);
});

test('a drag of one move event paints the whole row', async ({ page, touch }) => {
  await touch.drawStroke(locateCell(0, 7), locateCell(19, 7));

  await expect
    .poll(() => readPaintedCells(page))
    .toEqual(Array.from({ length: 20 }, (_, column) => [column, 7]));
});

test('a stroke is drawn before the touch ends', async ({ page, touch }) => {
  await touch.dispatchTouches('touchStart', [locateCell(2, 2)]);
  await touch.dispatchTouches('touchMove', [locateCell(8, 2)]);

  await expect.poll(() => readCellColor(page, 5, 2)).toEqual(MOSS_CHANNELS);
});

test('Fill stops at a painted line', async ({ app, page, touch }) => {
  await touch.drawStroke(locateCell(0, 3), locateCell(19, 3));

  await app.selectOption('Fill');
  await touch.drawStroke(locateCell(5, 0));

  await expect.poll(() => readPaintedCells(page)).toHaveLength(80);
});

test('a second touch removes the cell that the first touch drew', async ({ page, touch }) => {
  await touch.dispatchTouches('touchStart', [locateCell(2, 2)]);
  await expect.poll(() => readCellColor(page, 2, 2)).toEqual(MOSS_CHANNELS);

  await touch.dispatchTouches('touchStart', [locateCell(2, 2), locateCell(12, 12)]);

  await expect.poll(() => readCellColor(page, 2, 2)).toEqual(EMPTY_CHANNELS);
});

test('a pinch zooms about its focal point', async ({ page, touch }) => {
  await touch.performPinch({ focalPoint: locateCell(5, 6), scale: 3 });

  await touch.drawStroke(locateCell(5, 6), locateCell(8, 6));

  await expect
    .poll(() => readPaintedCells(page))
    .toEqual([
      [5, 6],
      [6, 6],
    ]);
});

test('two touches pan the chart', async ({ page, touch }) => {
  await touch.performPinch({ focalPoint: locateCell(5, 6), endFocalPoint: locateCell(12, 10) });

  await touch.drawStroke(locateCell(12, 10));

  await expect.poll(() => readPaintedCells(page)).toEqual([[5, 6]]);
});

test('Fit restores the whole chart after a pinch', async ({ app, page, touch }) => {
  await touch.drawStroke(locateCell(19, 19));
  await touch.performPinch({ focalPoint: locateCell(5, 6), scale: 3 });
  await expect.poll(() => readCellColor(page, 19, 19)).not.toEqual(MOSS_CHANNELS);

  await app.pressButton('Fit');

  await expect.poll(() => readCellColor(page, 19, 19)).toEqual(MOSS_CHANNELS);
});

test('a pinch with a pan causes no React commit', async ({ page, touch }) => {
  const commitCount = await countCommits(page, () =>
    touch.performPinch({ focalPoint: locateCell(5, 6), endFocalPoint: locateCell(12, 10), scale: 3 }),
  );

  expect(commitCount).toBe(0);
});

test('a drag across 20 cells causes no React commit before it ends', async ({ page, touch }) => {
  const commitCount = await countCommits(page, async () => {
    await touch.dispatchTouches('touchStart', [locateCell(0, 0)]);
    for (let row = 1; row < 20; row++) await touch.dispatchTouches('touchMove', [locateCell(0, row)]);
    await expect.poll(() => readCellColor(page, 0, 19)).toEqual(MOSS_CHANNELS);
  });

  expect(commitCount).toBe(0);
});
