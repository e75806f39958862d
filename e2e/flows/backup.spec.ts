import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';

import { downloadBackup, importFromSettings, readSampleBackup } from '../support/backups';
import { expect, test } from '../support/fixtures';

/** Returns the tables of a download, with each photo's bytes instead of its generated filePath. */
async function readTables(download) {
  const files = unzipSync(readFileSync(await download.path()));
  const { exportedAt: _exportedAt, ...tables } = JSON.parse(strFromU8(files['data.json']));
  const photos = tables.photos.map(({ filePath, ...photo }) => ({ ...photo, bytes: [...files[filePath]] }));
  return { ...tables, photos };
}

test.beforeEach(async ({ app, page, t }) => {
  await page.clock.setSystemTime('2027-01-08T12:00:00');
  await app.openScenario('empty');
  await importFromSettings({ app, page, t }, readSampleBackup('valid.zip'));
});

test('the download is a dated file that unzip -t accepts', async ({ app, page, t }) => {
  const download = await downloadBackup({ app, page, t });

  expect(download.suggestedFilename()).toBe('woolsage-backup-2027-01-08.zip');
  expect(execFileSync('unzip', ['-t', await download.path()], { encoding: 'utf8' })).toContain('No errors');
});

test('all records and photos return after the app data is deleted', async ({ app, page, t }) => {
  const download = await downloadBackup({ app, page, t });
  await app.openScenario('empty');

  await importFromSettings({ app, page, t }, readFileSync(await download.path()));
  await page.reload();

  await expect(app.getText('Cloud Mohair')).toBeVisible();
  const restoredTables = await readTables(await downloadBackup({ app, page, t }));
  expect(restoredTables.photos).toHaveLength(2);
  expect(restoredTables).toEqual(await readTables(download));
});
