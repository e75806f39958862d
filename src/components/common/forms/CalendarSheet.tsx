import { type ComponentType, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocale } from '@/providers/LocaleProvider';
import { useTheme } from '@/providers/ThemeProvider';
import type { InlineDatePickerProps } from '@/services/Services';

import { Button } from '../controls/Button';
import { Sheet } from '../overlays/Sheet';

interface CalendarSheetProps {
  title: string;
  Calendar: ComponentType<InlineDatePickerProps>;
  initialValue: Date;
  onPick: (value: Date) => void;
  onClose: () => void;
}

export function CalendarSheet({
  title,
  Calendar,
  initialValue,
  onPick,
  onClose,
}: CalendarSheetProps): ReactNode {
  const { t } = useTranslation();
  const { languageTag } = useLocale();
  const { colorScheme, colors } = useTheme();
  const [value, setValue] = useState(initialValue);

  // The iOS calendar reports only changes, so Done commits the displayed date itself.
  function handleDone(): void {
    onPick(value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={t('common.done')} onPress={handleDone} />}>
      <View className="items-center">
        <Calendar
          value={value}
          label={title}
          languageTag={languageTag}
          colorScheme={colorScheme}
          accentColor={colors.primary}
          onChange={setValue}
        />
      </View>
    </Sheet>
  );
}
