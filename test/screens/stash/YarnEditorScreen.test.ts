import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  createFiberPartFixture,
  createProjectFixture,
  createUsageFixture,
  createYarnFixture,
} from '../../fixtures/records';
import { fillFields, pressButton, selectOption } from '../../support/interactions';
import { renderProjectScreen } from '../../support/projectScreens';
import {
  addFiberRow,
  fillRequiredYarnFields,
  renderNewYarnEditor,
  renderYarnEditor,
} from '../../support/stashScreens';

const USAGE_TABLES = { projects: [createProjectFixture()], yarnUsages: [createUsageFixture()] };

test('a preset color is stored as #RRGGBB', async () => {
  const { repository } = await renderNewYarnEditor();

  await pressButton('Pick a color');
  await selectOption('Rust');
  await pressButton('Done');
  await pressButton('Save');

  expect(repository.loadDatabase().yarns[0].colorHex).toBe('#BC6844');
});

test('Delete in the color sheet clears the color', async () => {
  await renderYarnEditor({ yarns: [createYarnFixture({ colorHex: '#BC6844' })] });

  await pressButton('Pick a color');
  await pressButton('Delete');

  expect(screen.getByLabelText('Color')).toHaveDisplayValue('');
});

test('a length typed before switching to yards is stored as yards', async () => {
  const { repository } = await renderNewYarnEditor();

  await pressButton('Switch to yards');
  await pressButton('Save');

  expect(repository.loadDatabase().yarns[0].lengthPerSkeinM).toBe(365.76);
});

test('switching the unit of a stored length does not change it', async () => {
  const { repository } = await renderYarnEditor();

  await pressButton('Switch to yards');
  await pressButton('Save');

  expect(repository.writeCount).toBe(1);
  expect(repository.loadDatabase().yarns[0].lengthPerSkeinM).toBe(400);
});

test.each([
  ['3', 'Projects use 150 g, so 150 g · 600 m will be left.'],
  ['1', 'Projects use 150 g, so this yarn will be over-used by 50 g.'],
])('a skein count of %s previews the balance', async (skeinCount, expectedMessage) => {
  await renderYarnEditor(USAGE_TABLES);

  await fillFields({ Skeins: skeinCount });

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('a suggestion appends a row with the missing percent', async () => {
  await renderNewYarnEditor();
  await addFiberRow(1, 'wool', '75');

  await pressButton('nylon');

  expect(screen.getByLabelText('Fiber 2')).toHaveDisplayValue('nylon');
  expect(screen.getByLabelText('Fiber 2 percent')).toHaveDisplayValue('25');
});

test('a suggestion completes the focused fiber name', async () => {
  await renderNewYarnEditor();
  await addFiberRow(1, 'alp', '');
  await fireEventAsync(screen.getByLabelText('Fiber 1'), 'focus');

  await pressButton('alpaca');

  expect(screen.getByLabelText('Fiber 1')).toHaveDisplayValue('alpaca');
});

test('removing a fiber row keeps the values of the rows after it', async () => {
  const { repository } = await renderYarnEditor({ fiberParts: [createFiberPartFixture()] });
  await addFiberRow(2, 'silk', '100');

  await pressButton('Remove fiber 1');
  await pressButton('Save');

  expect(repository.loadDatabase().fiberParts).toMatchObject([{ fiber: 'silk', percent: 100, sortOrder: 0 }]);
});

test('the total error clears when a different row corrects the total', async () => {
  await renderYarnEditor({ fiberParts: [createFiberPartFixture()] });
  await addFiberRow(2, 'silk', '20');
  await pressButton('Save');
  expect(screen.getByText('Must total 100.')).toBeVisible();

  await fillFields({ 'Fiber 1 percent': '80' });

  expect(screen.queryByText('Must total 100.')).toBeNull();
});

test('a repeated fiber is reported at its row', async () => {
  await renderNewYarnEditor();
  await addFiberRow(1, 'Wool', '50');
  await addFiberRow(2, ' wool ', '50');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('This fiber is already listed.');
});

test('an unchanged editor closes without a question', async () => {
  await renderYarnEditor({ fiberParts: [createFiberPartFixture()] });

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Moss Merino' })).toBeVisible();
});

test('a failed save keeps the edit', async () => {
  const { repository } = await renderNewYarnEditor();
  repository.isFailing = true;

  await pressButton('Save');

  expect(screen.getByText(/could not be saved/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Moss Merino');
});

test('the delete confirmation of a used yarn says that the project keeps its name', async () => {
  await renderYarnEditor(USAGE_TABLES);

  await pressButton('Delete yarn');

  expect(screen.getByText(/will keep the yarn name as text/)).toBeVisible();
});

test('deleting an edited yarn returns to the stash', async () => {
  await renderYarnEditor();
  await fillFields({ Name: 'Fern' });

  await pressButton('Delete yarn');
  await pressButton('Delete');

  expect(screen.getByText('Your stash is empty')).toBeVisible();
});

test('a yarn added from the yarn picker is picked', async () => {
  await renderProjectScreen();
  await pressButton('Add yarn used');
  await pressButton('Add a new yarn');
  await fillRequiredYarnFields();

  await pressButton('Save');

  expect(screen.getByText('200 g · 800 m left')).toBeVisible();
  expect(screen.getByLabelText('Grams used')).toBeVisible();
});
