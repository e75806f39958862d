import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { fillFields, pressButton } from '../../support/interactions';
import { getCountReadout, renderCounterScreen, renderProjectScreen } from '../../support/projectScreens';

function pressHardwareBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('Back closes a sheet and keeps its screen', async () => {
  await renderCounterScreen();
  await pressButton('Reminders');

  await pressHardwareBack();

  expect(getCountReadout()).toBeVisible();
});

test('Back closes only the top overlay', async () => {
  await renderCounterScreen();
  await pressButton('Edit counter');
  await pressButton('Delete');

  await pressHardwareBack();

  expect(screen.getByRole('heading', { name: 'Edit counter' })).toBeVisible();
});

test('Back on an edited form asks first', async () => {
  await renderProjectScreen();
  await pressButton('Edit project');
  await fillFields({ Name: 'Harbor Vest' });

  await pressHardwareBack();

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});
