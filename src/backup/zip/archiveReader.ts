// The ZIP container is parsed here because fflate's own readers cannot read a large backup safely: unzipSync
// needs twice the archive in memory, the streaming Unzip truncates an entry that contains a ZIP signature, the
// asynchronous API needs Worker, which Hermes lacks, and none of them checks CRC-32.

import { strFromU8, strToU8 } from 'fflate';

import type { ByteSource } from '@/services/BackupFiles';

import { BackupError } from '../BackupError';
import { readCentralDirectory, type ZipEntry } from './centralDirectory';
import { extractEntry, verifyLocalHeader } from './entryExtraction';

/** Every `path` is relative to the directory that contains the root file. */
export interface ArchiveReader {
  hasEntry(path: string): boolean;
  readEntry(path: string, maxSize: number): Uint8Array;
  /** Names have no checksum. Comparing both copies of each name tells a damaged name from an absent entry. */
  verifyEntryNames(): void;
}

/** Returns '' or the wrapping directory, such as 'backup/', that zipping an extracted archive adds. */
function findRootPrefix(names: string[], rootFileName: string): string {
  const matches = names.filter((name) => {
    const segments = name.split('/');
    return segments.at(-1) === rootFileName && !segments.includes('__MACOSX');
  });
  const [match] = matches;
  if (match === undefined || matches.length > 1) {
    throw new BackupError('notBackup', `found ${matches.length} entries named ${rootFileName}, expected 1`);
  }
  return match.slice(0, -rootFileName.length);
}

export function openArchive(source: ByteSource, rootFileName: string): ArchiveReader {
  const entries = readCentralDirectory(source);
  const rootPrefix = findRootPrefix([...entries.keys()], rootFileName);

  function findEntry(path: string): ZipEntry | undefined {
    const rawPath = strFromU8(strToU8(path), true);
    return entries.get(rootPrefix + rawPath);
  }

  return {
    hasEntry: (path) => findEntry(path) !== undefined,

    readEntry(path, maxSize) {
      const entry = findEntry(path);
      if (!entry) throw new RangeError(`no entry has path=${path}`);
      return extractEntry(source, entry, maxSize);
    },

    verifyEntryNames() {
      for (const entry of entries.values()) verifyLocalHeader(source, entry);
    },
  };
}
