import type { ByteSource } from '@/services/BackupFiles';

import { assertIntact, assertWithinLimit } from '../BackupError';
import { MAX_CENTRAL_DIRECTORY_BYTES, MAX_ENTRY_COUNT } from '../limits';
import { readLatin1, readUint64, readView } from './bytes';
import { CENTRAL_HEADER } from './constants';
import { readEndRecord } from './endRecord';

const ENCRYPTED_FLAG = 1;
const EXTRA_FIELD_HEADER_SIZE = 4;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_SENTINEL = 0xffffffff;
/** In their order within the zip64 extra field. */
const ZIP64_VALUE_NAMES = ['size', 'compressedSize', 'headerOffset'] as const;

export interface ZipEntry {
  /** The bytes of the name, decoded as Latin-1. */
  rawName: string;
  isEncrypted: boolean;
  method: number;
  /** Signed, as the crc-32 package returns it. */
  crc: number;
  compressedSize: number;
  size: number;
  headerOffset: number;
}

/** Replaces each ZIP64_SENTINEL in `entry` with its value from the extra fields. */
function applyZip64Values(entry: ZipEntry, directory: DataView, extraStart: number, extraEnd: number): void {
  let offset = extraStart;
  while (offset + EXTRA_FIELD_HEADER_SIZE <= extraEnd) {
    if (directory.getUint16(offset, true) === ZIP64_EXTRA_FIELD_ID) break;
    offset += EXTRA_FIELD_HEADER_SIZE + directory.getUint16(offset + 2, true);
  }
  offset += EXTRA_FIELD_HEADER_SIZE;

  for (const valueName of ZIP64_VALUE_NAMES) {
    if (entry[valueName] !== ZIP64_SENTINEL) continue;
    assertIntact(offset + 8 <= extraEnd, `entry ${entry.rawName} has no zip64 ${valueName}`);
    entry[valueName] = readUint64(directory, offset);
    offset += 8;
  }
}

function readCentralHeader(directory: DataView, offset: number): { entry: ZipEntry; nextOffset: number } {
  const nameStart = offset + CENTRAL_HEADER.size;
  assertIntact(
    nameStart <= directory.byteLength && directory.getUint32(offset, true) === CENTRAL_HEADER.signature,
    `no central header at offset=${offset}`,
  );
  const nameSize = directory.getUint16(offset + 28, true);
  const extraSize = directory.getUint16(offset + 30, true);
  const commentSize = directory.getUint16(offset + 32, true);
  const extraStart = nameStart + nameSize;
  const extraEnd = extraStart + extraSize;
  assertIntact(extraEnd <= directory.byteLength, `header at offset=${offset} exceeds the central directory`);

  const entry: ZipEntry = {
    rawName: readLatin1(directory, nameStart, nameSize),
    isEncrypted: (directory.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
    method: directory.getUint16(offset + 10, true),
    crc: directory.getInt32(offset + 16, true),
    compressedSize: directory.getUint32(offset + 20, true),
    size: directory.getUint32(offset + 24, true),
    headerOffset: directory.getUint32(offset + 42, true),
  };
  applyZip64Values(entry, directory, extraStart, extraEnd);
  return { entry, nextOffset: extraEnd + commentSize };
}

/** Returns the entries by `rawName`, normalized to forward slashes and no leading `./`. */
export function readCentralDirectory(source: ByteSource): Map<string, ZipEntry> {
  const { recordOffset, entryCount, directorySize, directoryOffset } = readEndRecord(source);
  const directoryEnd = directoryOffset + directorySize;
  assertIntact(directoryEnd === recordOffset, `directoryEnd=${directoryEnd}, expected ${recordOffset}`);
  assertWithinLimit('entryCount', entryCount, MAX_ENTRY_COUNT);
  assertWithinLimit('directorySize', directorySize, MAX_CENTRAL_DIRECTORY_BYTES);

  const directory = readView(source, directoryOffset, directorySize);
  const entries = new Map<string, ZipEntry>();
  let offset = 0;
  while (offset < directorySize) {
    const { entry, nextOffset } = readCentralHeader(directory, offset);
    const name = entry.rawName.replace(/\\/g, '/').replace(/^\.\//, '');
    assertIntact(!entries.has(name), `duplicate entry name=${name}`);
    entries.set(name, entry);
    offset = nextOffset;
  }
  assertIntact(entries.size === entryCount, `found ${entries.size} entries, expected ${entryCount}`);
  return entries;
}
