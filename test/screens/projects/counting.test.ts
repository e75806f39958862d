import { act, fireEvent, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';

import { createCounterFixture } from '../../fixtures/records';
import { pressButton, selectOption } from '../../support/interactions';
import { getCountReadout, renderCounterScreen, renderProjectScreen } from '../../support/projectScreens';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

test('three presses without a render between them add three steps', async () => {
  const { repository } = await renderCounterScreen();
  const incrementZone = screen.getByLabelText('Add 1');

  await act(async () => {
    for (let pressIndex = 0; pressIndex < 3; pressIndex++) fireEvent.press(incrementZone);
  });

  expect(repository.loadDatabase().counters[0].value).toBe(3);
});

test('only the step that crosses the target plays the target haptic', async () => {
  const { playHaptic } = await renderCounterScreen({ value: 4, step: 4, target: 10 });

  for (let pressIndex = 0; pressIndex < 3; pressIndex++) await pressButton('Add 4');

  expect(playHaptic.mock.calls.flat()).toEqual(['count', 'target', 'count']);
});

test('crossing the target shows a banner', async () => {
  await renderCounterScreen({ value: 8, step: 4, target: 10 });

  await pressButton('Add 4');

  expect(screen.getByText('Target reached: 10 rows')).toBeVisible();
});

test('the caption describes the next row', async () => {
  await renderCounterScreen({ value: 19, repeatLength: 8, firstRowSide: 'right' });

  expect(screen.getByText('Next: row 20 · wrong side')).toBeVisible();
  expect(screen.getByText('Row 4 of 8 · repeat 3')).toBeVisible();
});

test('a screen reader hears the new value', async () => {
  await renderCounterScreen({ value: 41 });

  await pressButton('Add 1');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('42');
});

test('a count that cannot be saved shows an error and the saved value', async () => {
  const { repository } = await renderCounterScreen({ value: 41 });
  repository.isFailing = true;

  await pressButton('Add 1');

  expect(screen.getByText(/could not be saved/)).toBeVisible();
  expect(getCountReadout()).toHaveTextContent('41');
});

test('counting at the maximum names the limit', async () => {
  await renderCounterScreen({ value: 99_999 });

  await pressButton('Add 1');

  expect(screen.getByText('A counter goes up to 99,999.')).toBeVisible();
});

test('the wake lock is held until the screen is left', async () => {
  await renderCounterScreen();
  const [tag] = activateKeepAwakeAsync.mock.lastCall;
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(tag);

  await pressButton('Back');

  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});

test('the bottom panel counts on the counter that it is switched to', async () => {
  const counters = ['Sleeve', 'Body', 'Collar'].map((label) => createCounterFixture({ id: label, label }));
  const { repository } = await renderCounterScreen({}, { counters });

  await pressButton('Body');
  await selectOption('Collar');
  await pressButton('Add 1 to Collar');

  expect(repository.loadDatabase().counters.map(({ value }) => value)).toEqual([0, 0, 1]);
});

test('a counter counts on the project screen', async () => {
  await renderProjectScreen({ counters: [createCounterFixture({ value: 41, target: 68 })] });

  await pressButton('Add 1 to Sleeve');

  expect(screen.getByText('26 to go · just now')).toBeVisible();
});
