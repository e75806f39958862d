import { fireEventAsync, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { failFileOperation } from '../../fakes/backupFiles';
import { createRunningTimerSettings } from '../../fixtures/completeDatabase';
import { createPopulatedServices } from '../../support/backups';
import { exportFromSettings, suspendSecondCall } from '../../support/backupScreens';
import { openTab, pressButton, pressElement } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

let services;

beforeEach(() => {
  jest.clearAllMocks();
  services = createPopulatedServices();
});

async function startExport() {
  await renderApp({}, services);
  await exportFromSettings();
}

test('the file goes to the share sheet', async () => {
  await startExport();

  expect(services.backupFiles.sharedFiles).toMatchObject([{ fileName: 'woolsage-backup-2027-01-08.zip' }]);
});

test('nothing claims that a shared file was saved', async () => {
  await startExport();

  expect(screen.queryByText(/saved/i)).toBeNull();
});

test('a double press exports once', async () => {
  await renderApp({}, services);
  await openTab('Settings');
  const exportRow = screen.getByRole('button', { name: 'Export backup' });

  await fireEventAsync.press(exportRow);
  await pressElement(exportRow);

  expect(services.backupFiles.sharedFiles).toHaveLength(1);
});

test('a running timer keeps running', async () => {
  services.repository.saveChanges({ settings: createRunningTimerSettings() });

  await startExport();

  expect(services.repository.loadDatabase().settings).toEqual(createRunningTimerSettings());
});

test('a missing photo is reported before the file is shared', async () => {
  services.photoStore.files.delete('photos/yarn.jpg');
  await startExport();
  expect(screen.getByText('1 photo is missing from this phone and was left out.')).toBeVisible();

  await pressButton('Share');

  expect(services.backupFiles.sharedFiles).toHaveLength(1);
});

test.each([
  ['write', 'Not enough space'],
  ['share', 'The backup could not be shared. Please try again.'],
])('a failed %s shows "%s"', async (operation, expectedText) => {
  failFileOperation(services.backupFiles, operation);

  await startExport();

  expect(screen.getByText(expectedText)).toBeVisible();
});

describe('during the export', () => {
  let resumeExport;

  beforeEach(async () => {
    resumeExport = suspendSecondCall(services.photoStore, 'readPhoto');
    await startExport();
  });

  test('the progress counts photos', () => {
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ text: '1 of 2 photos' });
  });

  test('the screen stays awake until the end', async () => {
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();

    await resumeExport();

    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  test('Cancel shares nothing and says so', async () => {
    await pressButton('Cancel');
    await resumeExport();

    expect(services.backupFiles.sharedFiles).toEqual([]);
    expect(screen.getByText('Export canceled. No backup was made.')).toBeVisible();
  });
});

describe('with canSaveToDirectory', () => {
  beforeEach(async () => {
    services.backupFiles.canSaveToDirectory = true;
    await startExport();
  });

  test('Save to folder saves the file and confirms it', async () => {
    await pressButton('Save to folder');

    expect(services.backupFiles.savedFiles).toHaveLength(1);
    expect(screen.getByText('Backup saved to your folder')).toBeVisible();
  });

  test('a shared file can still be saved', async () => {
    await pressButton('Share');
    await pressButton('Save to folder');

    expect(services.backupFiles.savedFiles).toEqual([services.backupFiles.sharedFiles[0]]);
  });

  test('canceling the directory picker returns to the choice', async () => {
    services.backupFiles.isDirectoryPicked = false;

    await pressButton('Save to folder');

    expect(screen.getByRole('heading', { name: 'Your backup is ready' })).toBeVisible();
  });

  test('a failed save is reported with the choice still open', async () => {
    failFileOperation(services.backupFiles, 'save');

    await pressButton('Save to folder');

    expect(screen.getByText(/could not be saved there/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save to folder' })).toBeVisible();
  });
});
