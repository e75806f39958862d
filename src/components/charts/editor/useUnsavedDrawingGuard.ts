import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useConfirmation } from '@/components/common/overlays/useConfirmation';
import { useAppStore } from '@/providers/StoreContext';
import type { ChartEditorStore } from '@/store/createChartEditorStore';
import { selectChart } from '@/store/selectors/chartSelectors';

/** After a failed save, retries before the screen is removed, and asks for confirmation if it fails again. */
export function useUnsavedDrawingGuard(editor: ChartEditorStore, chartId: string): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const requestConfirmation = useConfirmation();
  const isSaved = useStore(editor, (state) => state.isSaved);

  usePreventRemove(!isSaved, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    const isDeleted = selectChart(store.getState(), chartId) === undefined;
    if (isDeleted || editor.getState().flushDrawing()) {
      leaveScreen();
      return;
    }

    requestConfirmation({
      title: t('common.discard.title'),
      message: t('charts.editor.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      onConfirm: leaveScreen,
    });
  });
}
