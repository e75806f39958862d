import type { ReactNode } from 'react';
import { View } from 'react-native';

import { KnitSwatch } from '@/components/common/artwork/KnitSwatch';
import { clampNumber } from '@/domain/numbers';

const MIN_SIDE = 16;
const MAX_SIDE = 104;

interface FabricPreviewProps {
  widthCm: number | null;
  heightCm: number | null;
}

/** Knitted fabric in the proportions of the target size. Renders nothing while a dimension is null. */
export function FabricPreview({ widthCm, heightCm }: FabricPreviewProps): ReactNode {
  if (widthCm === null || heightCm === null) return null;

  const aspectRatio = widthCm / heightCm;
  const width = clampNumber(MAX_SIDE * aspectRatio, MIN_SIDE, MAX_SIDE);
  const height = clampNumber(MAX_SIDE / aspectRatio, MIN_SIDE, MAX_SIDE);

  return (
    <View className="overflow-hidden rounded-lg" style={{ width, height }}>
      <KnitSwatch />
    </View>
  );
}
