import { MOTION_DURATION_MS } from '@/styles/theme';

import { expect, test } from '../support/fixtures';

// The viewport is 390 wide, so the zones meet at x = 144.3. The number covers y = 450.
const NUMBER_Y = 450;

test.beforeEach(async ({ app, page }) => {
  await page.clock.install();
  await app.openScenario('demo');
  await app.openTab('projects');
  await app.pressRow('Keep counting');
  await app.getText('42 of 68').waitFor();
});

for (const { x, expectedCount } of [
  { x: 140, expectedCount: '41' },
  { x: 149, expectedCount: '43' },
]) {
  test(`a tap on the number at x=${x} gives ${expectedCount}`, async ({ page }) => {
    await page.mouse.click(x, NUMBER_Y);

    await expect(page.getByTestId('count')).toHaveText(expectedCount);
  });
}

// Pressable in react-native-web calls onPressIn 50 ms into a touch, or at its release if that comes first.
for (const durationMs of [10, 100]) {
  test(`a swipe of ${durationMs} ms does not count`, async ({ app, page }) => {
    await page.clock.pauseAt(Date.now() + 60_000);
    await page.mouse.move(350, NUMBER_Y);
    await page.mouse.down();
    await page.clock.runFor(durationMs);
    await page.mouse.move(200, NUMBER_Y, { steps: 3 });
    await page.mouse.up();
    await page.clock.resume();
    await app.pressButton('Subtract 1');

    await expect(page.getByTestId('count')).toHaveText('41');
  });
}

test('a long press opens the editor without counting', async ({ page }) => {
  await page.mouse.move(350, NUMBER_Y);
  await page.mouse.down();
  await page.getByRole('dialog', { name: 'Edit counter' }).waitFor();
  await page.mouse.up();

  await expect(page.getByTestId('count')).toHaveText('42');
});

test('the number keeps its position when a banner disappears', async ({ app, page }) => {
  const initialBox = await page.getByTestId('count').boundingBox();

  await app.pressButton('Add 1');
  await expect(app.getText('7 of 10')).toBeHidden();
  await page.waitForTimeout(MOTION_DURATION_MS);

  await expect.poll(() => page.getByTestId('count').boundingBox()).toEqual(initialBox);
});
