import { createEmptyDatabase } from '@/domain/database';
import { StorageError } from '@/storage/Repository';

export function createInMemoryRepository(tables = {}) {
  let database = { ...createEmptyDatabase(), ...tables };

  const repository = {
    /** While true, every write throws StorageError. */
    isFailing: false,
    writeCount: 0,
    initialDatabase: createEmptyDatabase(),
    loadDatabase: () => database,
    saveChanges: (changes) => repository.replaceDatabase({ ...database, ...changes }),
    replaceDatabase(nextDatabase) {
      if (repository.isFailing) throw new StorageError('write rejected because isFailing=true');
      database = nextDatabase;
      repository.writeCount += 1;
    },
  };
  return repository;
}
