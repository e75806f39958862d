import { test } from '../support/fixtures';

test('empty stash and new yarn', async ({ app, t }) => {
  await app.openScenario('empty');
  await app.captureState('stash-empty');
  await app.pressButton(t('stash.addYarn'));
  await app.captureState('yarn-editor-new');
  await app.pressButton(t('common.save'));
  await app.captureState('yarn-editor-invalid');
  await app.pressButton(t('stash.editor.pickColor'));
  await app.selectOption(t('colors.presets.rust'));
  await app.captureState('yarn-color-sheet');
});

test('stash list', async ({ app, page, t }) => {
  await app.openScenario('demo');
  await app.captureState('stash-list');
  await app.pressButton(t('stash.sort.title'));
  await app.captureState('stash-sort-menu');
  await app.selectOption(t('stash.sort.nameAscending'));
  await app.pressButton(t('stash.fields.weightClass'));
  await page.getByRole('checkbox', { name: t('common.weightClass.fingering') }).click();
  await app.captureState('stash-weight-filter');
  await app.pressButton(t('common.done'));
  await app.fillField(t('common.search'), 'cashmere');
  await app.captureState('stash-no-matches');
});

test('yarn detail', async ({ app, t }) => {
  await app.openScenario('demo');
  await app.pressRow('Moss Merino');
  await app.captureState('yarn-detail');
  await app.scrollToHeading(t('stash.detail.details'));
  await app.captureState('yarn-detail-scrolled');
  await app.pressButton(t('common.back'));
  await app.selectOption(t('stash.filters.usedUp'));
  await app.pressRow('Night Sock');
  await app.captureState('yarn-detail-over-used');
});

test('yarn editor', async ({ app, t }) => {
  await app.openScenario('demo');
  await app.pressRow('Moss Merino');
  await app.pressButton(t('stash.editYarn'));
  await app.captureState('yarn-editor');
  await app.pressButton(t('stash.fiber.remove', { position: 3 }));
  await app.pressButton(t('common.save'));
  await app.captureState('yarn-editor-fiber-total');
  await app.pressButton(t('stash.fiber.add'));
  await app.captureState('yarn-editor-fiber-suggestions');
  await app.pressButton(t('stash.deleteYarn'));
  await app.captureState('yarn-delete-dialog');
});

test('extreme values', async ({ app, t }) => {
  await app.openScenario('extreme');
  await app.captureState('stash-extreme');
  await app.pressRow('Moss Merino');
  await app.captureState('yarn-detail-extreme');
});
