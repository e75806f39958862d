import { validateBackup } from '@/backup/importBackup';
import { selectProjectCost, selectProjectProgress } from '@/store/selectors/projectSelectors';
import { selectYarnBalance } from '@/store/selectors/yarnSelectors';

import { createByteSource } from '../fakes/backupFiles';
import {
  createPopulatedServices,
  importArchive,
  readBackupFixture,
  readImportedState,
  readStoredState,
} from '../support/backups';

let validState;

beforeAll(async () => {
  validState = await readImportedState(readBackupFixture('valid.zip'));
});

describe('valid.zip', () => {
  test('has 2 yarns, 2 photos, 1 chart and 1 project', () => {
    const { yarns, photos, pixelCharts, projects } = validState;

    expect([yarns, photos, pixelCharts, projects].map((table) => table.length)).toEqual([2, 2, 1, 1]);
  });

  test.each([
    ['Moss Merino', 50, 200],
    ['Cloud Mohair', 38, 319.2],
  ])('leaves %s with %d g and %d m', (name, expectedGrams, expectedLengthM) => {
    const { id } = validState.yarns.find((yarn) => yarn.name === name);

    expect(selectYarnBalance(validState, id)).toMatchObject({
      remainingGrams: expectedGrams,
      remainingLengthM: expect.closeTo(expectedLengthM),
    });
  });

  test('gives Harbor Cardigan 166 rows and 18 h 40 min', () => {
    expect(selectProjectProgress(validState, validState.projects[0].id)).toMatchObject({
      rowCount: 166,
      loggedMinutes: 1120,
    });
  });

  test('gives Harbor Cardigan a total cost of 71.28', () => {
    expect(selectProjectCost(validState, validState.projects[0].id).totalCost).toBe(71.28);
  });
});

test.each(['valid-rezipped.zip', 'valid-bom-crlf.zip', 'valid-zip64.zip'])(
  '%s imports the same as valid.zip',
  async (fileName) => {
    expect(await readImportedState(readBackupFixture(fileName))).toEqual(validState);
  },
);

describe('valid-missing-photo.zip', () => {
  const archive = readBackupFixture('valid-missing-photo.zip');

  test('reports 1 missing photo', () => {
    expect(validateBackup(createByteSource(archive)).missingPhotoCount).toBe(1);
  });

  test('imports everything else', async () => {
    expect(await readImportedState(archive)).toEqual({ ...validState, photos: [validState.photos[0]] });
  });
});

describe.each([
  ['invalid-truncated.zip', 'damaged'],
  ['invalid-photo-crc.zip', 'damaged'],
  ['invalid-no-tables.zip', 'damaged'],
  ['invalid-reference.zip', 'damaged'],
  ['invalid-newer-version.zip', 'newerVersion'],
])('%s', (fileName, reason) => {
  test(`is refused as ${reason}`, async () => {
    await expect(readImportedState(readBackupFixture(fileName))).rejects.toMatchObject({ reason });
  });

  test('changes no record and no photo', async () => {
    const services = createPopulatedServices();
    const previousState = readStoredState(services);

    await expect(importArchive(readBackupFixture(fileName), services)).rejects.toThrow();

    expect(readStoredState(services)).toEqual(previousState);
    expect(services.photoStore.listPhotoPaths()).toEqual(['photos/yarn.jpg', 'photos/project.jpg']);
  });
});
