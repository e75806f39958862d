import { test } from '../support/fixtures';
import { addPhotos, createPhotoFile, openPhotoLibrary } from '../support/photos';

function createPhotoFiles(page, colors) {
  return Promise.all(colors.map((colorHex) => createPhotoFile(page, colorHex)));
}

test('yarn photos', async ({ app, page, t }) => {
  const secondPhotoLabel = t('photos.numbered', { position: 2, total: 4 });
  await app.openScenario('demo');
  await app.pressRow('Moss Merino');
  await app.pressButton(t('stash.editYarn'));
  await addPhotos(
    { app, page, t },
    await createPhotoFiles(page, ['#7F9B63', '#93AD78', '#6C8853', '#A5B98F']),
  );
  await app.captureState('photos-editor');
  await app.pressButton(secondPhotoLabel);
  await app.captureState('photos-menu');
  await app.pressButton(t('photos.makeCover'));
  await app.pressButton(t('common.save'));
  await app.captureState('photos-yarn-detail');
  await app.pressButton(secondPhotoLabel);
  await app.captureState('photos-viewer');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.back'));
  await app.captureState('photos-stash-list');
});

test('project photos', async ({ app, page, t }) => {
  await app.openScenario('demo');
  await app.openTab('projects');
  await app.pressRow('Harbor Cardigan');
  await app.pressButton(t('projects.markFinished'));
  await addPhotos({ app, page, t }, await createPhotoFiles(page, ['#7F9B63', '#EADFCB']));
  await app.captureState('photos-finish-summary');
  await app.pressButton(t('common.done'));
  await app.captureState('photos-project-cover');
  await app.scrollToHeading(t('projects.notes.title'));
  await app.captureState('photos-project-detail');
  await app.pressButton(t('projects.notes.edit'));
  const fileChooser = await openPhotoLibrary({ app, page, t });
  await app.captureState('photos-progress');
  await fileChooser.setFiles({ name: 'invalid.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });
  await app.getText(t('photos.failed', { count: 1 })).waitFor();
  await app.captureState('photos-failed');
});

test('permission denied and restored draft', async ({ app, page, t }) => {
  await app.openScenario('empty&photoPermission=denied');
  await app.pressButton(t('stash.addYarn'));
  await app.fillField(t('common.name'), 'Moss Merino');
  await app.pressRow(t('photos.add'));
  await app.captureState('photos-source-menu');
  await app.pressButton(t('photos.sources.camera'));
  await app.captureState('photos-denied');
  await page.reload();
  await app.getText(t('photos.draftRestored')).waitFor();
  await app.captureState('photos-draft-restored');
});
