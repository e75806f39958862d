import { screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '../../support/interactions';
import { renderProjectScreen } from '../../support/projectScreens';
import { restartApp } from '../../support/renderApp';
import { addPhoto, loadPhotoPaths } from '../../support/stashScreens';

test('a new project shows the photo added in its editor', async () => {
  await renderProjectScreen();
  await pressButton('Back');
  await pressButton('New project');
  await fillFields({ Name: 'Ember Hat' });

  await addPhoto();
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Ember Hat' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
});

test('a project draft is reopened at launch and saves', async () => {
  const services = await renderProjectScreen();
  await pressButton('Edit notes and photos');
  await fillFields({ Name: 'Harbor Vest' });
  await addPhoto();

  await restartApp(services);
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Harbor Vest' })).toBeVisible();
  expect(services.repository.loadDatabase().photos).toMatchObject([
    { ownerType: 'project', ownerId: 'project-1' },
  ]);
});

test('the cover photo opens the viewer', async () => {
  const { photoPicker } = await renderProjectScreen();
  photoPicker.imageUris = ['first', 'second'];
  await pressButton('Edit notes and photos');
  await addPhoto();
  await pressButton('Save');

  await pressButton('View photo');

  expect(screen.getByText('Photo 1 of 2')).toBeVisible();
});

describe('finish summary', () => {
  let services;

  beforeEach(async () => {
    services = await renderProjectScreen();
    await pressButton('Mark finished');
  });

  test('picked photos are saved immediately', async () => {
    services.photoPicker.imageUris = ['first', 'second'];

    await addPhoto();

    expect(loadPhotoPaths(services.repository)).toEqual(['photos/photo-1.jpg', 'photos/photo-2.jpg']);
  });

  test('a failed save is reported and leaves no file', async () => {
    services.repository.isFailing = true;

    await addPhoto();

    expect(screen.getByText(/^1 photo could not be added/)).toBeVisible();
    expect(services.photoStore.listPhotoPaths()).toEqual([]);
  });

  test('Done does not cancel an import', async () => {
    services.photoPicker.encodeImage.mockReturnValueOnce(new Promise(() => {}));
    await addPhoto();

    await pressButton('Done');

    expect(screen.getByRole('progressbar', { name: 'Adding photo 1 of 1…' })).toBeVisible();
  });

  test('a photo taken while the app was ended is saved at launch', async () => {
    services.photoPicker.pickImages.mockReturnValueOnce(new Promise(() => {}));
    await addPhoto('Take a photo');
    services.photoPicker.pendingImageUris = ['captured'];

    await restartApp(services);

    expect(loadPhotoPaths(services.repository)).toEqual(['photos/photo-1.jpg']);
  });

  test('Done clears the draft', async () => {
    await addPhoto();

    await pressButton('Done');

    expect(services.draftStore.loadDraft()).toBeNull();
  });
});
