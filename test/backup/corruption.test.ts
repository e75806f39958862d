import { BackupError } from '@/backup/BackupError';

import { createPopulatedServices, exportArchive, readImportedState } from '../support/backups';

let archive;
let expectedJson;

beforeAll(async () => {
  archive = (await exportArchive(createPopulatedServices())).bytes;
  expectedJson = JSON.stringify(await readImportedState(archive));
  // Node delays each timer by 1 ms, which thousands of imports would multiply.
  jest.spyOn(globalThis, 'setTimeout').mockImplementation((callback) => setImmediate(callback));
});

afterAll(() => jest.restoreAllMocks());

async function importsWrongData(bytes) {
  try {
    return JSON.stringify(await readImportedState(bytes)) !== expectedJson;
  } catch (error) {
    if (error instanceof BackupError) return false;
    throw error;
  }
}

test('no single bit flip imports wrong data', async () => {
  const undetectedBitIndexes = [];
  for (let bitIndex = 0; bitIndex < archive.length * 8; bitIndex++) {
    const corruptArchive = archive.slice();
    corruptArchive[Math.floor(bitIndex / 8)] ^= 1 << (bitIndex % 8);
    if (await importsWrongData(corruptArchive)) undetectedBitIndexes.push(bitIndex);
  }

  expect(undetectedBitIndexes).toEqual([]);
});

test('every truncation is refused', async () => {
  for (let byteCount = 0; byteCount < archive.length; byteCount++) {
    await expect(readImportedState(archive.slice(0, byteCount))).rejects.toBeInstanceOf(BackupError);
  }
});
