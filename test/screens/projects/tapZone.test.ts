import { fireEventAsync, screen } from '@testing-library/react-native';

import { performTouch } from '../../support/performTouch';
import { getCountReadout, renderCounterScreen } from '../../support/projectScreens';

const INCREMENT_ZONE_FRAME = { x: 144, y: 135, width: 246, height: 709 };

function getIncrementZone() {
  return screen.getByLabelText('Add 1');
}

function touchIncrementZone(xCoordinates) {
  const points = xCoordinates.map((x) => ({ x, y: 450 }));
  return performTouch(getIncrementZone(), INCREMENT_ZONE_FRAME, points);
}

beforeEach(() => renderCounterScreen({ value: 7 }));

test('a touch that moves 5 points counts', async () => {
  await touchIncrementZone([350, 345]);

  expect(getCountReadout()).toHaveTextContent('8');
});

test.each([
  ['stays in the zone', [350, 200]],
  ['returns to its origin', [350, 200, 350]],
  ['leaves and re-enters the zone', [350, 50, 200]],
])('a swipe that %s does not count', async (_description, xCoordinates) => {
  await touchIncrementZone(xCoordinates);

  expect(getCountReadout()).toHaveTextContent('7');
});

test('a tap after a swipe counts', async () => {
  await touchIncrementZone([350, 50]);

  await touchIncrementZone([350]);

  expect(getCountReadout()).toHaveTextContent('8');
});

test('a screen reader activation after a swipe counts', async () => {
  await touchIncrementZone([350, 50]);

  await fireEventAsync(getIncrementZone(), 'click', { nativeEvent: {} });

  expect(getCountReadout()).toHaveTextContent('8');
});

test('a long press opens the editor without counting', async () => {
  await fireEventAsync(getIncrementZone(), 'longPress');

  expect(screen.getByLabelText('Count')).toHaveDisplayValue('7');
});
