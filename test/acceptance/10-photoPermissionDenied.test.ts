import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/interactions';
import { addPhoto, renderNewYarnEditor } from '../support/stashScreens';

async function addPhotoWhileDenied(sourceLabel) {
  const services = await renderNewYarnEditor();
  services.photoPicker.isPermissionDenied = true;
  await addPhoto(sourceLabel);
  return services;
}

test.each([
  ['Choose from library', /not allowed to see your photos/],
  ['Take a photo', /not allowed to use the camera/],
])('a denied permission for "%s" is explained', async (sourceLabel, expectedMessage) => {
  await addPhotoWhileDenied(sourceLabel);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('the explanation links to system settings', async () => {
  const { photoPicker } = await addPhotoWhileDenied();

  await pressButton('Open Settings');

  expect(photoPicker.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('the yarn saves without the photo', async () => {
  const { repository } = await addPhotoWhileDenied();

  await pressButton('Save');

  expect(repository.loadDatabase()).toMatchObject({ yarns: [{ name: 'Moss Merino' }], photos: [] });
});
