import { StorageError } from '@/storage/Repository';
import { createAppStore } from '@/store/createAppStore';

import { createFakeServices } from '../fakes/services';
import { createCompleteDatabase, createRunningTimerSettings } from '../fixtures/completeDatabase';
import { importArchive, readBackupFixture, readStoredState, writePhotoFiles } from '../support/backups';
import { clearFailures, createPopulatedDevice, createRepository } from '../support/simulatedDevice';

const OPERATIONS = [
  ['a count', ({ actions }) => actions.stepCounter('counter-1', 'increment')],
  ['a project delete', ({ actions }) => actions.deleteProject('project-1')],
  ['a timer stop', ({ actions }) => actions.stopTimer(60)],
  ['an import', ({ services }) => importArchive(readBackupFixture('valid.zip'), services)],
];

// After a process exit no later write takes effect, including those of the error handlers.
const FAULTS = [
  ['a failure', (writeIndex, faultIndex) => writeIndex === faultIndex],
  ['a process exit', (writeIndex, faultIndex) => writeIndex >= faultIndex],
];

const INITIAL_CONDITIONS = [
  ['both replicas valid', () => {}],
  ['replica 0 empty', (device) => device.replicas[0].entries.clear()],
  ['replica 1 empty', (device) => device.replicas[1].entries.clear()],
];

function createServices(device) {
  return { ...createFakeServices(), repository: createRepository(device), photoStore: device.photoStore };
}

function createDevice(applyCondition = () => {}) {
  const device = createPopulatedDevice(createCompleteDatabase({ settings: createRunningTimerSettings() }));
  writePhotoFiles(createServices(device));
  applyCondition(device);
  return device;
}

function readStateAfterRestart(device) {
  return readStoredState(createServices(device));
}

/** Launches on `device` and runs `operation`, failing each write for whose index `isFaulty` is true. */
async function runOperation(device, operation, isFaulty = () => false) {
  const services = createServices(device);
  const actions = createAppStore(services).getState();
  let writeCount = 0;
  device.shouldFail = () => isFaulty(writeCount++);
  try {
    await operation({ services, actions });
    return { writeCount, hasSucceeded: true };
  } catch (error) {
    if (!(error instanceof StorageError)) throw error;
    return { writeCount, hasSucceeded: false };
  } finally {
    clearFailures(device);
  }
}

async function runReference(operation, applyCondition) {
  const device = createDevice(applyCondition);
  const oldState = readStateAfterRestart(device);
  const { writeCount } = await runOperation(device, operation);
  return { device, oldState, newState: readStateAfterRestart(device), writeCount };
}

describe.each(OPERATIONS)('%s', (_operationName, operation) => {
  test('changes the stored state', async () => {
    const { oldState, newState } = await runReference(operation);

    expect(newState).not.toEqual(oldState);
  });

  describe.each(INITIAL_CONDITIONS)('with %s', (_conditionName, applyCondition) => {
    test.each(FAULTS)('is stored whole or not at all after %s at any write', async (_faultName, isFaulty) => {
      const { oldState, newState, writeCount } = await runReference(operation, applyCondition);

      for (let faultIndex = 0; faultIndex < writeCount; faultIndex++) {
        const device = createDevice(applyCondition);
        const { hasSucceeded } = await runOperation(device, operation, (index) =>
          isFaulty(index, faultIndex),
        );

        expect({ faultIndex, state: readStateAfterRestart(device) }).toEqual({
          faultIndex,
          state: hasSucceeded ? newState : oldState,
        });
      }
    });
  });

  test.each([0, 1])('survives replica %i being emptied or rolled back to any write', async (replicaIndex) => {
    const { device, newState } = await runReference(operation);
    const replica = device.replicas[replicaIndex];

    for (const previousState of replica.previousStates) {
      replica.restoreState(previousState);

      expect(readStateAfterRestart(device)).toEqual(newState);
    }
  });
});
