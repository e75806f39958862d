import { test } from '../support/fixtures';

test.beforeEach(async ({ app, page, t }) => {
  await page.clock.setSystemTime('2027-01-08T21:00:00');
  await app.openScenario('demo');
  await app.openTab('projects');
  await app.pressRow('Harbor Cardigan');
  await app.pressButton(t('time.startTimer'));
  await page.clock.setSystemTime('2027-01-08T21:24:10');
  await page
    .getByText(/^0:24:/)
    .first()
    .waitFor({ state: 'attached' });
});

test('time log', async ({ app, t }) => {
  await app.pressButton(t('time.timeLog'));
  await app.captureState('time-log');
  await app.pressButton(t('time.stopAndSave'));
  await app.captureState('time-log-stopped');
  await app.pressRow(t('common.yesterday'));
  await app.captureState('time-entry-sheet');
  await app.pressButton(t('common.delete'));
  await app.captureState('time-entry-deleted');
});

test('timer bar and second timer', async ({ app, t }) => {
  await app.pressButton(t('common.back'));
  await app.captureState('time-bar');
  await app.pressRow('Ember Hat');
  await app.pressButton(t('time.startTimer'));
  await app.captureState('time-switch-dialog');
});

test('forgotten timer', async ({ app, page, t }) => {
  await app.pressButton(t('counter.incrementNamed', { step: 1, label: 'Left sleeve' }));
  await page.clock.setSystemTime('2027-01-09T07:00:00');
  await app.pressButton(t('projects.markFinished'));
  await app.captureState('time-still-running-dialog');
  await app.pressButton(t('time.stopAndSave'));
  await app.captureState('time-review-dialog');
});
