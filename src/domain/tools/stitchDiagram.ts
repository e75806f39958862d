import type { ShapingPlan } from './shaping';
import { CONSUMED_BY_KNIT, iterateRuns } from './shapingSteps';

// Widths are multiples of the width of a plain stitch.
export const SYMBOL_WIDTHS = { plain: 1, change: 1.6, collapsedRun: 9 } as const;
const MIN_LINE_WIDTH = 32;
const MAX_LINE_WIDTH = 52;
const MAX_DIAGRAM_WIDTH = 4 * MAX_LINE_WIDTH;
/** Prevents layout rounding from wrapping the last symbol of a full line. */
const ROUNDING_MARGIN = 0.2;

interface DiagramSymbol {
  kind: keyof typeof SYMBOL_WIDTHS;
  stitchCount: number;
}

interface DiagramLayout {
  symbols: DiagramSymbol[];
  /** The width at which `symbols` wrap into lines of similar length. */
  lineWidth: number;
  /** Less than the plan's `finalStitchCount` if the diagram is truncated. */
  shownStitchCount: number;
}

/** Runs of plain stitches collapse to one symbol when the diagram would overflow and collapsing shortens it. */
function shouldCollapseRuns({ finalStitchCount, groupCount }: ShapingPlan): boolean {
  const plainWidth = (finalStitchCount - groupCount) * SYMBOL_WIDTHS.plain;
  const isOverflowing = plainWidth + groupCount * SYMBOL_WIDTHS.change > MAX_DIAGRAM_WIDTH;
  return isOverflowing && plainWidth / groupCount > SYMBOL_WIDTHS.collapsedRun;
}

function* iterateSymbols(plan: ShapingPlan): Generator<DiagramSymbol> {
  const isCollapsed = shouldCollapseRuns(plan);
  for (const { consumedCount, count } of iterateRuns(plan.steps)) {
    const kind = consumedCount === CONSUMED_BY_KNIT ? 'plain' : 'change';
    if (kind === 'plain' && isCollapsed) {
      yield { kind: 'collapsedRun', stitchCount: count };
      continue;
    }
    for (let stitchIndex = 0; stitchIndex < count; stitchIndex++) yield { kind, stitchCount: 1 };
  }
}

function calculateLineWidth(symbols: DiagramSymbol[], totalWidth: number): number {
  const lineCount = Math.ceil(totalWidth / MAX_LINE_WIDTH);
  if (lineCount === 1) return Math.max(totalWidth, MIN_LINE_WIDTH) + ROUNDING_MARGIN;

  const maxSymbolWidth = Math.max(...symbols.map(({ kind }) => SYMBOL_WIDTHS[kind]));
  return totalWidth / lineCount + maxSymbolWidth;
}

/** Lays out the stitches that `plan` produces. The work is bounded by MAX_DIAGRAM_WIDTH for any stitch count. */
export function buildStitchDiagram(plan: ShapingPlan): DiagramLayout {
  const symbols: DiagramSymbol[] = [];
  let totalWidth = 0;
  let shownStitchCount = 0;

  for (const symbol of iterateSymbols(plan)) {
    if (totalWidth + SYMBOL_WIDTHS[symbol.kind] > MAX_DIAGRAM_WIDTH) break;
    symbols.push(symbol);
    totalWidth += SYMBOL_WIDTHS[symbol.kind];
    shownStitchCount += symbol.stitchCount;
  }

  return { symbols, lineWidth: calculateLineWidth(symbols, totalWidth), shownStitchCount };
}
