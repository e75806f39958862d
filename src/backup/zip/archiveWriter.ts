import { buf as calculateCrc } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';

import { METHOD_DEFLATE } from './constants';

const MAX_BLOCK_SIZE = 0xffff;
const BLOCK_HEADER_SIZE = 5;
// Constant, because fflate throws when the phone's year is outside 1980 to 2099.
const MODIFICATION_TIME = new Date(2020, 0, 1, 12);

interface ArchiveWriter {
  /** Does not compress: a JPEG would not shrink, and deflating JSON blocks the thread for about 1 s per MB. */
  addEntry(path: string, bytes: Uint8Array): void;
  /** Writes the central directory and returns the size of the archive in bytes. */
  finishArchive(): number;
}

/** Encodes `bytes` as uncompressed DEFLATE blocks. fflate's level 0 copies one byte per iteration. */
function encodeStoredBlocks(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  const blockCount = Math.max(1, Math.ceil(bytes.length / MAX_BLOCK_SIZE));
  const output = new Uint8Array(bytes.length + BLOCK_HEADER_SIZE * blockCount);
  const view = new DataView(output.buffer);

  for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
    const block = bytes.subarray(blockIndex * MAX_BLOCK_SIZE, (blockIndex + 1) * MAX_BLOCK_SIZE);
    const offset = blockIndex * (BLOCK_HEADER_SIZE + MAX_BLOCK_SIZE);
    const isFinalBlock = blockIndex === blockCount - 1;
    view.setUint8(offset, isFinalBlock ? 1 : 0);
    view.setUint16(offset + 1, block.length, true);
    view.setUint16(offset + 3, ~block.length, true);
    output.set(block, offset + BLOCK_HEADER_SIZE);
  }
  return output;
}

/** Passes each entry to `writeBytes` as it is added, and retains none. Errors from `writeBytes` propagate. */
export function createArchiveWriter(writeBytes: (chunk: Uint8Array) => void): ArchiveWriter {
  let archiveSize = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    writeBytes(chunk);
    archiveSize += chunk.length;
  });

  function addEntry(path: string, bytes: Uint8Array): void {
    // A custom ZipInputFile replaces fflate's CRC loop, which is about 4 times slower under Hermes.
    const entry: ZipInputFile = {
      filename: path,
      size: bytes.length,
      crc: calculateCrc(bytes),
      compression: METHOD_DEFLATE,
      mtime: MODIFICATION_TIME,
    };
    zip.add(entry);
    entry.ondata?.(null, encodeStoredBlocks(bytes), true);
  }

  return {
    addEntry,
    finishArchive() {
      zip.end();
      return archiveSize;
    },
  };
}
