import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/interactions';
import { renderProjectScreen } from '../support/projectScreens';
import { restartApp } from '../support/renderApp';

async function restartTenMinutesAfterStart() {
  const services = await renderProjectScreen();
  await pressButton('Start timer');
  services.clock.advanceMinutes(10);
  await restartApp(services);
  return services;
}

test('the timer is still running after a restart', async () => {
  await restartTenMinutesAfterStart();

  expect(screen.getByText('0:10:00')).toBeVisible();
});

test('stopping after a restart logs the elapsed minutes', async () => {
  const { repository } = await restartTenMinutesAfterStart();

  await pressButton('Stop and save');

  expect(repository.loadDatabase().timeEntries).toMatchObject([{ projectId: 'project-1', minutes: 10 }]);
});
