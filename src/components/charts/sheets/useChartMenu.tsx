import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import type { MenuItem } from '@/components/common/overlays/MenuSheet';
import { useConfirmation } from '@/components/common/overlays/useConfirmation';
import { useMenu } from '@/components/common/overlays/useMenu';
import { useOverlay } from '@/components/common/overlays/useOverlay';
import type { PixelChart } from '@/domain/schemas/pixelChart';
import { useSaving } from '@/hooks/useSaving';
import { useSnackbar } from '@/providers/SnackbarProvider';
import { useActions, useAppStore } from '@/providers/StoreContext';
import { selectProject } from '@/store/selectors/projectSelectors';

import { ProjectPickerSheet } from './ProjectPickerSheet';
import { RenameChartSheet } from './RenameChartSheet';

interface ChartMenuCallbacks {
  onDuplicated?: (copyId: string) => void;
  onDeleted?: () => void;
}

export function useChartMenu({ onDuplicated, onDeleted }: ChartMenuCallbacks = {}): (
  chart: PixelChart,
) => void {
  const { t } = useTranslation();
  const store = useAppStore();
  const { deleteChart, duplicateChart, setChartProject } = useActions();
  const { trySave } = useSaving();
  const showSnackbar = useSnackbar();
  const openMenu = useMenu();
  const openOverlay = useOverlay();
  const requestConfirmation = useConfirmation();

  function openRenameSheet(chart: PixelChart): void {
    openOverlay((closeOverlay) => <RenameChartSheet chart={chart} onClose={closeOverlay} />);
  }

  function saveCopy(chart: PixelChart): void {
    trySave(() => {
      const copyId = duplicateChart(chart.id, t('charts.copySuffix'));
      onDuplicated?.(copyId);
    });
  }

  function saveProject(chart: PixelChart, projectId: string | null): void {
    if (!trySave(() => setChartProject(chart.id, projectId))) return;

    const project = selectProject(store.getState(), projectId);
    showSnackbar({
      message: project ? t('charts.project.linked', { name: project.name }) : t('charts.project.unlinked'),
    });
  }

  function openProjectPicker(chart: PixelChart): void {
    openOverlay((closeOverlay) => (
      <ProjectPickerSheet onPick={(projectId) => saveProject(chart, projectId)} onClose={closeOverlay} />
    ));
  }

  function confirmDelete(chart: PixelChart): void {
    requestConfirmation({
      title: t('common.deleteTitle', { name: chart.name }),
      message: t('charts.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm() {
        if (trySave(() => deleteChart(chart.id))) onDeleted?.();
      },
    });
  }

  function createProjectItems(chart: PixelChart): MenuItem[] {
    const project = selectProject(store.getState(), chart.projectId);
    const linkItem = {
      label: t(project ? 'charts.menu.relink' : 'charts.menu.link'),
      icon: Link,
      onPress: () => openProjectPicker(chart),
    };
    if (!project) return [linkItem];

    const unlinkLabel = t('charts.menu.unlink', { name: project.name });
    return [linkItem, { label: unlinkLabel, icon: Unlink, onPress: () => saveProject(chart, null) }];
  }

  return (chart) =>
    openMenu(chart.name, [
      { label: t('charts.menu.rename'), icon: Pencil, onPress: () => openRenameSheet(chart) },
      { label: t('charts.menu.duplicate'), icon: Copy, onPress: () => saveCopy(chart) },
      ...createProjectItems(chart),
      {
        label: t('charts.menu.delete'),
        icon: Trash2,
        isDestructive: true,
        onPress: () => confirmDelete(chart),
      },
    ]);
}
