import { StackActions, useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { IconButton } from '@/components/common/controls/IconButton';
import { ScreenHeader } from '@/components/common/layout/ScreenHeader';
import type { PixelChart } from '@/domain/schemas/pixelChart';
import { joinDetails } from '@/i18n/joinDetails';
import type { ChartEditorStore } from '@/store/createChartEditorStore';

import { formatChartSize } from '../formatChartSize';
import { useChartMenu } from '../sheets/useChartMenu';

interface ChartEditorHeaderProps {
  chart: PixelChart;
  editor: ChartEditorStore;
}

export function ChartEditorHeader({ chart, editor }: ChartEditorHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { history, isSaved, undoEdit, redoEdit, flushDrawing } = useStore(editor);
  const openChartMenu = useChartMenu({
    onDuplicated: (copyId) => navigation.dispatch(StackActions.replace('ChartEditor', { chartId: copyId })),
    onDeleted: navigation.goBack,
  });

  function handleMenuPress(): void {
    // Duplicate copies the stored chart, which lacks the latest steps after a failed save.
    flushDrawing();
    openChartMenu(chart);
  }

  return (
    <ScreenHeader
      title={chart.name}
      subtitle={joinDetails(
        formatChartSize(chart),
        t(isSaved ? 'charts.editor.saved' : 'charts.editor.unsaved'),
      )}
      iconActions={
        <>
          <IconButton
            icon={Undo2}
            label={t('common.undo')}
            isDisabled={history.undoStack.length === 0}
            onPress={undoEdit}
          />
          <IconButton
            icon={Redo2}
            label={t('charts.editor.redo')}
            isDisabled={history.redoStack.length === 0}
            onPress={redoEdit}
          />
          <IconButton icon={Ellipsis} label={t('common.more')} onPress={handleMenuPress} />
        </>
      }
    />
  );
}
