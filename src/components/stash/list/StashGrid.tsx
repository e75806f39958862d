import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';

import { FLOATING_BUTTON_CLEARANCE } from '@/components/common/controls/FloatingAddButton';
import { RecordList } from '@/components/common/layout/RecordList';
import type { StashOrder } from '@/domain/schemas/settings';
import type { StashEntry, StashFilter } from '@/domain/stash/stashList';
import { useColumnCount } from '@/hooks/useColumnCount';
import { useYarnAddedListener } from '@/hooks/useYarnAddedListener';
import { SPACING } from '@/styles/theme';

import { YarnCard } from './YarnCard';

interface StashGridProps {
  entries: StashEntry[];
  /** A change of `filter` or `order` scrolls to the top. */
  filter: StashFilter;
  order: StashOrder;
}

export function StashGrid({ entries, filter, order }: StashGridProps): ReactNode {
  const listRef = useRef<FlashListRef<StashEntry>>(null);
  const columnCount = useColumnCount();

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [filter, order]);

  useYarnAddedListener(() => {
    if (order === 'newest') listRef.current?.scrollToTop();
  });

  return (
    <RecordList
      key={columnCount}
      ref={listRef}
      data={entries}
      numColumns={columnCount}
      keyExtractor={({ yarn }) => yarn.id}
      renderItem={({ item }) => <YarnCard entry={item} />}
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: SPACING.screen - SPACING.gap / 2,
        paddingBottom: FLOATING_BUTTON_CLEARANCE,
      }}
    />
  );
}
