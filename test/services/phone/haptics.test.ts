import { impactAsync, notificationAsync } from 'expo-haptics';

import { playHaptic } from '@/services/phone/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

test.each([
  ['count', 'light', impactAsync],
  ['reminder', 'warning', notificationAsync],
  ['target', 'success', notificationAsync],
])('the %s haptic uses feedback style %s', (kind, expectedStyle, nativeMethod) => {
  playHaptic(kind);

  expect(nativeMethod).toHaveBeenLastCalledWith(expectedStyle);
});
