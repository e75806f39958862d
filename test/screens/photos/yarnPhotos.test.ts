import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../support/interactions';
import {
  addPhoto,
  createPhotoFixtures,
  loadPhotoPaths,
  renderNewYarnEditor,
  renderYarnEditor,
  renderYarnScreen,
} from '../../support/stashScreens';

async function discardEditor() {
  await pressButton('Close');
  await pressButton('Discard');
}

/** Starts an import of two photos and suspends it at the first, until resumeImport is called. */
async function startSuspendedImport() {
  const services = await renderNewYarnEditor();
  let resolveBytes;
  services.photoPicker.imageUris = ['first', 'second'];
  services.photoPicker.encodeImage.mockReturnValueOnce(new Promise((resolve) => (resolveBytes = resolve)));
  await addPhoto();
  return { ...services, resumeImport: () => act(async () => resolveBytes(Uint8Array.of(1))) };
}

test('several picked photos are saved in order', async () => {
  const { photoPicker, photoStore, repository } = await renderNewYarnEditor();
  photoPicker.imageUris = ['first', 'second'];

  await addPhoto();
  await pressButton('Save');

  expect(loadPhotoPaths(repository)).toEqual(['photos/photo-1.jpg', 'photos/photo-2.jpg']);
  expect(photoStore.listPhotoPaths()).toEqual(['photos/photo-1.jpg', 'photos/photo-2.jpg']);
});

test('photos are encoded one at a time, with progress', async () => {
  const { photoPicker } = await startSuspendedImport();

  expect(screen.getByRole('progressbar', { name: 'Adding photo 1 of 2…' })).toBeVisible();
  expect(photoPicker.encodeImage).toHaveBeenCalledTimes(1);
});

test('Save is blocked during an import', async () => {
  const { repository } = await startSuspendedImport();

  await pressButton('Save');

  expect(screen.getByText(/still being added/)).toBeVisible();
  expect(repository.writeCount).toBe(0);
});

test('discarding during an import leaves no file', async () => {
  const { photoStore, resumeImport } = await startSuspendedImport();

  await discardEditor();
  await resumeImport();

  expect(photoStore.listPhotoPaths()).toEqual([]);
});

test('an unreadable image is reported and the others are added', async () => {
  const { photoPicker } = await renderNewYarnEditor();
  photoPicker.imageUris = ['unreadable', 'valid'];
  photoPicker.encodeImage.mockRejectedValueOnce(new Error('decode failed'));

  await addPhoto();

  expect(screen.getByText(/^1 photo could not be added/)).toBeVisible();
  expect(screen.getByRole('button', { name: /Photo 1 of 1/ })).toBeVisible();
});

test('a picker that fails to open is reported', async () => {
  const { photoPicker } = await renderNewYarnEditor();
  photoPicker.pickImages.mockRejectedValueOnce(new Error('no camera'));

  await addPhoto('Take a photo');

  expect(screen.getByText(/That did not work/)).toBeVisible();
});

test('photos beyond the limit are omitted with a message', async () => {
  const { photoPicker, photoStore } = await renderYarnEditor({ photos: createPhotoFixtures(9) });
  photoPicker.imageUris = ['tenth', 'eleventh'];

  await addPhoto();

  expect(screen.getByText('There is room for 10 photos, so the rest were left out.')).toBeVisible();
  expect(photoStore.listPhotoPaths()).toHaveLength(10);
});

test('Add photo at the limit names the limit', async () => {
  await renderYarnEditor({ photos: createPhotoFixtures(10) });

  await pressButton('Add photo');

  expect(screen.getByText('There is room for 10 photos. Remove one to add another.')).toBeVisible();
});

test('Make it the cover moves the photo to the front', async () => {
  const { repository } = await renderYarnEditor({ photos: createPhotoFixtures(2) });

  await pressButton('Photo 2 of 2');
  await pressButton('Make it the cover');
  await pressButton('Save');

  expect(loadPhotoPaths(repository)).toEqual(['photos/stored-2.jpg', 'photos/stored-1.jpg']);
});

describe('after replacing the stored photo', () => {
  let services;

  beforeEach(async () => {
    services = await renderYarnEditor({ photos: createPhotoFixtures(1) });
    await pressButton(/Photo 1 of 1/);
    await pressButton('Remove photo');
    await addPhoto();
  });

  test('Save deletes the removed file', async () => {
    await pressButton('Save');

    expect(services.photoStore.listPhotoPaths()).toEqual(['photos/photo-1.jpg']);
  });

  test('Discard keeps the stored file and deletes the new one', async () => {
    await discardEditor();

    expect(services.photoStore.listPhotoPaths()).toEqual(['photos/stored-1.jpg']);
  });

  test('Keep editing deletes no file', async () => {
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(services.photoStore.listPhotoPaths()).toHaveLength(2);
  });

  test('a failed save deletes no file', async () => {
    services.repository.isFailing = true;

    await pressButton('Save');

    expect(services.photoStore.listPhotoPaths()).toHaveLength(2);
  });
});

test('closing after adding and removing a photo leaves no file', async () => {
  const { photoStore } = await renderYarnEditor();
  await addPhoto();
  await pressButton(/Photo 1 of 1/);
  await pressButton('Remove photo');

  await pressButton('Close');

  expect(photoStore.listPhotoPaths()).toEqual([]);
});

test('the viewer advances from the pressed thumbnail', async () => {
  await renderYarnScreen({ photos: createPhotoFixtures(3) });

  await pressButton('Photo 2 of 3');
  await pressButton('Next photo');

  expect(screen.getByText('Photo 3 of 3')).toBeVisible();
});
