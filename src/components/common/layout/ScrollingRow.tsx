import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';

interface ScrollingRowProps {
  children: ReactNode;
  onContentSizeChange?: () => void;
  ref?: Ref<ScrollView>;
}

/** A row of chips or thumbnails that scrolls horizontally through the screen margin. */
export function ScrollingRow({ children, onContentSizeChange, ref }: ScrollingRowProps): ReactNode {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={onContentSizeChange}
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
