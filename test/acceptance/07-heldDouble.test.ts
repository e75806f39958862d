import { screen } from '@testing-library/react-native';

import { fillFields } from '../support/interactions';
import { renderToolScreen } from '../support/toolScreens';

test('400 m/100 g held with 400 m/100 g gives 200 m/100 g', async () => {
  await renderToolScreen('Held double');

  await fillFields({ 'First strand': '400', 'Second strand': '400' });

  expect(screen.getByText('200 m/100 g')).toBeVisible();
});
