import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  addPaletteColor,
  type Drawing,
  fillRegion,
  paintCells,
  removePaletteColor,
  replacePaletteColor,
} from '@/domain/charts/drawing';
import { type DrawingHistory, recordStep, redoStep, undoStep } from '@/domain/charts/history';
import { EMPTY_CELL } from '@/domain/schemas/pixelChart';
import { StorageError } from '@/storage/Repository';

export type ChartTool = 'paint' | 'erase' | 'fill';

interface ChartEditorState {
  history: DrawingHistory;
  tool: ChartTool;
  selectedColorIndex: number;
  /** False from a failed save until the next successful one. */
  isSaved: boolean;
}

interface ChartEditorActions {
  selectTool: (tool: ChartTool) => void;
  /** Also switches from the eraser to the brush. */
  selectColor: (colorIndex: number) => void;
  /** Applies the tool to the cells of one gesture, as one step. A fill starts at the first cell. */
  applyStroke: (cellIndexes: readonly number[]) => void;
  /** Adds the color and selects it. */
  addColor: (colorHex: string) => void;
  replaceSelectedColor: (colorHex: string) => void;
  removeSelectedColor: () => void;
  undoEdit: () => void;
  redoEdit: () => void;
  /** Saves the drawing if it is unsaved, and returns the resulting `isSaved`. */
  flushDrawing: () => boolean;
}

export type ChartEditorStore = StoreApi<ChartEditorState & ChartEditorActions>;

/** Returns the value that the current tool writes to a cell. */
export function selectToolCellValue({ tool, selectedColorIndex }: ChartEditorState): number {
  return tool === 'erase' ? EMPTY_CELL : selectedColorIndex;
}

/** Holds the state of one open editor. It calls `saveDrawing` after each step, and keeps the step if that fails. */
export function createChartEditorStore(
  initialDrawing: Drawing,
  saveDrawing: (drawing: Drawing) => void,
): ChartEditorStore {
  return createStore<ChartEditorState & ChartEditorActions>((setState, getState) => {
    function getDrawing(): Drawing {
      return getState().history.drawing;
    }

    function persistDrawing(): boolean {
      try {
        saveDrawing(getDrawing());
        setState({ isSaved: true });
      } catch (error) {
        setState({ isSaved: false });
        if (!(error instanceof StorageError)) throw error;
      }
      return getState().isSaved;
    }

    function setHistory(history: DrawingHistory): void {
      if (history === getState().history) return;

      const lastColorIndex = history.drawing.palette.length - 1;
      setState({ history, selectedColorIndex: Math.min(getState().selectedColorIndex, lastColorIndex) });
      persistDrawing();
    }

    function commitDrawing(drawing: Drawing): void {
      setHistory(recordStep(getState().history, drawing));
    }

    function selectColor(colorIndex: number): void {
      setState(({ tool }) => ({ selectedColorIndex: colorIndex, tool: tool === 'erase' ? 'paint' : tool }));
    }

    return {
      history: { drawing: initialDrawing, undoStack: [], redoStack: [] },
      tool: 'paint',
      selectedColorIndex: 0,
      isSaved: true,

      selectTool: (tool) => setState({ tool }),
      selectColor,

      applyStroke(cellIndexes) {
        const [startIndex] = cellIndexes;
        if (startIndex === undefined) return;

        const cellValue = selectToolCellValue(getState());
        if (getState().tool === 'fill') commitDrawing(fillRegion(getDrawing(), startIndex, cellValue));
        else commitDrawing(paintCells(getDrawing(), cellIndexes, cellValue));
      },

      addColor(colorHex) {
        commitDrawing(addPaletteColor(getDrawing(), colorHex));
        selectColor(getDrawing().palette.indexOf(colorHex));
      },

      replaceSelectedColor(colorHex) {
        commitDrawing(replacePaletteColor(getDrawing(), getState().selectedColorIndex, colorHex));
      },

      removeSelectedColor() {
        commitDrawing(removePaletteColor(getDrawing(), getState().selectedColorIndex));
      },

      undoEdit: () => setHistory(undoStep(getState().history)),
      redoEdit: () => setHistory(redoStep(getState().history)),
      flushDrawing: () => getState().isSaved || persistDrawing(),
    };
  });
}
