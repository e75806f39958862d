import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { KnitSwatch, type SwatchSize } from '@/components/common/artwork/KnitSwatch';
import { PhotoImage } from '@/components/common/artwork/PhotoImage';
import { useDatabase } from '@/providers/StoreContext';
import { selectPhotoPaths } from '@/store/selectors/photoSelectors';
import { selectProjectColors } from '@/store/selectors/projectSelectors';

interface ProjectCoverProps {
  projectId: string;
  className: string;
  swatchSize?: SwatchSize;
}

/** The project's first photo, or a swatch in the colors of its yarns. */
export function ProjectCover({
  projectId,
  className,
  swatchSize = 'thumbnail',
}: ProjectCoverProps): ReactNode {
  const coverPath = useDatabase((database) => selectPhotoPaths(database, 'project', projectId)[0]);
  const colors = useDatabase((database) => selectProjectColors(database, projectId));

  return (
    <View className={clsx('overflow-hidden bg-tint', className)}>
      <PhotoImage filePath={coverPath} fallback={<KnitSwatch colors={colors} size={swatchSize} />} />
    </View>
  );
}
