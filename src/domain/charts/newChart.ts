import * as z from 'zod';

import { MAX_PALETTE_SIZE } from '../limits';
import { createNumberInput } from '../numberInput';
import type { DecimalSeparator } from '../parseDecimal';
import { type PixelChart, pixelChartSchema } from '../schemas/pixelChart';

const DEFAULT_CHART_SIZE = 20;

/** Moss, oat, rust, mustard and denim. */
export const DEFAULT_CHART_PALETTE = ['#7F9B63', '#EADFCB', '#BC6844', '#D6A545', '#4A6088'];

export type NewChartInput = Pick<PixelChart, 'name' | 'width' | 'height' | 'projectId'>;

interface NewChartFields {
  name: string;
  width: string;
  height: string;
  projectId?: string | null;
}

interface NewChartForm {
  schema: z.ZodType<NewChartInput, NewChartFields>;
  initialValues: NewChartFields;
}

export function createNewChartForm(
  decimalSeparator: DecimalSeparator,
  projectId: string | null,
): NewChartForm {
  const { shape } = pixelChartSchema;
  const sizeInput = createNumberInput(shape.width, { decimalSeparator, storedValue: DEFAULT_CHART_SIZE });

  return {
    schema: z.object({
      name: shape.name,
      width: sizeInput.schema,
      height: sizeInput.schema,
      projectId: shape.projectId,
    }),
    initialValues: { name: '', width: sizeInput.initialText, height: sizeInput.initialText, projectId },
  };
}

export function createInitialPalette(yarnColors: readonly string[]): string[] {
  return yarnColors.length > 0 ? yarnColors.slice(0, MAX_PALETTE_SIZE) : DEFAULT_CHART_PALETTE;
}
