import { test } from '../support/fixtures';

async function openCounter(app, t, scenarioName = 'demo') {
  await app.openScenario(scenarioName);
  await app.openTab('projects');
  await app.pressRow(t('projects.keepCounting'));
}

test('counter at a reminder and at its target', async ({ app, t }) => {
  await openCounter(app, t);
  await app.captureState('counter-reminder');
  await app.pressButton(t('counter.edit'));
  await app.fillField(t('counter.fields.value'), '68');
  await app.captureState('counter-editor');
  await app.pressButton(t('common.save'));
  await app.captureState('counter-target');
});

test('counter panels', async ({ app, page, t }) => {
  test.skip(page.viewportSize().height <= 400, 'a split screen has no timer or second counter');
  await openCounter(app, t);
  await app.pressButton(t('time.startTimer'));
  await app.captureState('counter-timer');
  await app.pressRow('Right sleeve');
  await app.captureState('counter-second-menu');
});

test('counter without a target, history or reminders', async ({ app, t }) => {
  await app.openScenario('demo');
  await app.openTab('projects');
  await app.pressRow('Night Socks');
  await app.pressRow('First sock');
  await app.captureState('counter-plain');
  await app.pressButton(t('counter.history.title'));
  await app.captureState('counter-history-empty');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('counter.reminders.title'));
  await app.captureState('counter-reminders-empty');
});

test('counter with extreme values', async ({ app, t }) => {
  await openCounter(app, t, 'extreme');
  await app.captureState('counter-extreme');
  await app.pressRow('+');
  await app.captureState('counter-due-reminders');
});

test('counter in a split screen', async ({ app, page, t }) => {
  await page.setViewportSize({ width: page.viewportSize().width, height: 400 });
  await openCounter(app, t);
  await app.captureState('counter-split-screen');
});

test('counter reset', async ({ app, t }) => {
  await openCounter(app, t);
  await app.pressButton(t('counter.reset.action'));
  await app.captureState('counter-reset-dialog');
  await app.pressButton(t('counter.reset.confirm'));
  await app.captureState('counter-reset-undo');
});

test('counter deletion', async ({ app, t }) => {
  await openCounter(app, t);
  await app.pressButton(t('counter.edit'));
  await app.pressButton(t('common.delete'));
  await app.captureState('counter-delete-dialog');
});

test('counter sheets', async ({ app, t }) => {
  await openCounter(app, t);
  await app.pressButton(t('counter.history.title'));
  await app.captureState('counter-history');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('counter.reminders.title'));
  await app.captureState('counter-reminders');
  await app.pressRow('Decrease both ends');
  await app.captureState('counter-reminder-editor');
});
