import { fillFields, pressButton } from '../support/interactions';
import { getCountReadout, renderCounterScreen } from '../support/projectScreens';

test('three increments with step 4 give 12', async () => {
  await renderCounterScreen({ value: 0 });

  await pressButton('Edit counter');
  await fillFields({ 'Step per tap': '4' });
  await pressButton('Save');
  for (let pressIndex = 0; pressIndex < 3; pressIndex++) await pressButton('Add 4');

  expect(getCountReadout()).toHaveTextContent('12');
});

test('four decrements with step 4 from 12 give 0', async () => {
  await renderCounterScreen({ value: 12, step: 4 });

  for (let pressIndex = 0; pressIndex < 4; pressIndex++) await pressButton('Subtract 4');

  expect(getCountReadout()).toHaveTextContent('0');
});
