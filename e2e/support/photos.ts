import { expect } from '@playwright/test';

/** Runs in the page. Draws skeins on a wooden table and returns the image as base64. */
function drawSkeins({ colorHex, width, height, mimeType }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  const unit = Math.min(width, height) / 100;

  for (let y = 0; y < height; y += 2) {
    context.fillStyle = `hsl(32 34% ${68 + 3 * Math.sin(y / unit) * Math.sin(y / (7 * unit))}%)`;
    context.fillRect(0, y, width, 2);
  }

  context.translate(width / 2, height / 2);
  context.scale(unit, unit);
  context.rotate(-0.35);
  for (const y of [-27, 0, 27]) {
    for (let x = -42; x <= 42; x += 21) {
      for (let radius = 11; radius > 0; radius -= 1.4) {
        context.beginPath();
        context.ellipse(x - y / 4, y, 17 + radius / 4, radius, -0.55, 0, 2 * Math.PI);
        context.shadowColor = 'rgba(0, 0, 0, 0.5)';
        context.shadowBlur = (radius === 11 ? 4 : 0.8) * unit;
        context.fillStyle = colorHex;
        context.fill();
      }
    }
  }
  return canvas.toDataURL(mimeType).split(',')[1];
}

export async function createPhotoFile(
  page,
  colorHex,
  { width = 1000, height = 750, mimeType = 'image/jpeg' } = {},
) {
  const base64 = await page.evaluate(drawSkeins, { colorHex, width, height, mimeType });
  return { name: `photo.${mimeType.split('/')[1]}`, mimeType, buffer: Buffer.from(base64, 'base64') };
}

/** Presses Add photo and Choose from library, and returns the open file chooser. */
export async function openPhotoLibrary({ app, page, t }) {
  await page.getByRole('button', { name: t('photos.add') }).click();
  const chooserPromise = page.waitForEvent('filechooser');
  await app.pressButton(t('photos.sources.library'));
  return chooserPromise;
}

export async function addPhotos({ app, page, t }, files) {
  const fileChooser = await openPhotoLibrary({ app, page, t });
  await fileChooser.setFiles(files);
  await expect(page.getByRole('progressbar')).toHaveCount(0, { timeout: 60_000 });
}
