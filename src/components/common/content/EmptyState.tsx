import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useIsSplitScreen } from '@/hooks/useIsSplitScreen';

import { AppText } from '../AppText';
import { YarnBall } from '../artwork/YarnBall';

const MAX_ARTWORK_SIZE = 200;
const ARTWORK_HEIGHT_RATIO = 0.22;

interface EmptyStateProps {
  title: string;
  message: string;
  /** Fills a circle. Defaults to a sage ball of yarn. */
  artwork?: ReactNode;
  /** The actions. */
  children?: ReactNode;
}

export function EmptyState({ title, message, artwork, children }: EmptyStateProps): ReactNode {
  const { height } = useWindowDimensions();
  const hasArtwork = !useIsSplitScreen();
  const artworkSize = Math.min(MAX_ARTWORK_SIZE, Math.round(height * ARTWORK_HEIGHT_RATIO));

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center px-8 py-4"
    >
      {hasArtwork && (
        <View
          className="mb-5 items-center justify-center overflow-hidden rounded-pill bg-tint"
          style={{ width: artworkSize, height: artworkSize }}
        >
          {artwork ?? <YarnBall size="82%" />}
        </View>
      )}
      <AppText role="heading" variant="title" className="text-center">
        {title}
      </AppText>
      <AppText tone="muted" className="mt-2 max-w-[300px] text-center">
        {message}
      </AppText>
      <View className="mt-5 max-w-full items-center gap-2">{children}</View>
    </ScrollView>
  );
}
