import { screen } from '@testing-library/react-native';

import { failFileOperation } from '../../fakes/backupFiles';
import { createRunningTimerSettings } from '../../fixtures/completeDatabase';
import { createProjectFixture, createSettingsFixture, createYarnFixture } from '../../fixtures/records';
import { patchCentralHeader } from '../../fixtures/zipPatches';
import { createArchive, createDataFile, readBackupFixture } from '../../support/backups';
import {
  confirmImport,
  pickBackup,
  pickBackupInSettings,
  suspendSecondCall,
} from '../../support/backupScreens';
import { getTab, openTab, pressButton, selectOption } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

async function renderWithPickedBackup(bytes = createArchive(), tables = {}) {
  const services = await renderApp(tables);
  await pickBackupInSettings(services, bytes);
  return services;
}

function expectRefusal(causePattern) {
  expect(screen.getByRole('heading', { name: 'This backup could not be read' })).toBeVisible();
  expect(screen.getByText(causePattern)).toBeVisible();
}

describe('the confirmation', () => {
  test('shows the local date of the backup', async () => {
    await renderWithPickedBackup(createArchive({ exportedAt: '2026-12-29T03:30:00.000Z' }));

    expect(screen.getByText('This backup from Dec 28, 2026 replaces what is on this phone.')).toBeVisible();
  });

  test('compares the counts', async () => {
    await renderWithPickedBackup(createArchive(), { yarns: [createYarnFixture()] });

    expect(screen.getByLabelText('Yarns: 1 now, 2 in the backup')).toBeVisible();
    expect(screen.getByLabelText('Charts: 0 now, 1 in the backup')).toBeVisible();
  });

  test('warns of a missing photo', async () => {
    await renderWithPickedBackup(readBackupFixture('valid-missing-photo.zip'));

    expect(screen.getByText(/^1 photo is missing from this backup/)).toBeVisible();
  });

  test('warns of a running timer', async () => {
    await renderWithPickedBackup(createArchive(), {
      projects: [createProjectFixture()],
      settings: createRunningTimerSettings(),
    });

    expect(screen.getByText('The timer running for Harbor Cardigan will be lost.')).toBeVisible();
  });

  test('writes nothing after Cancel', async () => {
    const { repository, photoStore } = await renderWithPickedBackup();

    await pressButton('Cancel');

    expect(repository.writeCount).toBe(0);
    expect(photoStore.listPhotoPaths()).toEqual([]);
  });

  test.each(['Cancel', 'Replace all'])('discards the temporary copy after %s', async (buttonName) => {
    const { backupFiles } = await renderWithPickedBackup();

    await pressButton(buttonName);

    expect(backupFiles.temporaryFiles.size).toBe(0);
  });
});

describe('a completed import', () => {
  test('opens the stash', async () => {
    await renderWithPickedBackup();

    await confirmImport();

    expect(getTab('Stash')).toBeSelected();
  });

  test('resets the state of the other screens', async () => {
    const services = await renderApp({ projects: [createProjectFixture()] });
    await openTab('Projects');
    await selectOption('Frogged');
    await pickBackupInSettings(services, createArchive());

    await confirmImport();
    await openTab('Projects');

    expect(screen.getByRole('radio', { name: 'Active' })).toBeChecked();
  });

  test('is confirmed in the imported language', async () => {
    await renderWithPickedBackup(
      createArchive({ settings: [createSettingsFixture({ language: 'zhHant' })] }),
    );

    await confirmImport();

    expect(screen.getByText('備份已還原')).toBeVisible();
  });
});

test('a file can be picked after the picker was canceled', async () => {
  const services = await renderWithPickedBackup(null);

  await pickBackup(services, createArchive());

  expect(screen.getByRole('heading', { name: 'Replace everything?' })).toBeVisible();
});

test('Cancel during the extraction changes nothing and says so', async () => {
  const { repository, photoStore } = await renderWithPickedBackup();
  const resumeImport = suspendSecondCall(photoStore, 'writePhoto');
  await confirmImport();

  await pressButton('Cancel');
  await resumeImport();

  expect(repository.writeCount).toBe(0);
  expect(screen.getByText('Import canceled. Nothing was changed.')).toBeVisible();
});

test.each([
  [/not a Woolsage backup/, createDataFile()],
  [/damaged or incomplete/, readBackupFixture('invalid-truncated.zip')],
  [/counters\[0]\.projectId is missing or not valid/, readBackupFixture('invalid-reference.zip')],
  [/made by a newer version/, readBackupFixture('invalid-newer-version.zip')],
  [/too large/, patchCentralHeader(createArchive(), 'data.json', { size: 100_000_000 })],
])('a refusal names its cause: %s', async (causePattern, bytes) => {
  await renderWithPickedBackup(bytes);

  expectRefusal(causePattern);
});

test('a damaged photo is refused after the confirmation', async () => {
  await renderWithPickedBackup(readBackupFixture('invalid-photo-crc.zip'));

  await confirmImport();

  expectRefusal(/damaged or incomplete/);
});

test('a file that cannot be opened is not called damaged', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await renderApp();
  failFileOperation(services.backupFiles, 'open');

  await pickBackupInSettings(services, createArchive());
  consoleSpy.mockRestore();

  expectRefusal(/could not be opened/);
});

test('a full disk has its own message', async () => {
  const { repository } = await renderWithPickedBackup();
  repository.isFailing = true;

  await confirmImport();

  expect(screen.getByRole('heading', { name: 'Not enough space' })).toBeVisible();
});
