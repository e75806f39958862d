import { test } from '../support/fixtures';

test('settings', async ({ app, t }) => {
  await app.openScenario('demo');
  await app.openTab('settings');
  await app.captureState('settings');
  await app.pressRow(t('settings.currencySymbol'));
  await app.captureState('settings-currency');
});
