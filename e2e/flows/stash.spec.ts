import { expect, test } from '../support/fixtures';

function locateCards(page) {
  return page.getByRole('button').filter({ hasText: /\d\sg · / });
}

test('a stash of 1,500 yarns mounts fewer than 60 cards while scrolling', async ({ app, page }) => {
  await app.openScenario('large');
  await expect(page.getByText(/^1,500 yarns/)).toBeVisible();
  await locateCards(page).first().hover();

  for (let scrollIndex = 0; scrollIndex < 4; scrollIndex++) {
    const previousTexts = await locateCards(page).allTextContents();
    await page.mouse.wheel(0, 20_000);

    await expect.poll(() => locateCards(page).allTextContents()).not.toEqual(previousTexts);
    expect(await locateCards(page).count()).toBeLessThan(60);
  }
});

test('the color picker writes #RRGGBB to the Color field', async ({ app, page }) => {
  await app.openScenario('empty');
  await app.pressButton('Add yarn');
  await app.pressButton('Pick a color');
  const hexField = page.getByRole('textbox', { name: 'Hex code' });
  const initialHex = await hexField.inputValue();

  await page.getByRole('slider', { name: 'Hue' }).click({ position: { x: 240, y: 14 } });
  await expect(hexField).not.toHaveValue(initialHex);
  await app.pressButton('Done');

  await expect(page.getByRole('textbox', { name: 'Color', exact: true })).toHaveValue(/^#[0-9A-F]{6}$/);
});

test('a stash of 1,500 yarns mounts fewer than 60 cards after returning from a yarn', async ({
  app,
  page,
}) => {
  await app.openScenario('large');
  await locateCards(page).first().click();

  await app.pressButton('Back');

  await expect(locateCards(page).first()).toBeVisible();
  expect(await locateCards(page).count()).toBeLessThan(60);
});
