import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createProjectFixture, createUsageFixture, createYarnFixture } from '../../fixtures/records';
import { fillFields, pressButton, pressElement, selectOption } from '../../support/interactions';
import { renderApp, restartApp } from '../../support/renderApp';
import { fillRequiredYarnFields } from '../../support/stashScreens';

function renderStash() {
  return renderApp({
    yarns: [
      createYarnFixture({ colorway: 'Lichen' }),
      createYarnFixture({
        id: 'yarn-2',
        name: 'Night Sock',
        weightClass: 'dk',
        createdAt: '2027-01-05T00:00:00Z',
      }),
    ],
    projects: [createProjectFixture()],
    yarnUsages: [createUsageFixture({ yarnId: 'yarn-2', gramsUsed: 212 })],
  });
}

function getCardNames() {
  return screen.queryAllByText(/^(Moss Merino|Night Sock)$/).map((element) => element.props.children);
}

/** Jest computes no layout, and recycled cells are not rendered in display order. */
function getListProps() {
  return screen.UNSAFE_getByType(FlashList.type).props;
}

test('the totals count every yarn and sum those in stock', async () => {
  await renderStash();

  expect(screen.getByText('2 yarns · 200 g · 800 m in stock')).toBeVisible();
});

test('a card shows the weight class and colorway', async () => {
  await renderStash();

  expect(screen.getByRole('button', { name: 'Moss Merino' })).toHaveTextContent(/Lichen\s*Fingering/);
});

test('an over-used card says so', async () => {
  await renderStash();

  expect(screen.getByText('−12 g · over-used')).toBeVisible();
});

test('search shows only the matching cards', async () => {
  await renderStash();

  await fillFields({ Search: 'merino lichen' });

  expect(getCardNames()).toEqual(['Moss Merino']);
});

test('the Used up filter shows an over-used yarn', async () => {
  await renderStash();

  await selectOption('Used up');

  expect(getCardNames()).toEqual(['Night Sock']);
});

test('the weight filter shows only the selected class', async () => {
  await renderStash();

  await pressButton('Weight');
  await pressElement(screen.getByRole('checkbox', { name: 'DK' }));
  await pressButton('Done');

  expect(getCardNames()).toEqual(['Night Sock']);
});

test('Clear filters resets the search and the filters', async () => {
  await renderStash();
  await selectOption('Used up');
  await fillFields({ Search: 'lichen' });

  await pressButton('Clear filters');

  expect(getCardNames()).toEqual(['Night Sock', 'Moss Merino']);
});

test('the sort menu reorders the list', async () => {
  await renderStash();

  await pressButton('Sort by');
  await selectOption('Name, A to Z');

  expect(getListProps().data.map(({ yarn }) => yarn.name)).toEqual(['Moss Merino', 'Night Sock']);
});

test('the sort order persists across a restart', async () => {
  const services = await renderStash();
  await pressButton('Sort by');
  await selectOption('Name, A to Z');

  await restartApp(services);

  expect(getListProps().data.map(({ yarn }) => yarn.name)).toEqual(['Moss Merino', 'Night Sock']);
});

test('a filter that would hide a new yarn is cleared', async () => {
  await renderStash();
  await selectOption('Used up');

  await pressButton('Add yarn');
  await fillRequiredYarnFields('River Linen');
  await pressButton('Save');

  expect(screen.getByText('River Linen')).toBeVisible();
});

test.each([
  [1, 2],
  [2, 1],
])('fontScale %d gives %d columns', async (fontScale, expectedColumnCount) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  await renderStash();

  expect(getListProps().numColumns).toBe(expectedColumnCount);
});
