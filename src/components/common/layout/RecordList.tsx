import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

/** Points rendered beyond each edge. Items carry vector artwork, so each offscreen one delays a change. */
const DRAW_DISTANCE = 150;
/** FlashList would otherwise keep its scroll anchor, and hide a record that is inserted at the top. */
const SCROLL_ANCHORING = { disabled: true };

interface RecordListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

export function RecordList<Item>(listProps: RecordListProps<Item>): ReactNode {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
