import type { ByteSource } from '@/services/BackupFiles';

import { assertIntact, BackupError } from '../BackupError';
import { readUint64, readView } from './bytes';
import { END_RECORD, LOCAL_HEADER, ZIP64_END_RECORD, ZIP64_LOCATOR } from './constants';

const MAX_COMMENT_SIZE = 0xffff;
const SIGNATURE_SIZE = 4;

interface EndRecord {
  recordOffset: number;
  entryCount: number;
  directorySize: number;
  directoryOffset: number;
}

/** Entry data can contain the signature, so the record's comment must also end where the file ends. */
function findEndRecordIndex(tail: DataView): number | null {
  for (let index = tail.byteLength - END_RECORD.size; index >= 0; index--) {
    if (tail.getUint32(index, true) !== END_RECORD.signature) continue;
    const commentSize = tail.getUint16(index + 20, true);
    if (index + END_RECORD.size + commentSize === tail.byteLength) return index;
  }
  return null;
}

function hasZipSignature(source: ByteSource): boolean {
  if (source.size < SIGNATURE_SIZE) return false;
  return readView(source, 0, SIGNATURE_SIZE).getUint32(0, true) === LOCAL_HEADER.signature;
}

function readZip64EndRecord(source: ByteSource, recordOffset: number): EndRecord {
  const record = readView(source, recordOffset, ZIP64_END_RECORD.size);
  assertIntact(
    record.getUint32(0, true) === ZIP64_END_RECORD.signature,
    `no zip64 end record at recordOffset=${recordOffset}`,
  );
  return {
    recordOffset,
    entryCount: readUint64(record, 32),
    directorySize: readUint64(record, 40),
    directoryOffset: readUint64(record, 48),
  };
}

/** Reads the end of central directory record. */
export function readEndRecord(source: ByteSource): EndRecord {
  const tailSize = Math.min(source.size, ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_SIZE);
  const tailOffset = source.size - tailSize;
  const tail = readView(source, tailOffset, tailSize);

  const recordIndex = findEndRecordIndex(tail);
  if (recordIndex === null) {
    const reason = hasZipSignature(source) ? 'damaged' : 'notBackup';
    throw new BackupError(reason, `no end of central directory record in the last ${tailSize} bytes`);
  }

  const locatorIndex = recordIndex - ZIP64_LOCATOR.size;
  if (locatorIndex >= 0 && tail.getUint32(locatorIndex, true) === ZIP64_LOCATOR.signature) {
    return readZip64EndRecord(source, readUint64(tail, locatorIndex + 8));
  }
  return {
    recordOffset: tailOffset + recordIndex,
    entryCount: tail.getUint16(recordIndex + 10, true),
    directorySize: tail.getUint32(recordIndex + 12, true),
    directoryOffset: tail.getUint32(recordIndex + 16, true),
  };
}
