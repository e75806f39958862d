import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createChartFixture } from '../../fixtures/records';
import { renderChartList } from '../../support/chartScreens';

test.each([
  [1, 2],
  [2, 1],
])('fontScale %d gives the chart list %d columns', async (fontScale, expectedColumnCount) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  await renderChartList({ pixelCharts: [createChartFixture()] });

  expect(screen.UNSAFE_getByType(FlashList.type).props.numColumns).toBe(expectedColumnCount);
});
