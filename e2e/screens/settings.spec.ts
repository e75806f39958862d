import { test } from '../support/fixtures';

test('settings', async ({ app, t }) => {
  await app.openScenario('demo');
  await app.openTab('settings');
  await app.captureState('settings');
  await app.pressRow(t('settings.currencySymbol'));
  await app.captureState('settings-currency');
});

test('about and licenses', async ({ app, t }) => {
  await app.openScenario('empty');
  await app.openTab('settings');
  await app.pressButton(t('about.title'));
  await app.captureState('settings-about');
  await app.pressButton(t('about.libraries'));
  await app.captureState('settings-licenses');
  await app.pressRow('@gorhom/portal');
  await app.captureState('settings-license-text');
});
