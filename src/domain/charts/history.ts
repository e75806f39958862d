import type { Drawing } from './drawing';

const MAX_UNDO_STEPS = 100;

export interface DrawingHistory {
  drawing: Drawing;
  undoStack: readonly Drawing[];
  redoStack: readonly Drawing[];
}

// Each function returns the same `history` object if nothing changes.

export function recordStep(history: DrawingHistory, drawing: Drawing): DrawingHistory {
  if (drawing === history.drawing) return history;
  return {
    drawing,
    undoStack: [...history.undoStack, history.drawing].slice(-MAX_UNDO_STEPS),
    redoStack: [],
  };
}

export function undoStep(history: DrawingHistory): DrawingHistory {
  const drawing = history.undoStack.at(-1);
  if (!drawing) return history;
  return {
    drawing,
    undoStack: history.undoStack.slice(0, -1),
    redoStack: [...history.redoStack, history.drawing],
  };
}

export function redoStep(history: DrawingHistory): DrawingHistory {
  const drawing = history.redoStack.at(-1);
  if (!drawing) return history;
  return {
    drawing,
    undoStack: [...history.undoStack, history.drawing],
    redoStack: history.redoStack.slice(0, -1),
  };
}
