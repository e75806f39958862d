import * as z from 'zod';

import { MAX_CHART_SIZE, MAX_PALETTE_SIZE, MIN_CHART_SIZE } from '../limits';
import { colorHexSchema, dateTimeSchema, idSchema, makeOptional, requiredLineSchema } from './fields';

export const EMPTY_CELL = -1;

const chartSizeSchema = z.number().int().min(MIN_CHART_SIZE).max(MAX_CHART_SIZE);

export const pixelChartSchema = z
  .object({
    id: idSchema,
    name: requiredLineSchema,
    width: chartSizeSchema,
    height: chartSizeSchema,
    palette: z.array(colorHexSchema).min(1).max(MAX_PALETTE_SIZE),
    /** Palette indexes or EMPTY_CELL, row-major from the top left. */
    cells: z.array(z.number()),
    projectId: makeOptional(idSchema),
    updatedAt: dateTimeSchema,
  })
  .refine((chart) => chart.cells.length === chart.width * chart.height, {
    path: ['cells'],
    error: 'cells.length must equal width * height',
  })
  .refine((chart) => chart.cells.every((cell) => cell === EMPTY_CELL || chart.palette[cell] !== undefined), {
    path: ['cells'],
    error: `each cell must be a palette index or ${EMPTY_CELL}`,
  });

export type PixelChart = z.output<typeof pixelChartSchema>;
