import { getLocalDate, getLocalNoon } from '@/domain/dates';
import type { InlineDatePickerProps } from '@/services/Services';
import type { ReactNode } from 'react';

export function BrowserCalendar({
  value,
  label,
  colorScheme,
  accentColor,
  onChange,
}: InlineDatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      max="9999-12-31"
      defaultValue={getLocalDate(value)}
      onChange={({ target }) => target.value && onChange(getLocalNoon(target.value))}
      style={{
        colorScheme,
        color: 'FieldText',
        background: 'transparent',
        border: `2px solid ${accentColor}`,
        borderRadius: 12,
        font: '18px Figtree_400Regular',
        padding: 14,
        width: '100%',
      }}
    />
  );
}
