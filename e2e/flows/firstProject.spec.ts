import { expect, test } from '../support/fixtures';

test('a first yarn is deducted by a project, survives a reload, and returns when the project is deleted', async ({
  app,
  page,
}) => {
  await app.openScenario('empty');

  await test.step('add the yarn', async () => {
    await app.pressButton('Add yarn');
    await app.fillField('Name', 'Moss Merino');
    await app.fillField('Grams per skein', '100');
    await app.fillField('Length per skein', '400');
    await app.fillField('Skeins', '2');
    await app.pressButton('Save');
    await expect(app.getText('200 g · 800 m')).toBeVisible();
  });

  await test.step('count a row and log 150 g', async () => {
    await app.openTab('projects');
    await app.pressButton('Start a project');
    await app.fillField('Name', 'Harbor Cardigan');
    await app.pressButton('Save');
    await app.pressButton('Add 1 to Rows');
    await app.pressButton('Add yarn used');
    await app.pressRow('Moss Merino');
    await app.fillField('Grams used', '150');
    await app.pressButton('Save');
    await expect(app.getText('50 g left in stash')).toBeVisible();
  });

  await test.step('reload', async () => {
    await page.reload();
    await expect(app.getText('50 g · 200 m')).toBeVisible();
  });

  await test.step('delete the project', async () => {
    await app.openTab('projects');
    await app.pressRow('1row');
    await app.pressButton('More');
    await app.pressButton('Delete project');
    await app.pressButton('Delete');
    await app.openTab('stash');
    await expect(app.getText('200 g · 800 m')).toBeVisible();
  });
});
