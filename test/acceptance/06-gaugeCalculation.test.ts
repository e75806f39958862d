import { screen } from '@testing-library/react-native';

import { fillFields } from '../support/interactions';
import { renderToolScreen } from '../support/toolScreens';

test('22 stitches over 10 cm with a target width of 50 cm gives 110 stitches', async () => {
  await renderToolScreen('Gauge');

  await fillFields({ Stitches: '22', 'Swatch width': '10', 'Target width': '50' });

  expect(screen.getByText('110 stitches')).toBeVisible();
});
