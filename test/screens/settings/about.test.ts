import { screen } from '@testing-library/react-native';

import { version } from '../../../package.json';
import { openTab, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

beforeEach(async () => {
  await renderApp();
  await openTab('Settings');
  await pressButton('About Woolsage');
});

test('About shows the package version', () => {
  expect(screen.getByText(`Version ${version}`)).toBeVisible();
});

test('a font row opens its license text', async () => {
  await pressButton('Fraunces');

  expect(screen.getByText(/The Fraunces Project Authors/)).toBeVisible();
});

test('the library list names bundled packages', async () => {
  await pressButton('Open-source libraries');

  expect(screen.getByText('@gorhom/portal')).toBeOnTheScreen();
});
