import { test } from '../support/chartFixtures';

const LONG_NAME = 'Blanket'.padEnd(100, ' with nested diamonds');

test('chart list', async ({ app, t }) => {
  await app.openScenario('demo');
  await app.openTab('tools');
  await app.captureState('charts-hub');
  await app.pressRow(t('charts.title'));
  await app.captureState('charts-list');
  await app.pressButton(t('charts.menu.open', { name: 'Star yoke' }));
  await app.captureState('charts-menu');
  await app.pressButton(t('charts.menu.rename'));
  await app.captureState('charts-rename');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('charts.menu.open', { name: 'Star yoke' }));
  await app.pressButton(t('charts.menu.delete'));
  await app.captureState('charts-delete-dialog');
});

test('new chart of a project', async ({ app, t }) => {
  await app.openScenario('demo');
  await app.openTab('projects');
  await app.pressRow('Harbor Cardigan');
  await app.scrollToHeading(t('charts.section.title'));
  await app.captureState('charts-project-section');
  await app.pressButton(t('charts.section.add'));
  await app.captureState('charts-new');
  await app.fillField(t('charts.form.width'), '201');
  await app.pressButton(t('charts.form.create'));
  await app.captureState('charts-new-invalid');
  await app.pressRow('Harbor Cardigan');
  await app.captureState('charts-project-picker');
});

test('first chart, 4 × 4', async ({ app, charts, touch, t }) => {
  await charts.openList('empty');
  await app.captureState('charts-empty');
  const locateCell = await charts.createChart('Tiny check', 4);
  await app.captureState('charts-editor-blank');
  await touch.drawStroke(locateCell(0, 0), locateCell(3, 3));
  await app.pressButton(t('charts.palette.add'));
  await app.selectOption(t('colors.presets.snow'));
  await app.pressButton(t('common.done'));
  await touch.drawStroke(locateCell(3, 0), locateCell(0, 3));
  await app.captureState('charts-editor-4x4');
});

test('200 × 200 chart', async ({ app, charts, touch, t }) => {
  await charts.openList('demo');
  const locateCell = await charts.createChart(LONG_NAME, 200);
  for (const [colorIndex, radius] of [98, 78, 58, 38, 18].entries()) {
    const corners = [
      locateCell(100, 100 - radius),
      locateCell(100 + radius, 100),
      locateCell(100, 100 + radius),
      locateCell(100 - radius, 100),
    ];
    if (colorIndex > 0) await charts.pressSwatch(colorIndex);
    await app.selectOption(t('charts.tools.paint'));
    await touch.drawStroke(...corners, corners[0]);
    await app.selectOption(t('charts.tools.fill'));
    await touch.drawStroke(locateCell(100, 100));
  }
  await app.captureState('charts-editor-200x200');
  await touch.performPinch({ focalPoint: locateCell(60, 60), scale: 9, startSpan: 20 });
  await app.captureState('charts-editor-200x200-zoomed');
  await app.pressButton(t('common.back'));
  await app.captureState('charts-list-long-name');
});

test('chart editor', async ({ app, charts, page, touch, t }) => {
  await charts.openList('demo');
  const locateCell = await charts.openStarYoke();
  await charts.pressSwatch(2);
  await app.captureState('charts-editor');
  await touch.performPinch({ focalPoint: locateCell(10, 10), scale: 2.5 });
  await app.captureState('charts-editor-zoomed');
  await app.pressButton(t('charts.tools.fit'));
  await page.setViewportSize({ width: page.viewportSize().width, height: 400 });
  await app.captureState('charts-editor-split-screen');
});

test('palette', async ({ app, charts, t }) => {
  await charts.openList('demo');
  await charts.openStarYoke();
  await charts.pressSwatch(0);
  await app.captureState('charts-color-sheet');
  await app.pressButton(t('common.delete'));
  await app.captureState('charts-remove-color-dialog');
  await app.pressButton(t('charts.palette.remove'));
  for (let colorCount = 4; colorCount < 16; colorCount++) {
    await app.pressButton(t('charts.palette.add'));
    await app.pressButton(t('common.done'));
  }
  await app.pressButton(t('charts.palette.add'));
  await app.captureState('charts-palette-full');
});

test('failed save', async ({ app, charts, page, touch, t }) => {
  await charts.openList('demo');
  const locateCell = await charts.openStarYoke();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('localStorage quota exceeded', 'QuotaExceededError');
    };
  });
  await charts.pressSwatch(4);
  await touch.drawStroke(locateCell(0, 18), locateCell(20, 18));
  await app.captureState('charts-save-failed');
  await app.pressButton(t('common.back'));
  await app.captureState('charts-discard-dialog');
});
