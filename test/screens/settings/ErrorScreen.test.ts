import { screen } from '@testing-library/react-native';

import { createInMemoryRepository } from '../../fakes/repository';
import { createYarnFixture } from '../../fixtures/records';
import { readBackupFixture } from '../../support/backups';
import { confirmImport, pickBackup } from '../../support/backupScreens';
import { openTab, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

jest.mock('@/components/settings/CurrencySheet', () => ({
  CurrencySheet() {
    throw new Error('injected render error');
  },
}));

let consoleSpy;

beforeEach(() => {
  consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => consoleSpy.mockRestore());

async function renderFailingSheet() {
  const services = await renderApp({ yarns: [createYarnFixture()] });
  await openTab('Settings');
  await pressButton('Currency symbol');
  return services;
}

test('a render error in a sheet shows the error screen', async () => {
  await renderFailingSheet();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
});

test('Back to stash shows the saved yarns', async () => {
  await renderFailingSheet();

  await pressButton('Back to stash');

  expect(screen.getByText('Moss Merino')).toBeVisible();
});

test('a backup can be exported from the error screen', async () => {
  const { backupFiles } = await renderFailingSheet();

  await pressButton('Export backup');

  expect(backupFiles.sharedFiles).toHaveLength(1);
});

test('an import replaces a record that the stash cannot render', async () => {
  const services = await renderApp({ yarns: [null] });
  await pickBackup(services, readBackupFixture('valid.zip'));

  await confirmImport();

  expect(screen.getByText('Cloud Mohair')).toBeVisible();
});

test('an unexpected load error can be retried', async () => {
  const repository = createInMemoryRepository({ yarns: [createYarnFixture()] });
  jest.spyOn(repository, 'loadDatabase').mockImplementationOnce(() => {
    throw new Error('injected load error');
  });
  await renderApp({}, { repository });

  await pressButton('Back to stash');

  expect(screen.getByText('Moss Merino')).toBeVisible();
});
