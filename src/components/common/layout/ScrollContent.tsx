import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useContentPadding } from './Screen';

interface ScrollContentProps {
  children: ReactNode;
}

export function ScrollContent({ children }: ScrollContentProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={useContentPadding()}>
      <View className="gap-3">{children}</View>
    </ScrollView>
  );
}
