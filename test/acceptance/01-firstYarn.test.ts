import { screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

test('a fresh install opens on the empty stash', async () => {
  await renderApp();

  expect(screen.getByText('Your stash is empty')).toBeVisible();
});

test('a new yarn of 2 skeins of 100 g and 400 m shows 200 g and 800 m', async () => {
  await renderApp();

  await pressButton('Add yarn');
  await fillFields({ Name: 'Moss Merino', 'Grams per skein': '100', 'Length per skein': '400', Skeins: '2' });
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Moss Merino' })).toHaveTextContent(/200 g · 800 m/);
});
