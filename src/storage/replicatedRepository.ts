import type { Database } from '@/domain/database';

import type { KeyValueStore } from './KeyValueStore';
import { containsEntries, INVALID_REVISION, readHighestMarker, readRevision, writeRevision } from './replica';
import { DatabaseLoadError, type Repository, StorageError } from './Repository';
import { readSnapshot, serializeChanges, serializeDatabase } from './serialization';

/** A marker above this revision is a sign of earlier data. */
const FRESH_INSTALL_REVISION = 1;

type ReplicaPair = [KeyValueStore, KeyValueStore];

interface RepositoryOptions {
  replicas: ReplicaPair;
  initialDatabase: Database;
  /** Photo files distinguish lost records from a fresh install. */
  hasPhotoFiles: () => boolean;
}

/**
 * MMKV has no transactions and can roll back or empty a damaged file, so every save goes to two replicas in
 * turn. The only valid replica is never modified. See docs/architecture.md for the protocol.
 */
export function createReplicatedRepository({
  replicas,
  initialDatabase,
  hasPhotoFiles,
}: RepositoryOptions): Repository {
  let current: { database: Database; revision: number } | null = null;
  /** Replicas whose content is wrong regardless of their markers. */
  const staleReplicas = new Set<KeyValueStore>();

  function getRevision(replica: KeyValueStore): number {
    return staleReplicas.has(replica) ? INVALID_REVISION : readRevision(replica);
  }

  function sortOldestFirst(): ReplicaPair {
    const [first, second] = replicas;
    return getRevision(first) <= getRevision(second) ? [first, second] : [second, first];
  }

  function rebuildReplica(replica: KeyValueStore, revision: number, database: Database): void {
    replica.clearAll();
    writeRevision(replica, revision, serializeDatabase(database));
    staleReplicas.delete(replica);
  }

  function writeReplicas(revision: number, writeReplica: (replica: KeyValueStore) => void): void {
    const [olderReplica, newerReplica] = sortOldestFirst();
    try {
      writeReplica(olderReplica);
    } catch (cause) {
      staleReplicas.add(olderReplica);
      throw new StorageError(`failed to write revision=${revision}`, { cause });
    }
    try {
      writeReplica(newerReplica);
    } catch {
      // The revision is committed in the other replica. The next save rebuilds this one.
      staleReplicas.add(newerReplica);
    }
  }

  function saveChanges(changes: Partial<Database>): void {
    if (!current) throw new StorageError('saveChanges requires a successful loadDatabase or replaceDatabase');

    const previousRevision = current.revision;
    const revision = previousRevision + 1;
    const database = { ...current.database, ...changes };
    const changedEntries = serializeChanges(changes, current.database.pixelCharts);

    writeReplicas(revision, (replica) => {
      const isUpToDate = previousRevision !== INVALID_REVISION && getRevision(replica) === previousRevision;
      if (isUpToDate) writeRevision(replica, revision, changedEntries);
      else rebuildReplica(replica, revision, database);
    });
    current = { database, revision };
  }

  function replaceDatabase(database: Database): void {
    const previousRevision = current?.revision ?? FRESH_INSTALL_REVISION;
    const revision = Math.max(previousRevision, ...replicas.map(readHighestMarker)) + 1;
    writeReplicas(revision, (replica) => rebuildReplica(replica, revision, database));
    current = { database, revision };
  }

  function initializeDatabase(): Database {
    const hasEarlierData =
      replicas.some((replica) => readHighestMarker(replica) > FRESH_INSTALL_REVISION) || hasPhotoFiles();
    if (hasEarlierData)
      throw new DatabaseLoadError('damaged', 'earlier data exists, but neither replica is valid');

    current = { database: initialDatabase, revision: INVALID_REVISION };
    try {
      // Revision 1 is written now, so that the photo of a first unsaved form is not mistaken for lost data.
      saveChanges({});
    } catch {
      // The app can open on a full disk. The next save retries and reports the failure.
    }
    return initialDatabase;
  }

  function loadDatabase(): Database {
    for (const replica of sortOldestFirst().reverse()) {
      const revision = getRevision(replica);
      const snapshot = revision === INVALID_REVISION ? null : readSnapshot(replica);
      if (!snapshot) {
        staleReplicas.add(replica);
        continue;
      }

      const otherReplica = replica === replicas[0] ? replicas[1] : replicas[0];
      if (!containsEntries(otherReplica, snapshot.entries)) staleReplicas.add(otherReplica);
      current = { database: snapshot.database, revision };
      return snapshot.database;
    }
    return initializeDatabase();
  }

  return { initialDatabase, loadDatabase, saveChanges, replaceDatabase };
}
