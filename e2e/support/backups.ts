import { readFileSync } from 'node:fs';
import path from 'node:path';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { ROOT_DIRECTORY } from './config';

export function readSampleBackup(fileName) {
  return readFileSync(path.join(ROOT_DIRECTORY, 'test/fixtures/backups', fileName));
}

/** Returns valid.zip with language=auto, so that importing it keeps the language under test. */
export function createAutoLanguageBackup() {
  const files = unzipSync(readSampleBackup('valid.zip'));
  const content = JSON.parse(strFromU8(files['data.json']));
  content.settings[0].language = 'auto';
  return zipSync({ ...files, 'data.json': strToU8(JSON.stringify(content)) });
}

/** Presses the button whose name includes `buttonName` and gives `bytes` to the file chooser. */
export async function chooseFile(page, buttonName, bytes) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  await fileChooser.setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(bytes) });
}

export async function importFromSettings({ app, page, t }, bytes) {
  await app.openTab('settings');
  await chooseFile(page, t('backup.import.action'), bytes);
  await app.pressButton(t('backup.import.confirm'));
  await app.getText(t('backup.import.done')).waitFor();
}

export async function downloadBackup({ app, page, t }) {
  await app.openTab('settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressRow(t('backup.export.action')),
  ]);
  return download;
}
