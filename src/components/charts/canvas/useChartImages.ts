import { useEffect, useMemo } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { type ChartEditorStore, selectToolCellValue } from '@/store/createChartEditorStore';

import { type ChartImages, createChartRaster } from './chartRaster';
import type { StrokeHandlers } from './useChartGesture';

type SharedImages = SharedValue<ChartImages | null>;

interface ImageController extends StrokeHandlers {
  /** Renders the editor's drawing now and after each change. Returns a function that unsubscribes. */
  subscribeToDrawing: () => () => void;
}

function createImageController(
  editor: ChartEditorStore,
  images: SharedImages,
  emptyCellColor: string,
): ImageController {
  const strokeCellIndexes = new Set<number>();
  let raster = createChartRaster(editor.getState().history.drawing, emptyCellColor);

  function renderDrawing(): void {
    raster = createChartRaster(editor.getState().history.drawing, emptyCellColor);
    images.set(raster.createImages());
  }

  return {
    subscribeToDrawing() {
      images.set(raster.createImages());
      return editor.subscribe((state, previousState) => {
        if (state.history !== previousState.history) renderDrawing();
      });
    },

    onStrokeExtend(cellIndexes) {
      for (const cellIndex of cellIndexes) strokeCellIndexes.add(cellIndex);
      // A fill has no preview, which would flash at the start of every pinch.
      if (editor.getState().tool === 'fill') return;

      const cellValue = selectToolCellValue(editor.getState());
      for (const cellIndex of cellIndexes) raster.setCell(cellIndex, cellValue);
      images.set(raster.createImages());
    },

    onStrokeEnd() {
      const { history, applyStroke } = editor.getState();
      const cellIndexes = [...strokeCellIndexes];
      strokeCellIndexes.clear();
      applyStroke(cellIndexes);
      // If the tool changed during the stroke, a stroke that records no step can still leave a preview.
      if (editor.getState().history === history) renderDrawing();
    },

    onStrokeCancel() {
      strokeCellIndexes.clear();
      renderDrawing();
    },
  };
}

/**
 * Keeps `images` equal to the editor's drawing plus the stroke in progress. The stroke reaches the editor only
 * when it ends, so a drag causes no React render before then.
 */
export function useChartImages(
  editor: ChartEditorStore,
  emptyCellColor: string,
): { images: SharedImages; strokeHandlers: StrokeHandlers } {
  const images = useSharedValue<ChartImages | null>(null);
  const controller = useMemo(
    () => createImageController(editor, images, emptyCellColor),
    [editor, images, emptyCellColor],
  );

  useEffect(() => controller.subscribeToDrawing(), [controller]);

  return { images, strokeHandlers: controller };
}
