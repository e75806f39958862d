import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface GroupedListItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** Gives the items of a virtualized list the look of one RowGroup. */
export function GroupedListItem({ index, itemCount, children }: GroupedListItemProps): ReactNode {
  return (
    <View
      className={clsx(
        'border-x border-b border-border bg-surface',
        index === 0 && 'rounded-t-card border-t',
        index === itemCount - 1 && 'rounded-b-card',
      )}
    >
      {children}
    </View>
  );
}
