import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { createPhoneDatePicker } from '@/services/phone/datePicker';

import { openTab, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

beforeEach(async () => {
  await renderApp({}, { datePicker: createPhoneDatePicker() });
  await openTab('Projects');
  await pressButton('Start a project');
  await pressButton('Finish date: Not set');
});

test('Done commits the displayed date when it never changed', async () => {
  await pressButton('Done');

  expect(screen.getByLabelText('Finish date: Jan 8, 2027')).toBeVisible();
});

test('Done commits the date from onValueChange', async () => {
  await fireEventAsync(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    {},
    new Date('2027-03-01T18:00'),
  );
  await pressButton('Done');

  expect(screen.getByLabelText('Finish date: Mar 1, 2027')).toBeVisible();
});
