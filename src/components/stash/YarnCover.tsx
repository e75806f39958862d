import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoImage } from '@/components/common/artwork/PhotoImage';
import { YarnBall } from '@/components/common/artwork/YarnBall';
import type { Yarn } from '@/domain/schemas/yarn';
import { useDatabase } from '@/providers/StoreContext';
import { selectPhotoPaths } from '@/store/selectors/photoSelectors';

import { getArtworkColors } from './yarnColors';

interface YarnCoverProps {
  /** Undefined for a deleted yarn. */
  yarn: Yarn | undefined;
  className?: string;
}

/** The yarn's first photo, or a ball in its color. Defaults to the thumbnail size of a list row. */
export function YarnCover({ yarn, className = 'h-12 w-12 rounded-field' }: YarnCoverProps): ReactNode {
  const coverPath = useDatabase((database) => yarn && selectPhotoPaths(database, 'yarn', yarn.id)[0]);
  const { colorHex, backgroundColor } = getArtworkColors(yarn);

  return (
    <View
      className={clsx('items-center justify-center overflow-hidden', className)}
      style={{ backgroundColor }}
    >
      <PhotoImage filePath={coverPath} fallback={<YarnBall colorHex={colorHex} size="92%" />} />
    </View>
  );
}
