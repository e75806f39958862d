import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/content/Notice';
import { TextButton } from '@/components/common/controls/TextButton';
import { Screen } from '@/components/common/layout/Screen';
import { countCells, createDrawing } from '@/domain/charts/drawing';
import { EMPTY_CELL, type PixelChart } from '@/domain/schemas/pixelChart';
import { useActions } from '@/providers/StoreContext';
import { createChartEditorStore } from '@/store/createChartEditorStore';
import { MOTION_DURATION_MS } from '@/styles/theme';

import { ChartEditorHeader } from './ChartEditorHeader';
import { ToolPanel } from './ToolPanel';
import { useUnsavedDrawingGuard } from './useUnsavedDrawingGuard';
import { ChartCanvas } from '../canvas/ChartCanvas';
import { createFittedViewport } from '../canvas/viewport';

interface ChartEditorProps {
  chart: PixelChart;
}

/** Reads the cells and palette of `chart` once, on mount. From then on the editor store owns them. */
export function ChartEditor({ chart }: ChartEditorProps): ReactNode {
  const { id: chartId, width, height } = chart;
  const { t } = useTranslation();
  const { saveChartDrawing } = useActions();
  const [editor] = useState(() =>
    createChartEditorStore(createDrawing(chart), (editedDrawing) => saveChartDrawing(chartId, editedDrawing)),
  );
  const drawing = useStore(editor, (state) => state.history.drawing);
  const isSaved = useStore(editor, (state) => state.isSaved);
  const viewport = useSharedValue(createFittedViewport(width, height));
  useUnsavedDrawingGuard(editor, chartId);

  const paintedCount = width * height - countCells(drawing, EMPTY_CELL);

  function fitChart(): void {
    viewport.set(withTiming(createFittedViewport(width, height), { duration: MOTION_DURATION_MS }));
  }

  return (
    <Screen>
      <ChartEditorHeader chart={chart} editor={editor} />
      <View className="flex-1">
        <ChartCanvas
          editor={editor}
          viewport={viewport}
          accessibilityLabel={t('charts.editor.canvas', { width, height, paintedCount })}
        />
        {/* Messages overlay the canvas, because resizing it would move the cells between two strokes. */}
        {isSaved && paintedCount === 0 && (
          <View pointerEvents="none" className="absolute inset-x-4 top-1 items-center">
            <View className="rounded-card border border-border bg-surface px-3 py-1.5">
              <AppText variant="caption" tone="muted" className="text-center">
                {t('charts.editor.gestureHint')}
              </AppText>
            </View>
          </View>
        )}
        {!isSaved && (
          <View className="absolute inset-x-4 top-1">
            <Notice
              variant="danger"
              message={t('charts.editor.saveFailed')}
              action={
                <TextButton
                  label={t('charts.editor.retry')}
                  tone="danger"
                  onPress={() => editor.getState().flushDrawing()}
                />
              }
            />
          </View>
        )}
      </View>
      <ToolPanel editor={editor} onFit={fitChart} />
    </Screen>
  );
}
