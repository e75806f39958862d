import { screen } from '@testing-library/react-native';

import { fillFields } from '../../support/interactions';
import { renderToolScreen, US_UNIT_TABLES } from '../../support/toolScreens';

test('US units default to a 4 in swatch', async () => {
  await renderToolScreen('Gauge', US_UNIT_TABLES);

  await fillFields({ Stitches: '19', 'Target width': '10' });

  expect(screen.getByText('48 stitches')).toBeVisible();
});

describe('in metric units', () => {
  beforeEach(() => renderToolScreen('Gauge'));

  test('the initial prompt names the blank stitch fields', () => {
    expect(screen.getByText('Still needed: Stitches, Target width')).toBeVisible();
  });

  test('rows are calculated without stitches', async () => {
    await fillFields({ Rows: '30.5', 'Target height': '60' });

    expect(screen.getByText('183 rows')).toBeVisible();
    expect(screen.queryByText(/Still needed/)).toBeNull();
  });

  test('incomplete row input keeps the stitch result', async () => {
    await fillFields({ Stitches: '22', 'Target width': '50', Rows: '30' });

    expect(screen.getByText('110 stitches')).toBeVisible();
    expect(screen.getByText('Still needed: Target height')).toBeVisible();
  });

  test('a lone decimal separator is incomplete input', async () => {
    await fillFields({ Stitches: '22', 'Target width': '.' });

    expect(screen.getByText('Still needed: Target width')).toBeVisible();
  });

  test.each([
    ['0', 'Enter a number above 0.'],
    ['0.0000001', 'Enter 0.1 or more.'],
    ['1000001', 'Enter 1,000,000 or less.'],
    ['1e3', 'Use digits only, like 12 or 1.5.'],
  ])('a swatch width of "%s" replaces the result with a field message', async (text, expectedMessage) => {
    await fillFields({ Stitches: '22', 'Target width': '50', 'Swatch width': text });

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.queryByText('You need')).toBeNull();
  });
});
