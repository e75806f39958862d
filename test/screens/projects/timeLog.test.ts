import { screen } from '@testing-library/react-native';

import { createTimeEntryFixture } from '../../fixtures/records';
import { fillFields, pressButton } from '../../support/interactions';
import { renderProjectScreen } from '../../support/projectScreens';

const storedEntry = createTimeEntryFixture({ startedAt: '2027-01-08T05:17:00.000Z', minutes: 75 });
let repository;

beforeEach(async () => {
  ({ repository } = await renderProjectScreen({ timeEntries: [storedEntry] }));
  await pressButton('Time log');
});

async function addEntry(minutesText) {
  await pressButton('Add time');
  await fillFields({ Minutes: minutesText });
  await pressButton('Save');
}

test('a manual entry appears in the bar for today', async () => {
  await addEntry('45');

  expect(screen.getByLabelText('Fri: 45 min')).toBeVisible();
});

test('a manual entry over 24 hours is saved only after confirmation', async () => {
  await addEntry('1500');
  expect(repository.writeCount).toBe(0);

  await pressButton('Log time');

  expect(screen.getByRole('button', { name: 'Today' })).toHaveTextContent(/25 h/);
});

test('editing the minutes keeps startedAt', async () => {
  await pressButton('Yesterday');

  await fillFields({ Minutes: '80' });
  await pressButton('Save');

  expect(repository.loadDatabase().timeEntries).toEqual([{ ...storedEntry, minutes: 80 }]);
});

test('Undo restores a deleted entry', async () => {
  await pressButton('Yesterday');
  await pressButton('Delete');
  expect(screen.queryByText('Yesterday')).toBeNull();

  await pressButton('Undo');

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});
