import { createEmptyDatabase } from '@/domain/database';
import { createReplicatedRepository } from '@/storage/replicatedRepository';

import { createInMemoryKeyValueStore } from '../fakes/keyValueStore';
import { createFakePhotoStore } from '../fakes/photoStore';

/** Two replicas and the photo files, which outlive a repository. Every write is logged and can be made to fail. */
export function createSimulatedDevice() {
  const photoFiles = createFakePhotoStore();

  function beginWrite(write) {
    if (device.shouldFail(write)) throw new Error(`injected failure of write=${JSON.stringify(write)}`);
    device.writes.push(write);
  }

  function createReplica(replicaIndex) {
    const entries = new Map();
    const previousStates = [];
    function recordWrite(key) {
      beginWrite({ replicaIndex, key });
      previousStates.push(new Map(entries));
    }

    return {
      ...createInMemoryKeyValueStore({ entries, beforeWrite: recordWrite }),
      /** The entries before each write: every state to which MMKV could roll back. The first is empty. */
      previousStates,
      restoreState(state) {
        entries.clear();
        for (const [key, value] of state) entries.set(key, value);
      },
    };
  }

  const device = {
    /** `{ replicaIndex, key }` of each successful write. `key` is null for clearAll. */
    writes: [],
    shouldFail: () => false,
    replicas: [createReplica(0), createReplica(1)],
    photoStore: {
      ...photoFiles,
      async writePhoto(bytes) {
        beginWrite({ key: 'writePhoto' });
        return photoFiles.writePhoto(bytes);
      },
      deletePhotos: (filePaths) =>
        photoFiles.deletePhotos(filePaths.filter(() => !device.shouldFail({ key: 'deletePhoto' }))),
    },
  };
  return device;
}

/** Returns a repository with no in-memory state, as a new process has. */
export function createRepository({ replicas, photoStore }) {
  return createReplicatedRepository({
    replicas,
    initialDatabase: createEmptyDatabase(),
    hasPhotoFiles: () => photoStore.listPhotoPaths().length > 0,
  });
}

export function loadAfterRestart(device) {
  return createRepository(device).loadDatabase();
}

export function openRepository(device) {
  const repository = createRepository(device);
  repository.loadDatabase();
  return repository;
}

/** Returns a device whose replicas hold `tables` at revision 2, with an empty write log. */
export function createPopulatedDevice(tables) {
  const device = createSimulatedDevice();
  openRepository(device).saveChanges(tables);
  device.writes = [];
  return device;
}

export function failReplicaWrites(device, failingReplicaIndex, failingKey) {
  device.shouldFail = ({ replicaIndex, key }) => replicaIndex === failingReplicaIndex && key === failingKey;
}

export function clearFailures(device) {
  device.shouldFail = () => false;
}
