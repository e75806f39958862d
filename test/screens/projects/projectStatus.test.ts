import { screen } from '@testing-library/react-native';

import { createProjectFixture, createUsageFixture, createYarnFixture } from '../../fixtures/records';
import { fillFields, pressButton, selectOption } from '../../support/interactions';
import { renderProjectScreen } from '../../support/projectScreens';

const yarnTables = { yarns: [createYarnFixture()], yarnUsages: [createUsageFixture({ gramsUsed: 180 })] };

async function selectStatus(statusName) {
  await pressButton(/^Status/);
  await selectOption(statusName);
}

test('Mark finished opens the summary with today as the finish date', async () => {
  await renderProjectScreen();

  await pressButton('Mark finished');

  expect(screen.getByText('Harbor Cardigan · Nov 2 to Jan 8 · 68 days')).toBeVisible();
});

test('Mark finished before a future start date is refused beside the date field', async () => {
  const { repository } = await renderProjectScreen({
    projects: [createProjectFixture({ startDate: '2027-02-01' })],
  });

  await pressButton('Mark finished');

  expect(screen.getByText('The finish date must be on or after the start date.')).toBeVisible();
  expect(repository.writeCount).toBe(0);
});

test('leftovers weighed from the summary update the usage', async () => {
  const { repository } = await renderProjectScreen(yarnTables);
  await pressButton('Mark finished');

  await pressButton('Weigh leftovers');
  await pressButton('Moss Merino');
  await fillFields({ 'On the scale': '34' });
  await pressButton('Save');

  expect(repository.loadDatabase().yarnUsages).toMatchObject([{ gramsUsed: 166 }]);
});

test('a finished project can be reopened', async () => {
  const projects = [createProjectFixture({ status: 'finished', finishDate: '2026-12-24' })];
  const { repository } = await renderProjectScreen({ projects }, 'Finished');

  await selectStatus('Active');

  expect(repository.loadDatabase().projects).toMatchObject([{ status: 'active', finishDate: null }]);
});

test('frogging returns all yarn by default', async () => {
  const { repository } = await renderProjectScreen(yarnTables);

  await selectStatus('Frogged');
  await pressButton('Frog project');

  expect(repository.loadDatabase()).toMatchObject({ projects: [{ status: 'frogged' }], yarnUsages: [] });
});

test.each([
  ['165', { gramsUsed: 15, lengthUsedM: 60 }],
  ['0', { gramsUsed: 180, lengthUsedM: 720 }],
])('returning %s g of 180 g leaves %j', async (returnedGrams, expectedUsage) => {
  const { repository } = await renderProjectScreen(yarnTables);

  await selectStatus('Frogged');
  await fillFields({ 'Moss Merino': returnedGrams });
  await pressButton('Frog project');

  expect(repository.loadDatabase().yarnUsages).toMatchObject([expectedUsage]);
});

test('returning more than was used is refused', async () => {
  await renderProjectScreen(yarnTables);

  await selectStatus('Frogged');
  await fillFields({ 'Moss Merino': '181' });
  await pressButton('Frog project');

  expect(screen.getByText('Enter 180 or less.')).toBeVisible();
});

test.each([
  ['Finished', 'Off the needles'],
  ['Frogged', 'Frog this project'],
])('saving status %s in the editor opens "%s"', async (statusName, expectedHeading) => {
  await renderProjectScreen(yarnTables);
  await pressButton('Edit project');

  await selectOption(statusName);
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
});

test('the delete dialog says how much yarn returns', async () => {
  await renderProjectScreen(yarnTables);

  await pressButton('More');
  await pressButton('Delete project');

  expect(screen.getByText(/^180 g of yarn returns to your stash/)).toBeVisible();
});
