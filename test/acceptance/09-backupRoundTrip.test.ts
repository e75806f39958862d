import { screen } from '@testing-library/react-native';

import { createPopulatedServices, readStoredState } from '../support/backups';
import { confirmImport, exportFromSettings, pickBackupInSettings } from '../support/backupScreens';
import { renderApp } from '../support/renderApp';

async function restoreIntoFreshInstall() {
  const originalServices = await renderApp({}, createPopulatedServices());
  await exportFromSettings();
  await screen.unmountAsync();

  const restoredServices = await renderApp();
  await pickBackupInSettings(restoredServices, originalServices.backupFiles.sharedFiles[0].bytes);
  await confirmImport();
  return { originalServices, restoredServices };
}

test('all records and photos return', async () => {
  const { originalServices, restoredServices } = await restoreIntoFreshInstall();

  expect(readStoredState(restoredServices)).toEqual(readStoredState(originalServices));
});

test('the stash shows both restored yarns', async () => {
  await restoreIntoFreshInstall();

  expect(screen.getByText('Moss Merino')).toBeVisible();
  expect(screen.getByText('雲朵 Mohair')).toBeVisible();
});
