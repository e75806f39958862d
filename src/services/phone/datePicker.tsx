import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DatePicker, InlineDatePickerProps } from '../Services';

function IosCalendar({
  value,
  label,
  languageTag,
  colorScheme,
  accentColor,
  onChange,
}: InlineDatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={value}
      accessibilityLabel={label}
      locale={languageTag}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

function openAndroidDialog(value: Date, onChange: (value: Date) => void): void {
  DateTimePickerAndroid.open({ mode: 'date', value, onValueChange: (_event, date) => onChange(date) });
}

export function createPhoneDatePicker(): DatePicker {
  return Platform.OS === 'android'
    ? { kind: 'dialog', openDialog: openAndroidDialog }
    : { kind: 'inline', Calendar: IosCalendar };
}
