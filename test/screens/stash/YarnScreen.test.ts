import { screen } from '@testing-library/react-native';

import {
  createFiberPartFixture,
  createProjectFixture,
  createUsageFixture,
  createYarnFixture,
} from '../../fixtures/records';
import { fillFields, pressButton } from '../../support/interactions';
import {
  createPhotoFixtures,
  loadPhotoPaths,
  renderYarnScreen,
  STORED_PHOTO_BYTES,
} from '../../support/stashScreens';

const YARN_FIELDS = {
  brand: 'Fernhill',
  colorway: 'Lichen',
  colorHex: '#7F9B63',
  dyeLot: '2041',
  storageLocation: 'Cedar chest',
  pricePerSkein: 24,
  notes: 'Blooms after washing.',
};

const TABLES = {
  yarns: [createYarnFixture(YARN_FIELDS)],
  fiberParts: [createFiberPartFixture()],
  photos: createPhotoFixtures(1),
  projects: [createProjectFixture()],
  yarnUsages: [createUsageFixture({ gramsUsed: 100 }), createUsageFixture({ id: 'usage-2', gramsUsed: 50 })],
};

async function saveDuplicate() {
  const services = await renderYarnScreen(TABLES);
  await pressButton('Duplicate yarn');
  await fillFields({ Name: 'Moss Merino II' });
  await pressButton('Save');
  return services;
}

test('every field is shown', async () => {
  await renderYarnScreen(TABLES);

  const expectedTexts = [
    'Fernhill · Lichen · dye lot 2041',
    'Fingering',
    '100 g / 400 m',
    '$24.00 each',
    'of 2 skeins',
    '100% wool',
    'Blooms after washing.',
    'Cedar chest',
    '#7F9B63',
  ];
  for (const text of expectedTexts) expect(screen.getByText(text)).toBeVisible();
});

test('the remaining amounts are shown with their totals', async () => {
  await renderYarnScreen(TABLES);

  for (const text of ['50 g', 'left of 200 g', '200 m', 'left of 800 m', '0.5']) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('a project with two usages is listed once with their sum', async () => {
  await renderYarnScreen(TABLES);

  expect(screen.getByRole('button', { name: 'Harbor Cardigan' })).toHaveTextContent(/Active · 150 g · 600 m/);
});

test('a project row opens the project', async () => {
  await renderYarnScreen(TABLES);

  await pressButton('Harbor Cardigan');

  expect(screen.getByRole('heading', { name: 'Harbor Cardigan' })).toBeVisible();
});

test('a duplicate copies the fields and fiber parts', async () => {
  const { repository } = await saveDuplicate();

  const { yarns, fiberParts } = repository.loadDatabase();
  expect(yarns).toMatchObject([{ name: 'Moss Merino' }, { ...YARN_FIELDS, name: 'Moss Merino II' }]);
  expect(fiberParts[1]).toMatchObject({ yarnId: yarns[1].id, fiber: 'wool', percent: 100 });
});

test('a duplicate has its own photo files', async () => {
  const { repository, photoStore } = await saveDuplicate();

  expect(loadPhotoPaths(repository)).toEqual(['photos/stored-1.jpg', 'photos/photo-1.jpg']);
  expect(photoStore.files.get('photos/photo-1.jpg')).toEqual(STORED_PHOTO_BYTES);
});

test('a saved duplicate opens without usages', async () => {
  await saveDuplicate();

  expect(screen.getByRole('heading', { name: 'Moss Merino II' })).toBeVisible();
  expect(screen.getByText(/Not in a project yet/)).toBeVisible();
});

test('a discarded duplicate leaves only the original files', async () => {
  const { photoStore } = await renderYarnScreen(TABLES);
  await pressButton('Duplicate yarn');

  await pressButton('Close');
  await pressButton('Discard');

  expect(photoStore.listPhotoPaths()).toEqual(['photos/stored-1.jpg']);
});
