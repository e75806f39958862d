import { useMemo, useState } from 'react';

import type { StashOrder } from '@/domain/schemas/settings';
import {
  EMPTY_STASH_FILTER,
  filterStash,
  sortStash,
  type StashEntry,
  type StashFilter,
} from '@/domain/stash/stashList';
import { useLocale } from '@/providers/LocaleProvider';
import { useActions, useAppStore, useDatabase } from '@/providers/StoreContext';
import { selectStashEntries } from '@/store/selectors/yarnSelectors';

import { useSaving } from './useSaving';
import { useYarnAddedListener } from './useYarnAddedListener';

interface StashList {
  /** The entries that match `filter`, in `order`. */
  entries: StashEntry[];
  totalCount: number;
  filter: StashFilter;
  order: StashOrder;
  updateFilter: (changes: Partial<StashFilter>) => void;
  clearFilter: () => void;
  setOrder: (order: StashOrder) => void;
}

export function useStashList(): StashList {
  const { collator } = useLocale();
  const store = useAppStore();
  const { updateSettings } = useActions();
  const { trySave } = useSaving();
  const allEntries = useDatabase(selectStashEntries);
  const [filter, setFilter] = useState(EMPTY_STASH_FILTER);
  const order = useDatabase((database) => database.settings.stashOrder);
  // Sorting comes first, so that a keystroke in the search field only filters.
  const sortedEntries = useMemo(() => sortStash(allEntries, order, collator), [allEntries, order, collator]);

  // A filter that would hide a new yarn is cleared, so that the list shows the change.
  useYarnAddedListener((yarn) => {
    const matches = filterStash(selectStashEntries(store.getState()), filter);
    if (!matches.some((entry) => entry.yarn === yarn)) setFilter(EMPTY_STASH_FILTER);
  });

  return {
    entries: filterStash(sortedEntries, filter),
    totalCount: allEntries.length,
    filter,
    order,
    updateFilter: (changes) => setFilter((currentFilter) => ({ ...currentFilter, ...changes })),
    clearFilter: () => setFilter(EMPTY_STASH_FILTER),
    setOrder: (stashOrder) => trySave(() => updateSettings({ stashOrder })),
  };
}
