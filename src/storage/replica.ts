import type { KeyValueStore } from './KeyValueStore';
import type { StorageEntries } from './serialization';

const PENDING_REVISION_KEY = 'pendingRevision';
const COMMITTED_REVISION_KEY = 'committedRevision';

/** The revision of a replica that is empty or was interrupted during a write. Saved revisions start at 1. */
export const INVALID_REVISION = 0;

function readMarker(replica: KeyValueStore, key: string): number {
  const revision = Number(replica.getString(key));
  return Number.isSafeInteger(revision) && revision > 0 ? revision : INVALID_REVISION;
}

export function readRevision(replica: KeyValueStore): number {
  const committedRevision = readMarker(replica, COMMITTED_REVISION_KEY);
  return readMarker(replica, PENDING_REVISION_KEY) === committedRevision
    ? committedRevision
    : INVALID_REVISION;
}

export function readHighestMarker(replica: KeyValueStore): number {
  return Math.max(readMarker(replica, PENDING_REVISION_KEY), readMarker(replica, COMMITTED_REVISION_KEY));
}

export function containsEntries(replica: KeyValueStore, entries: StorageEntries): boolean {
  return [...entries].every(([key, json]) => replica.getString(key) === json);
}

/** The two markers differ from the first write until the last, so an interruption invalidates the replica. */
export function writeRevision(replica: KeyValueStore, revision: number, entries: StorageEntries): void {
  replica.set(PENDING_REVISION_KEY, String(revision));
  for (const [key, json] of entries) {
    if (json === null) replica.remove(key);
    else replica.set(key, json);
  }
  replica.set(COMMITTED_REVISION_KEY, String(revision));
}
