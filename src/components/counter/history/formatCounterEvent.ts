import type { TFunction } from 'i18next';

import type { CounterEvent } from '@/domain/schemas/counter';

/** "+1 → 42" or "Reset → 0" */
export function formatCounterEvent({ kind, previousValue, value }: CounterEvent, t: TFunction): string {
  if (kind === 'edit' || kind === 'reset') return `${t(`counter.history.${kind}`)} → ${value}`;

  const sign = kind === 'increment' ? '+' : '−';
  return `${sign}${Math.abs(value - previousValue)} → ${value}`;
}
