import { screen } from '@testing-library/react-native';

import { createArchive } from '../../support/backups';
import { confirmImport } from '../../support/backupScreens';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

test('an import completes although its save unmounts the button', async () => {
  const { backupFiles, photoStore } = await renderApp();
  backupFiles.pickedBytes = createArchive();

  await pressButton('Restore from a backup');
  await confirmImport();

  expect(screen.getByText('Backup restored')).toBeVisible();
  expect(photoStore.listPhotoPaths()).toHaveLength(2);
});
