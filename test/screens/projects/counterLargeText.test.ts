import { Dimensions } from 'react-native';

import { pressButton } from '../../support/interactions';
import { getCountReadout, renderCounterScreen } from '../../support/projectScreens';

test.each([1, 1.4, 1.7, 2])('a count can be undone at font scale %d', async (fontScale) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  await renderCounterScreen({ value: 41 });
  await pressButton('Add 1');

  await pressButton('Undo last change');

  expect(getCountReadout()).toHaveTextContent('41');
});
