import { chooseFile, createAutoLanguageBackup } from '../support/backups';
import { test } from '../support/fixtures';

async function restartWithStoredValue({ app, page }, key, value) {
  await app.openScenario('demo');
  for (const storeId of ['replica-a', 'replica-b']) {
    await page.evaluate((entry) => localStorage.setItem(...entry), [`woolsage/${storeId}/${key}`, value]);
  }
  await app.restartApp();
}

test('damaged data', async ({ app, page, t }) => {
  await restartWithStoredValue({ app, page }, 'yarns', '[{');
  await app.captureState('recovery-damaged');
  await chooseFile(page, t('backup.import.action'), createAutoLanguageBackup());
  await app.captureState('recovery-import');
  await app.pressButton(t('backup.import.confirm'));
  await app.getText('Moss Merino').waitFor();
});

test('data of a newer version', async ({ app, page, t }) => {
  await restartWithStoredValue({ app, page }, 'schemaVersion', '2');
  await app.captureState('recovery-newer-version');
  await app.pressButton(t('recovery.startEmpty.action'));
  await app.captureState('recovery-start-empty');
  await app.pressButton(t('recovery.startEmpty.confirm'));
  await app.getText(t('stash.empty.title')).waitFor();
});

test.describe('render error', () => {
  test.use({ expectedErrorPattern: /TypeError: .*null/ });

  test('error screen', async ({ app, page, t }) => {
    await restartWithStoredValue({ app, page }, 'yarns', '[null]');
    await app.getText(t('recovery.error.title')).waitFor();
    await app.captureState('recovery-render-error');
  });
});
