import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, use, useImperativeHandle, useRef } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { getLocalDate, getLocalNoon } from '@/domain/dates';
import { useLocale } from '@/providers/LocaleProvider';
import { useServices } from '@/providers/ServicesContext';

import { AppText } from '../AppText';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { CalendarSheet } from './CalendarSheet';
import { FieldBox } from './FieldBox';
import { FieldFrame } from './FieldFrame';
import type { FieldBinding } from './FormField';
import { FieldScrollingContext } from './FormScrollView';
import { IconButton } from '../controls/IconButton';
import { useOverlay } from '../overlays/useOverlay';

interface DateFieldProps<Input extends FieldValues, Output> extends FieldBinding<Input, Output> {
  label: string;
  isClearable?: boolean;
}

/** Bound to a `YYYY-MM-DD` or null value of a form. */
export function DateField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  isClearable = true,
}: DateFieldProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useLocale();
  const { datePicker, clock } = useServices();
  const openOverlay = useOverlay();
  const fieldScrolling = use(FieldScrollingContext);
  const frameRef = useRef<View>(null);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const date: string | null = value;
  const dateText = date ? formatFullDate(date) : t('common.notSet');
  const canClear = isClearable && date !== null;

  useImperativeHandle(ref, () => ({ focus: () => fieldScrolling?.scrollToField(frameRef.current) }));

  function handlePress(): void {
    const initialValue = getLocalNoon(date ?? getLocalDate(clock.getCurrentTime()));
    const handlePick = (pickedValue: Date): void => onChange(getLocalDate(pickedValue));

    if (datePicker.kind === 'dialog') {
      datePicker.openDialog(initialValue, handlePick);
      return;
    }
    openOverlay((closeOverlay) => (
      <CalendarSheet
        title={label}
        Calendar={datePicker.Calendar}
        initialValue={initialValue}
        onPick={handlePick}
        onClose={closeOverlay}
      />
    ));
  }

  return (
    <FieldFrame ref={frameRef} label={label} errorMessage={fieldState.error?.message}>
      <FieldBox isInvalid={fieldState.invalid}>
        <Touchable
          aria-label={t('common.labeledValue', { label, value: dateText })}
          onPress={handlePress}
          className="min-h-12 flex-1 flex-row items-center gap-2.5 pl-3.5"
        >
          <Icon icon={Calendar} tone="muted" size={18} />
          <AppText tone={date ? 'foreground' : 'muted'} className="flex-1">
            {dateText}
          </AppText>
        </Touchable>
        {canClear && (
          <IconButton icon={X} label={t('common.clearField', { label })} onPress={() => onChange(null)} />
        )}
      </FieldBox>
    </FieldFrame>
  );
}
