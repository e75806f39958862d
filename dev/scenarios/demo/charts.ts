import type { PixelChart } from '@/domain/schemas/pixelChart';

export function createDemoCharts(_now: Date): PixelChart[] {
  return [];
}
