import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { MAX_DATA_FILE_BYTES } from '@/backup/limits';

import { patchCentralHeader } from '../../test/fixtures/zipPatches';
import {
  chooseFile,
  createAutoLanguageBackup,
  importFromSettings,
  readSampleBackup,
} from '../support/backups';
import { test } from '../support/fixtures';

const VALID_BACKUP = createAutoLanguageBackup();

const INVALID_BACKUPS = {
  notBackup: strToU8('%PDF-1.7'),
  damaged: readSampleBackup('invalid-truncated.zip'),
  newerVersion: readSampleBackup('invalid-newer-version.zip'),
  tooLarge: patchCentralHeader(VALID_BACKUP, 'data.json', { size: 100_000_000 }),
  unsupportedZip: patchCentralHeader(VALID_BACKUP, 'data.json', { flags: 1 }),
  unsupportedEncoding: zipSync({
    'data.json': Buffer.from(`\uFEFF${strFromU8(unzipSync(VALID_BACKUP)['data.json'])}`, 'utf16le'),
  }),
};

/** `promiseState` is the final state of the second read: 'pending' or 'rejected'. */
function disruptSecondPhotoRead(page, promiseState) {
  return page.evaluate((isRejected) => {
    const readBlob = Blob.prototype.arrayBuffer;
    let readCount = 0;
    Blob.prototype.arrayBuffer = function () {
      if (++readCount !== 2) return readBlob.call(this);
      return isRejected ? Promise.reject(new Error('injected failure')) : new Promise(() => {});
    };
  }, promiseState === 'rejected');
}

test.describe('import', () => {
  test.beforeEach(({ app }) => app.openScenario('demo'));

  test('confirmation', async ({ app, page, t }) => {
    await app.openTab('settings');
    await app.scrollToHeading(t('backup.title'));
    await app.captureState('backup-section');
    await chooseFile(page, t('backup.import.action'), VALID_BACKUP);
    await app.captureState('backup-import-confirmation');
    await app.pressButton(t('backup.import.confirm'));
    await app.getText(t('backup.import.done')).waitFor();
    await app.captureState('backup-import-done');
  });

  test('warnings', async ({ app, page, t }) => {
    await app.openTab('projects');
    await app.pressRow('Harbor Cardigan');
    await app.pressButton(t('time.startTimer'));
    await app.pressButton(t('common.back'));
    await app.openTab('settings');
    await chooseFile(page, t('backup.import.action'), readSampleBackup('valid-missing-photo.zip'));
    await app.captureState('backup-import-warnings');
  });

  test('validation', async ({ app, page, t }) => {
    await app.openTab('settings');
    await page.evaluate(() => {
      File.prototype.arrayBuffer = () => new Promise(() => {});
    });
    await chooseFile(page, t('backup.import.action'), VALID_BACKUP);
    await app.getText(t('backup.import.validating')).waitFor();
    await app.captureState('backup-import-validating');
  });

  test('progress', async ({ app, page, t }) => {
    await app.openTab('settings');
    await chooseFile(page, t('backup.import.action'), VALID_BACKUP);
    // A photo write that never completes keeps the progress on screen.
    await page.evaluate(
      () => void Object.defineProperty(IDBTransaction.prototype, 'oncomplete', { set() {} }),
    );
    await app.pressButton(t('backup.import.confirm'));
    await app.captureState('backup-import-progress');
  });

  test('invalid files', async ({ app, page, t }) => {
    await app.openTab('settings');
    for (const [reason, bytes] of Object.entries(INVALID_BACKUPS)) {
      await chooseFile(page, t('backup.import.action'), bytes);
      await app.getText(t(`backup.import.failure.${reason}`)).waitFor();
      await app.captureState(`backup-import-${reason}`);
      await app.pressButton(t('common.close'));
    }
    await chooseFile(page, t('backup.import.action'), readSampleBackup('invalid-reference.zip'));
    await app.captureState('backup-import-invalidValue');
  });

  test('full disk', async ({ app, page, t }) => {
    await app.openTab('settings');
    await chooseFile(page, t('backup.import.action'), VALID_BACKUP);
    await page.evaluate(() => {
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('injected failure', 'QuotaExceededError');
      };
    });
    await app.pressButton(t('backup.import.confirm'));
    await app.getText(t('backup.diskFullTitle')).waitFor();
    await app.captureState('backup-import-diskFull');
  });

  test.describe('read error', () => {
    test.use({ expectedErrorPattern: /injected failure/ });

    test('unreadable file', async ({ app, page, t }) => {
      await app.openTab('settings');
      await page.evaluate(() => {
        File.prototype.arrayBuffer = () => Promise.reject(new Error('injected failure'));
      });
      await chooseFile(page, t('backup.import.action'), VALID_BACKUP);
      await app.getText(t('backup.import.failure.unexpected')).waitFor();
      await app.captureState('backup-import-unexpected');
    });
  });
});

async function openSettingsWithPhotos({ app, page, t }) {
  await app.openScenario('empty');
  await importFromSettings({ app, page, t }, VALID_BACKUP);
  await app.restartApp();
  await app.openTab('settings');
}

test.describe('export on iOS', () => {
  test.use({ expectedErrorPattern: /injected failure/ });
  test.beforeEach(openSettingsWithPhotos);

  test('missing photo', async ({ app, page, t }) => {
    await disruptSecondPhotoRead(page, 'rejected');
    await app.pressRow(t('backup.export.action'));
    await app.getText(t('backup.export.missingPhotos', { count: 1 })).waitFor();
    await app.captureState('backup-export-missing-photo-ios');
  });

  test('size limit', async ({ app, page, t }) => {
    await page.evaluate((byteCount) => {
      TextEncoder.prototype.encode = () => new Uint8Array(byteCount);
    }, MAX_DATA_FILE_BYTES + 1);
    await app.pressRow(t('backup.export.action'));
    await app.getText(t('backup.export.failure.tooLarge')).waitFor();
    await app.captureState('backup-export-tooLarge');
  });

  test('unexpected error', async ({ app, page, t }) => {
    await page.evaluate(() => {
      TextEncoder.prototype.encode = () => {
        throw new Error('injected failure');
      };
    });
    await app.pressRow(t('backup.export.action'));
    await app.getText(t('backup.export.failure.unexpected')).waitFor();
    await app.captureState('backup-export-unexpected');
  });
});

test.describe('export on Android', () => {
  test.use({ userAgent: 'Mozilla/5.0 (Linux; Android 15) Chrome/140.0 Mobile' });
  test.beforeEach(openSettingsWithPhotos);

  test('progress', async ({ app, page, t }) => {
    await disruptSecondPhotoRead(page, 'pending');
    await app.pressRow(t('backup.export.action'));
    await app.captureState('backup-export-progress');
  });

  test('destination', async ({ app, t }) => {
    await app.pressRow(t('backup.export.action'));
    await app.captureState('backup-export-ready');
    await app.pressButton(t('backup.export.saveToDirectory'));
    await app.captureState('backup-export-saved');
  });

  test('missing photo', async ({ app, page, t }) => {
    await disruptSecondPhotoRead(page, 'rejected');
    await app.pressRow(t('backup.export.action'));
    await app.getText(t('backup.export.missingPhotos', { count: 1 })).waitFor();
    await app.captureState('backup-export-missing-photo');
  });

  test('full disk', async ({ app, page, t }) => {
    await page.evaluate(() => {
      window.Blob = function (parts) {
        if (parts) throw new DOMException('injected failure', 'QuotaExceededError');
      };
    });
    await app.pressRow(t('backup.export.action'));
    await app.getText(t('backup.diskFullTitle')).waitFor();
    await app.captureState('backup-export-diskFull');
  });
});
