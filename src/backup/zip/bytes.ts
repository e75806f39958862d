import { strFromU8 } from 'fflate';

import type { ByteSource } from '@/services/BackupFiles';

import { assertIntact } from '../BackupError';

export function readRange(source: ByteSource, offset: number, length: number): Uint8Array {
  assertIntact(
    offset + length <= source.size,
    `offset=${offset} length=${length} exceeds size=${source.size}`,
  );
  const bytes = source.readBytes(offset, length);
  assertIntact(bytes.length === length, `read ${bytes.length} bytes at offset=${offset}, expected ${length}`);
  return bytes;
}

export function readView(source: ByteSource, offset: number, length: number): DataView {
  const bytes = readRange(source, offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

/** Latin-1 maps each byte to one character, so names in any encoding stay distinct. */
export function readLatin1(view: DataView, offset: number, length: number): string {
  return strFromU8(new Uint8Array(view.buffer, view.byteOffset + offset, length), true);
}
