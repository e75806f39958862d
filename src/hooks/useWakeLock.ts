import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Keeps the screen on while `isActive`. A rejected call is ignored, because it must not interrupt the user. */
export function useWakeLock(isActive: boolean): void {
  const tag = useId();

  useEffect(() => {
    if (!isActive) return;

    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => {
      deactivateKeepAwake(tag).catch(() => undefined);
    };
  }, [isActive, tag]);
}
