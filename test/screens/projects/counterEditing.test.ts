import { act, fireEvent, screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '../../support/interactions';
import { renderCounterScreen, renderProjectScreen } from '../../support/projectScreens';

test('pressing Save twice adds one counter', async () => {
  const { repository } = await renderProjectScreen();
  await pressButton('Add counter');
  await fillFields({ Label: 'Body' });
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(repository.loadDatabase().counters).toMatchObject([{ label: 'Body', value: 0, step: 1 }]);
});

test.each([
  ['100', 'Enter 99 or less.'],
  ['0', 'Enter 1 or more.'],
  ['1.5', 'Enter a whole number.'],
  ['', 'Enter a number.'],
  ['12abc', 'Use digits only, like 12 or 1.5.'],
])('step "%s" shows "%s"', async (stepText, expectedMessage) => {
  await renderCounterScreen();
  await pressButton('Edit counter');

  await fillFields({ 'Step per tap': stepText });
  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('Duplicate includes the unsaved edits', async () => {
  const { repository } = await renderCounterScreen({ value: 42 });
  await pressButton('Edit counter');

  await fillFields({ Label: 'Sock' });
  await pressButton('Duplicate for a matching piece');

  expect(repository.loadDatabase().counters.map(({ label }) => label)).toEqual(['Sock', 'Sock 2']);
});

test('a confirmed delete leaves the counter screen', async () => {
  const { repository } = await renderCounterScreen();
  await pressButton('Edit counter');

  await pressButton('Delete');
  await pressButton('Delete');

  expect(repository.loadDatabase().counters).toEqual([]);
  expect(screen.getByRole('heading', { name: 'Projects' })).toBeVisible();
});
