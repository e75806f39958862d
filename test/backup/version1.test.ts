// The fixtures are frozen. After a format change, add a migration instead of regenerating them.

import expectedDatabase from '../fixtures/version1/database.json';
import { createPhotoBytes, readBackupFixture, readImportedState } from '../support/backups';

test('a version 1 backup imports with every record and photo', async () => {
  const state = await readImportedState(readBackupFixture('../version1/backup.zip'));

  expect(state).toMatchObject({
    ...expectedDatabase,
    photos: expectedDatabase.photos.map(({ filePath, ...photo }) => ({
      ...photo,
      bytes: [...createPhotoBytes(filePath)],
    })),
    settings: { ...expectedDatabase.settings, runningTimer: null },
  });
});
