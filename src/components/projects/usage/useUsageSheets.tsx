import { useOverlay } from '@/components/common/overlays/useOverlay';
import { useYarnPicker } from '@/components/stash/picker/useYarnPicker';
import type { UsageEntryMode } from '@/domain/projects/usageForm';
import type { YarnUsage } from '@/domain/schemas/project';

import { UsageSheet } from './UsageSheet';

interface UsageSheets {
  /** Opens the yarn picker, and then the sheet for the picked yarn. */
  openNewUsage: () => void;
  openUsage: (usage: YarnUsage) => void;
}

export function useUsageSheets(projectId: string, initialMode: UsageEntryMode): UsageSheets {
  const openOverlay = useOverlay();
  const pickYarn = useYarnPicker();

  function openSheet(yarnId: string | null, editedUsage?: YarnUsage): void {
    openOverlay((closeOverlay) => (
      <UsageSheet
        projectId={projectId}
        initialYarnId={yarnId}
        initialMode={initialMode}
        editedUsage={editedUsage}
        onClose={closeOverlay}
      />
    ));
  }

  return {
    openNewUsage: () => pickYarn((yarn) => openSheet(yarn.id)),
    openUsage: (usage) => openSheet(usage.yarnId, usage),
  };
}
