import * as fc from 'fast-check';

import { createAppStore } from '@/store/createAppStore';

import {
  createPopulatedServices,
  exportArchive,
  readImportedState,
  readStoredState,
} from '../support/backups';
import { commandCalls, runCommandCalls } from '../support/storeCommands';

test('any state that the actions reach exports and imports to the same records and photo bytes', async () => {
  const property = fc.asyncProperty(commandCalls, fc.uint8Array(), async (calls, photoBytes) => {
    const services = createPopulatedServices();
    services.photoStore.files.set('photos/yarn.jpg', photoBytes);
    await runCommandCalls(createAppStore(services), services.photoStore, calls);
    const state = readStoredState(services);

    const { bytes } = await exportArchive(services);

    expect(await readImportedState(bytes)).toEqual({
      ...state,
      settings: { ...state.settings, runningTimer: null },
    });
  });

  await fc.assert(property, { numRuns: 200 });
});
