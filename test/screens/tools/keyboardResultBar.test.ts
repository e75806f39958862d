import { fireEventAsync, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { FormScrollView } from '@/components/common/forms/FormScrollView';

import { fillFields, pressButton } from '../../support/interactions';
import { renderToolScreen } from '../../support/toolScreens';

function setKeyboardVisibility(isVisible) {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible }));
}

function queryResultBar() {
  return screen.queryByTestId('keyboard-result-bar');
}

beforeEach(() => setKeyboardVisibility(true));

test('the bar is absent while the keyboard is hidden', async () => {
  setKeyboardVisibility(false);

  await renderToolScreen('Gauge');

  expect(queryResultBar()).toBeNull();
});

test.each([
  ['Gauge', 'Still needed: Target width', { Stitches: '22' }],
  ['Gauge', 'Check: Stitches', { Stitches: '0' }],
  [
    'Gauge',
    '110 stitches · 180 rows',
    { Stitches: '22', Rows: '30', 'Target width': '50', 'Target height': '60' },
  ],
  ['Increase / decrease', '(K1, M1, k2, M1) 20 times.', { 'Stitches now': '60', 'Increase by': '40' }],
  ['Held double', '50 g + 50 g', { 'First strand': '400', 'Second strand': '400', 'Finished weight': '100' }],
  ['Needle sizes', '4 mm (US 6)', { 'Metric size': '4' }],
])('the bar of %s shows "%s"', async (toolTitle, expectedText, textByLabel) => {
  await renderToolScreen(toolTitle);

  await fillFields(textByLabel);

  expect(queryResultBar()).toHaveTextContent(expectedText, { exact: false });
});

test('keyboardClearance includes the measured height of the bar', async () => {
  await renderToolScreen('Gauge');

  await fireEventAsync(queryResultBar(), 'layout', { nativeEvent: { layout: { height: 100 } } });

  expect(screen.UNSAFE_getByType(FormScrollView).props.keyboardClearance).toBe(156);
});

test('Hide keyboard dismisses the keyboard', async () => {
  await renderToolScreen('Gauge');
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Hide keyboard');

  expect(dismissSpy).toHaveBeenCalledTimes(1);
});
