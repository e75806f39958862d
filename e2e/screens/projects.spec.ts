import { test } from '../support/fixtures';

const STATUSES = ['active', 'planned', 'finished', 'frogged'];

async function openProject(app, name, scenarioName = 'demo') {
  await app.openScenario(scenarioName);
  await app.openTab('projects');
  await app.pressRow(name);
}

for (const scenarioName of ['demo', 'empty']) {
  test(`project list segments in the ${scenarioName} scenario`, async ({ app, t }) => {
    await app.openScenario(scenarioName);
    await app.openTab('projects');
    for (const status of STATUSES) {
      await app.selectOption(t(`projects.status.${status}`));
      await app.captureState(`projects-list-${scenarioName}-${status}`);
    }
  });
}

for (const scenarioName of ['demo', 'extreme']) {
  test(`project detail in the ${scenarioName} scenario`, async ({ app, t }) => {
    await openProject(app, 'Harbor Cardigan', scenarioName);
    await app.captureState(`projects-detail-${scenarioName}`);
    await app.scrollToHeading(t('projects.measurements.title'));
    await app.captureState(`projects-detail-${scenarioName}-scrolled`);
  });
}

test('project list with extreme values', async ({ app }) => {
  await app.openScenario('extreme');
  await app.openTab('projects');
  await app.captureState('projects-list-extreme');
});

test('project editor', async ({ app, t }) => {
  await app.openScenario('empty');
  await app.openTab('projects');
  await app.pressButton(t('projects.startProject'));
  await app.captureState('projects-editor');
  await app.fillField(t('projects.fields.needle'), '4');
  await app.pressRow(t('common.notSet'));
  await app.captureState('projects-editor-calendar');
  await app.fillField(t('projects.fields.finishDate'), '2020-01-01');
  await app.pressButton(t('common.done'));
  await app.pressButton(t('common.save'));
  await app.captureState('projects-editor-invalid');
  await app.pressButton(t('common.close'));
  await app.captureState('projects-editor-discard');
});

test('planned project with empty sections', async ({ app, t }) => {
  await app.openScenario('demo');
  await app.openTab('projects');
  await app.selectOption(t('projects.status.planned'));
  await app.pressRow('Orchard Vest');
  await app.captureState('projects-detail-planned');
});

test('frogging', async ({ app, t }) => {
  await openProject(app, 'Harbor Cardigan');
  await app.pressRow(t('projects.status.active'));
  await app.captureState('projects-status-menu');
  await app.selectOption(t('projects.status.frogged'));
  await app.captureState('projects-frog-sheet');
});

test('project deletion', async ({ app, t }) => {
  await openProject(app, 'Harbor Cardigan');
  await app.pressButton(t('common.more'));
  await app.captureState('projects-menu');
  await app.pressButton(t('projects.deleteProject'));
  await app.captureState('projects-delete-dialog');
});

test('finish summary', async ({ app, t }) => {
  await openProject(app, 'Harbor Cardigan');
  await app.pressButton(t('projects.markFinished'));
  await app.captureState('projects-summary');
  await app.pressButton(t('usage.weighLeftovers'));
  await app.captureState('usage-leftovers');
  await app.pressRow('Moss Merino');
  await app.fillField(t('usage.scaleGrams'), '34');
  await app.captureState('usage-leftover-sheet');
});

test('yarn used sheet', async ({ app, t }) => {
  await openProject(app, 'Ember Hat');
  await app.pressButton(t('usage.add'));
  await app.captureState('usage-picker');
  await app.pressRow('Moss Merino');
  await app.fillField(t('usage.gramsUsed'), '62');
  await app.captureState('usage-over-used');
});

test('yarn picker with an empty stash', async ({ app, t }) => {
  await app.openScenario('empty');
  await app.openTab('projects');
  await app.pressButton(t('projects.startProject'));
  await app.fillField(t('common.name'), 'Ember Hat');
  await app.pressButton(t('common.save'));
  await app.pressButton(t('usage.add'));
  await app.captureState('usage-picker-empty');
});

test('measurement and money sheets', async ({ app, t }) => {
  await openProject(app, 'Harbor Cardigan');
  await app.pressRow('Chest');
  await app.captureState('projects-measurement-sheet');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('money.addCost'));
  await app.pressButton(t('common.save'));
  await app.captureState('money-cost-sheet-invalid');
  await app.pressButton(t('common.close'));
  await app.pressRow(t('money.estimatedValue'));
  await app.captureState('money-value-sheet');
});

test('missing price and failed save', async ({ app, page, t }) => {
  await openProject(app, 'Night Socks');
  await app.scrollToHeading(t('money.title'));
  await app.captureState('money-missing-price');
  await app.pressButton(t('money.addPrice'));
  await app.fillField(t('money.pricePerSkein'), '9.5');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('storage quota exceeded', 'QuotaExceededError');
    };
  });
  await app.pressButton(t('common.save'));
  await app.captureState('money-save-failed');
});
