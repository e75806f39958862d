import { useOverlay } from '@/components/common/overlays/useOverlay';

import { NewChartSheet } from './NewChartSheet';

export function useNewChartSheet(initialProjectId: string | null): () => void {
  const openOverlay = useOverlay();
  return () =>
    openOverlay((closeOverlay) => (
      <NewChartSheet initialProjectId={initialProjectId} onClose={closeOverlay} />
    ));
}
