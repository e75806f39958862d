import { openTab, pressButton } from './interactions';
import { advanceTimers } from './renderApp';

export async function pickBackup({ backupFiles }, bytes) {
  backupFiles.pickedBytes = bytes;
  await pressButton('Import backup');
}

export async function confirmImport() {
  await pressButton('Replace all');
  // The stash list renders its items one frame after it mounts.
  await advanceTimers();
}

export async function pickBackupInSettings(services, bytes) {
  await openTab('Settings');
  await pickBackup(services, bytes);
}

export async function exportFromSettings() {
  await openTab('Settings');
  await pressButton('Export backup');
}

/** Makes the second call of `photoStore[methodName]` wait, and returns a function that lets it finish. */
export function suspendSecondCall(photoStore, methodName) {
  const originalMethod = photoStore[methodName];
  let resolveCall;
  const suspension = new Promise((resolve) => (resolveCall = resolve));
  jest
    .spyOn(photoStore, methodName)
    .mockImplementationOnce(originalMethod)
    .mockImplementationOnce((argument) => suspension.then(() => originalMethod(argument)));

  return () => {
    setTimeout(resolveCall);
    return advanceTimers();
  };
}
