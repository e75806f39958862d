import { screen } from '@testing-library/react-native';

import { createCompleteDatabase } from '../../fixtures/completeDatabase';
import { readBackupFixture } from '../../support/backups';
import { confirmImport, pickBackup } from '../../support/backupScreens';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { createPopulatedDevice, createRepository, loadAfterRestart } from '../../support/simulatedDevice';

const DAMAGED_TITLE = 'Your stash could not be opened';

async function renderWithStoredValue(key = 'yarns', value = '[{') {
  const device = createPopulatedDevice(createCompleteDatabase());
  device.photoStore.files.set('photos/yarn.jpg', new Uint8Array(1));
  for (const { entries } of device.replicas) entries.set(key, value);

  const services = await renderApp(
    {},
    { repository: createRepository(device), photoStore: device.photoStore },
  );
  return { device, services };
}

function expectNoChange(device) {
  expect(device.writes).toEqual([]);
  expect(device.photoStore.listPhotoPaths()).toEqual(['photos/yarn.jpg']);
}

async function confirmStartEmpty() {
  await pressButton('Start empty');
  await pressButton('Erase all');
}

test.each([
  ['yarns', '[{', DAMAGED_TITLE],
  ['schemaVersion', '2', 'Woolsage needs an update'],
])('a stored %s of %s shows "%s"', async (key, value, expectedTitle) => {
  await renderWithStoredValue(key, value);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
});

describe('Start empty', () => {
  test('changes nothing until it is confirmed', async () => {
    const { device } = await renderWithStoredValue();

    await pressButton('Start empty');
    await pressButton('Cancel');

    expectNoChange(device);
  });

  test('discards an editor draft', async () => {
    const { services } = await renderWithStoredValue();
    const values = {
      name: 'Hat',
      patternName: '',
      needleMm: '',
      notes: '',
      status: 'planned',
      startDate: null,
      finishDate: null,
    };
    services.draftStore.saveDraft({ kind: 'project', values, photoPaths: ['photos/yarn.jpg'] });
    expect(services.draftStore.loadDraft()).not.toBeNull();

    await confirmStartEmpty();

    expect(services.draftStore.loadDraft()).toBeNull();
  });

  test('opens an empty stash', async () => {
    await renderWithStoredValue();

    await confirmStartEmpty();

    expect(screen.getByText('Your stash is empty')).toBeVisible();
  });

  test('erases the stored records and photos', async () => {
    const { device } = await renderWithStoredValue();

    await confirmStartEmpty();

    expect(loadAfterRestart(device).projects).toEqual([]);
    expect(device.photoStore.listPhotoPaths()).toEqual([]);
  });

  test('keeps the photos when the save fails', async () => {
    const { device } = await renderWithStoredValue();
    device.shouldFail = ({ key }) => key !== 'deletePhoto';

    await confirmStartEmpty();

    expect(screen.getByText(/could not be saved/)).toBeVisible();
    expectNoChange(device);
  });
});

describe('Import backup', () => {
  test('shows no current counts', async () => {
    const { services } = await renderWithStoredValue();

    await pickBackup(services, readBackupFixture('valid.zip'));

    expect(screen.getByLabelText('Yarns: 2 in the backup')).toBeVisible();
  });

  test('opens the restored stash', async () => {
    const { services } = await renderWithStoredValue();
    await pickBackup(services, readBackupFixture('valid.zip'));

    await confirmImport();

    expect(screen.getByText('Cloud Mohair')).toBeVisible();
  });

  test('returns to the recovery screen after a bad file', async () => {
    const { device, services } = await renderWithStoredValue();
    await pickBackup(services, readBackupFixture('invalid-reference.zip'));

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: DAMAGED_TITLE })).toBeVisible();
    expectNoChange(device);
  });
});
