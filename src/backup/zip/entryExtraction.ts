import { buf as calculateCrc } from 'crc-32';
import { Inflate } from 'fflate';

import type { ByteSource } from '@/services/BackupFiles';

import { assertIntact, assertWithinLimit, BackupError } from '../BackupError';
import { readLatin1, readRange, readView } from './bytes';
import type { ZipEntry } from './centralDirectory';
import { LOCAL_HEADER, METHOD_DEFLATE, METHOD_STORED } from './constants';

// DEFLATE expands at most 1032:1, so one push emits at most about 17 MB.
const INFLATE_CHUNK_SIZE = 16 * 1024;

/** Checks that the local header has the name of `entry`, and returns the offset of the entry's data. */
export function verifyLocalHeader(source: ByteSource, { rawName, headerOffset }: ZipEntry): number {
  const header = readView(source, headerOffset, LOCAL_HEADER.size + rawName.length);
  const nameSize = header.getUint16(26, true);
  const extraSize = header.getUint16(28, true);
  assertIntact(
    header.getUint32(0, true) === LOCAL_HEADER.signature &&
      nameSize === rawName.length &&
      readLatin1(header, LOCAL_HEADER.size, nameSize) === rawName,
    `local header at headerOffset=${headerOffset} does not match entry ${rawName}`,
  );
  return headerOffset + LOCAL_HEADER.size + nameSize + extraSize;
}

/** Stops at the first chunk that exceeds `size`. */
function inflateEntry(compressedBytes: Uint8Array, { rawName, size }: ZipEntry): Uint8Array {
  const output = new Uint8Array(size);
  let outputSize = 0;
  const inflater = new Inflate((chunk) => {
    assertIntact(
      outputSize + chunk.length <= size,
      `entry ${rawName} inflates past its declared size=${size}`,
    );
    output.set(chunk, outputSize);
    outputSize += chunk.length;
  });

  try {
    for (let start = 0; start < compressedBytes.length; start += INFLATE_CHUNK_SIZE) {
      const end = start + INFLATE_CHUNK_SIZE;
      inflater.push(compressedBytes.subarray(start, end), end >= compressedBytes.length);
    }
  } catch (cause) {
    if (cause instanceof BackupError) throw cause;
    throw new BackupError('damaged', `entry ${rawName} has invalid DEFLATE data`, { cause });
  }
  return output.subarray(0, outputSize);
}

/** Returns the content of `entry` after checking its size and CRC-32. */
export function extractEntry(source: ByteSource, entry: ZipEntry, maxSize: number): Uint8Array {
  const { rawName, isEncrypted, method, size, compressedSize } = entry;
  if (isEncrypted || (method !== METHOD_STORED && method !== METHOD_DEFLATE)) {
    throw new BackupError(
      'unsupportedZip',
      `entry ${rawName} has method=${method} isEncrypted=${isEncrypted}`,
    );
  }
  assertWithinLimit(`entry ${rawName} size`, size, maxSize);
  // Bounds the read below. The margin covers the DEFLATE overhead on incompressible data.
  const maxCompressedSize = size * 1.2 + 1024;
  assertIntact(
    compressedSize <= maxCompressedSize,
    `entry ${rawName} has compressedSize=${compressedSize} for size=${size}`,
  );

  const storedBytes = readRange(source, verifyLocalHeader(source, entry), compressedSize);
  const bytes = method === METHOD_DEFLATE ? inflateEntry(storedBytes, entry) : storedBytes;
  assertIntact(bytes.length === size, `entry ${rawName} has ${bytes.length} bytes, expected ${size}`);
  const crc = calculateCrc(bytes);
  assertIntact(crc === entry.crc, `entry ${rawName} has CRC-32 ${crc >>> 0}, expected ${entry.crc >>> 0}`);
  return bytes;
}
