import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';

import { createPhoneDatePicker } from '@/services/phone/datePicker';

import { openTab, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));

const openDialog = DateTimePickerAndroid.open;

beforeEach(async () => {
  await renderApp({}, { datePicker: createPhoneDatePicker() });
  await openTab('Projects');
  await pressButton('Start a project');
  await pressButton('Finish date: Not set');
});

test('the dialog opens at local noon', () => {
  expect(openDialog.mock.lastCall[0].value).toEqual(new Date('2027-01-08T12:00'));
});

test('onValueChange commits the date', async () => {
  await act(async () => openDialog.mock.lastCall[0].onValueChange({}, new Date('2027-03-01T18:00')));

  expect(screen.getByLabelText('Finish date: Mar 1, 2027')).toBeVisible();
});
