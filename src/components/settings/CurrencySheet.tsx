import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/common/controls/Chip';
import { FormField } from '@/components/common/forms/FormField';
import { FormSheet } from '@/components/common/forms/FormSheet';
import { settingsSchema } from '@/domain/schemas/settings';
import { useSaving } from '@/hooks/useSaving';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useLocale } from '@/providers/LocaleProvider';
import { useActions } from '@/providers/StoreContext';

const COMMON_SYMBOLS = ['$', '€', '£', '¥', 'NT$', 'HK$', 'kr', 'CHF'];
const currencyFormSchema = settingsSchema.pick({ currencySymbol: true });

interface CurrencySheetProps {
  onClose: () => void;
}

export function CurrencySheet({ onClose }: CurrencySheetProps): ReactNode {
  const { t } = useTranslation();
  const { currencySymbol } = useLocale();
  const { updateSettings } = useActions();
  const { trySave } = useSaving();
  const form = useSchemaForm(currencyFormSchema, { currencySymbol });
  const typedSymbol = useWatch({ control: form.control, name: 'currencySymbol' });

  return (
    <FormSheet
      title={t('settings.currencySymbol')}
      form={form}
      onSave={(values) => trySave(() => updateSettings(values))}
      onClose={onClose}
    >
      <View className="flex-row flex-wrap gap-x-2">
        {COMMON_SYMBOLS.map((symbol) => (
          <Chip
            key={symbol}
            role="radio"
            label={symbol}
            isSelected={symbol === typedSymbol}
            onPress={() =>
              form.setValue('currencySymbol', symbol, { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </View>
      <FormField
        control={form.control}
        name="currencySymbol"
        label={t('settings.symbol')}
        hint={t('settings.currencyHint')}
        isLast
      />
    </FormSheet>
  );
}
