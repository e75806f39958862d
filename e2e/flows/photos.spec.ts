import { expect, test } from '../support/fixtures';
import { addPhotos, createPhotoFile } from '../support/photos';

async function saveYarnPhotos({ app, page, t }, files) {
  await app.pressRow('Moss Merino');
  await app.pressButton('Edit yarn');
  await addPhotos({ app, page, t }, files);
  await app.pressButton('Save');
  await page.getByRole('button', { name: 'View photo' }).waitFor();
}

function readCoverImage(page) {
  return page
    .getByRole('button', { name: 'View photo' })
    .locator('img')
    .evaluate(async (image) => {
      await image.decode();
      const bytes = new Uint8Array(await (await fetch(image.src)).arrayBuffer());
      const isJpeg = bytes[0] === 0xff && bytes[1] === 0xd8;
      return { width: image.naturalWidth, height: image.naturalHeight, isJpeg };
    });
}

/** Moves each touch horizontally from its startX to its endX. */
async function dragTouches(page, touches) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 12;
  for (let step = 0; step <= stepCount; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: touches.map(({ startX, endX }, id) => ({
        id,
        x: startX + ((endX - startX) * step) / stepCount,
        y: 422,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function measureFirstPhotoWidth(page) {
  return (await page.getByTestId('photo-pager').locator('img').first().boundingBox()).width;
}

test.beforeEach(({ app }) => app.openScenario('demo'));

test('a saved photo survives a reload at its original size', async ({ app, page, t }) => {
  await saveYarnPhotos({ app, page, t }, [
    await createPhotoFile(page, '#7F9B63', { width: 640, height: 480 }),
  ]);

  await page.reload();
  await app.pressRow('Moss Merino');

  expect(await readCoverImage(page)).toEqual({ width: 640, height: 480, isJpeg: true });
});

test('a large PNG is stored as a JPEG with a long edge of 2048 px', async ({ app, page, t }) => {
  const file = await createPhotoFile(page, '#7F9B63', { width: 1200, height: 2400, mimeType: 'image/png' });

  await saveYarnPhotos({ app, page, t }, [file]);

  expect(await readCoverImage(page)).toEqual({ width: 1024, height: 2048, isJpeg: true });
});

test('an unsaved form and its photo survive a reload', async ({ app, page, t }) => {
  await app.pressButton('Add yarn');
  await app.fillField('Name', 'River Linen');
  await addPhotos({ app, page, t }, [await createPhotoFile(page, '#4A6088')]);

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue('River Linen');
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    1000,
  );
});

test.describe('viewer', () => {
  test.beforeEach(async ({ app, page, t }) => {
    const file = await createPhotoFile(page, '#7F9B63');
    await saveYarnPhotos({ app, page, t }, [file, file]);
    await app.pressButton('View photo');
    await expect.poll(() => measureFirstPhotoWidth(page)).toBe(390);
  });

  test('a swipe shows the next photo', async ({ app, page }) => {
    await dragTouches(page, [{ startX: 350, endX: 50 }]);

    await expect(app.getText('Photo 2 of 2')).toBeVisible();
  });

  test('a pinch enlarges the photo', async ({ page }) => {
    await dragTouches(page, [
      { startX: 160, endX: 20 },
      { startX: 230, endX: 370 },
    ]);

    await expect.poll(() => measureFirstPhotoWidth(page)).toBeGreaterThan(780);
  });

  test('a drag pans a photo that a double tap enlarged', async ({ page }) => {
    await page.mouse.dblclick(195, 422);
    await expect.poll(() => measureFirstPhotoWidth(page)).toBe(975);

    await dragTouches(page, [{ startX: 385, endX: 5 }]);

    const photo = page.getByTestId('photo-pager').locator('img').first();
    await expect.poll(async () => (await photo.boundingBox()).x).toBe(390 - 975);
  });
});
