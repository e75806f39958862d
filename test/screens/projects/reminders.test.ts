import { screen } from '@testing-library/react-native';

import { createReminderFixture } from '../../fixtures/records';
import { fillFields, pressButton } from '../../support/interactions';
import { renderCounterScreen } from '../../support/projectScreens';

const series = createReminderFixture({ firstRow: 7, intervalRows: 6, occurrenceCount: 10 });

async function openNewReminder(counterOverrides) {
  await renderCounterScreen(counterOverrides);
  await pressButton('Reminders');
  await pressButton('Add reminder');
}

test('a series shows its occurrence number', async () => {
  await renderCounterScreen({ value: 42 }, { rowReminders: [series] });

  expect(screen.getByText('7 of 10')).toBeVisible();
});

test('several reminders show at once', async () => {
  const buttonhole = createReminderFixture({ id: 'reminder-2', label: 'Buttonhole', firstRow: 43 });
  await renderCounterScreen({ value: 42 }, { rowReminders: [series, buttonhole] });

  expect(screen.getAllByText(/^Row 43: /)).toHaveLength(2);
});

test('counting up to a reminder plays its haptic', async () => {
  const { playHaptic } = await renderCounterScreen({ value: 41 }, { rowReminders: [series] });

  await pressButton('Add 1');

  expect(playHaptic.mock.calls).toEqual([['reminder']]);
});

test('the editor previews the rows', async () => {
  await openNewReminder();

  await fillFields({ 'From row': '7', 'Then every': '6', 'Times in all': '10' });

  expect(screen.getByText('Rows 7, 13, 19, 25 … 61')).toBeVisible();
});

test('several occurrences require an interval', async () => {
  await openNewReminder();

  await fillFields({ 'Remind me to': 'Cable', 'From row': '7', 'Times in all': '10' });
  await pressButton('Save');

  expect(screen.getByText('Say how many rows apart they are.')).toBeVisible();
});

test('a saved reminder shows on the counter', async () => {
  await openNewReminder({ value: 6 });

  await fillFields({ 'Remind me to': 'Cable', 'From row': '7' });
  await pressButton('Save');
  await pressButton('Close');

  expect(screen.getByText('Row 7: Cable')).toBeVisible();
});

test('Undo restores a deleted reminder', async () => {
  const { repository } = await renderCounterScreen({}, { rowReminders: [series] });
  await pressButton('Reminders');
  await pressButton('Decrease');
  await pressButton('Delete');
  expect(repository.loadDatabase().rowReminders).toEqual([]);

  await pressButton('Undo');

  expect(repository.loadDatabase().rowReminders).toEqual([series]);
});
