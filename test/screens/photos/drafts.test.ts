import { screen } from '@testing-library/react-native';

import { createPhotoFixture, createYarnFixture } from '../../fixtures/records';
import { fillFields, pressButton } from '../../support/interactions';
import { renderApp, restartApp } from '../../support/renderApp';
import {
  addFiberRow,
  addPhoto,
  createPhotoFixtures,
  createPhotoStoreFixture,
  loadPhotoPaths,
  renderNewYarnEditor,
  renderYarnEditor,
  renderYarnScreen,
} from '../../support/stashScreens';

async function restartBehindCamera(services, pendingImageUris = []) {
  services.photoPicker.pickImages.mockReturnValueOnce(new Promise(() => {}));
  await addPhoto('Take a photo');
  services.photoPicker.pendingImageUris = pendingImageUris;
  await restartApp(services);
}

test('a restored draft saves every typed value', async () => {
  const services = await renderNewYarnEditor();
  await pressButton('Switch to yards');
  await addFiberRow(1, 'wool', '100');

  await restartBehindCamera(services);
  await pressButton('Save');

  expect(services.repository.loadDatabase()).toMatchObject({
    yarns: [{ name: 'Moss Merino', lengthPerSkeinM: 365.76 }],
    fiberParts: [{ fiber: 'wool', percent: 100 }],
  });
});

test('a restored draft shows text that is not valid yet', async () => {
  const services = await renderYarnEditor();
  await addFiberRow(1, 'wool', '12abc');

  await restartBehindCamera(services);

  expect(screen.getByLabelText('Fiber 1 percent')).toHaveDisplayValue('12abc');
});

test('the pending camera result is appended to the photos of the draft', async () => {
  const services = await renderNewYarnEditor();
  await addPhoto();

  await restartBehindCamera(services, ['captured']);
  await pressButton('Save');

  expect(loadPhotoPaths(services.repository)).toEqual(['photos/photo-1.jpg', 'photos/photo-2.jpg']);
});

test('the draft includes edits made after returning from system settings', async () => {
  const services = await renderNewYarnEditor();
  services.photoPicker.isPermissionDenied = true;
  await addPhoto();
  await pressButton('Open Settings');
  await fillFields({ Brand: 'Fernhill' });

  await restartApp(services);

  expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Fernhill');
});

test('a draft survives a second restart', async () => {
  const services = await renderNewYarnEditor();
  await restartBehindCamera(services);

  await restartApp(services);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Moss Merino');
});

test('a restored duplicate does not copy the source photos again', async () => {
  const services = await renderYarnScreen({ photos: createPhotoFixtures(1) });
  await pressButton('Duplicate yarn');

  await restartBehindCamera(services);
  await pressButton('Save');

  expect(services.photoStore.listPhotoPaths()).toEqual(['photos/stored-1.jpg', 'photos/photo-1.jpg']);
});

test.each([[['Save']], [['Close', 'Discard']]])(
  'pressing %j clears a restored draft',
  async (buttonNames) => {
    const services = await renderNewYarnEditor();
    await restartBehindCamera(services);

    for (const buttonName of buttonNames) await pressButton(buttonName);

    expect(services.draftStore.loadDraft()).toBeNull();
  },
);

test('the picker does not open when the draft cannot be saved', async () => {
  const { draftStore, photoPicker } = await renderNewYarnEditor();
  jest.spyOn(draftStore, 'saveDraft').mockReturnValue(false);

  await addPhoto();

  expect(screen.getByText(/could not be saved/)).toBeVisible();
  expect(photoPicker.pickImages).not.toHaveBeenCalled();
});

test('a draft of a deleted yarn is discarded with its files', async () => {
  const services = await renderYarnEditor();
  await addPhoto();
  services.repository.saveChanges({ yarns: [] });

  await restartApp(services);

  expect(screen.getByText('Your stash is empty')).toBeVisible();
  expect(services.photoStore.listPhotoPaths()).toEqual([]);
});

test('the launch deletes only orphaned files', async () => {
  const photoStore = createPhotoStoreFixture(['photos/stored.jpg', 'photos/orphan.jpg']);

  await renderApp({ yarns: [createYarnFixture()], photos: [createPhotoFixture()] }, { photoStore });

  expect(photoStore.listPhotoPaths()).toEqual(['photos/stored.jpg']);
});

test('the launch keeps the files of a saved draft', async () => {
  const services = await renderNewYarnEditor();
  await addPhoto();

  await restartApp(services);

  expect(services.photoStore.listPhotoPaths()).toEqual(['photos/photo-1.jpg']);
});
