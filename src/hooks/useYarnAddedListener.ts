import { useEffect, useEffectEvent } from 'react';

import type { Yarn } from '@/domain/schemas/yarn';
import { useAppStore } from '@/providers/StoreContext';

/** Calls `onYarnAdded` when a record is appended to the yarns table. */
export function useYarnAddedListener(onYarnAdded: (yarn: Yarn) => void): void {
  const store = useAppStore();
  const handleYarnAdded = useEffectEvent(onYarnAdded);

  useEffect(
    () =>
      store.subscribe(({ yarns }, previousState) => {
        const addedYarn = yarns[previousState.yarns.length];
        if (addedYarn) handleYarnAdded(addedYarn);
      }),
    [store],
  );
}
