// The fixtures are frozen. After a schema change, add a migration instead of regenerating them.

import expectedDatabase from '../fixtures/version1/database.json';
import storageDump from '../fixtures/version1/storage.json';
import { createSimulatedDevice, loadAfterRestart } from '../support/simulatedDevice';

test('version 1 storage loads with every record', () => {
  const device = createSimulatedDevice();
  for (const replica of device.replicas) replica.restoreState(Object.entries(storageDump));

  expect(loadAfterRestart(device)).toMatchObject(expectedDatabase);
});
