import type { ReactNode } from 'react';

import { KnitSwatch } from '@/components/common/artwork/KnitSwatch';
import { CoverPhoto } from '@/components/photos/CoverPhoto';
import { useDatabase } from '@/providers/StoreContext';
import { selectPhotoPaths } from '@/store/selectors/photoSelectors';
import { selectProjectColors } from '@/store/selectors/projectSelectors';

interface ProjectBannerProps {
  projectId: string;
}

export function ProjectBanner({ projectId }: ProjectBannerProps): ReactNode {
  const photoPaths = useDatabase((database) => selectPhotoPaths(database, 'project', projectId));
  const colors = useDatabase((database) => selectProjectColors(database, projectId));

  return <CoverPhoto photoPaths={photoPaths} artwork={<KnitSwatch colors={colors} size="banner" />} />;
}
