import { type ReactNode, useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/common/forms/FieldRow';
import { FormField } from '@/components/common/forms/FormField';
import { InputField } from '@/components/common/forms/InputField';
import { formatInputText } from '@/domain/numberInput';
import type { UsageFormResult, UsageFormValues } from '@/domain/projects/usageForm';
import { LENGTH_UNITS } from '@/domain/units';
import { useLocale } from '@/providers/LocaleProvider';

interface UsageFieldsProps {
  control: Control<UsageFormValues, unknown, UsageFormResult>;
  calculatedLengthM: number | undefined;
}

export function UsageFields({ control, calculatedLengthM }: UsageFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { decimalSeparator, unitSystem } = useLocale();
  const mode = useWatch({ control, name: 'mode' });
  const {
    field: { ref, value: lengthOverride, onChange },
    fieldState,
  } = useController({ control, name: 'lengthOverride' });
  // A field that the user has just emptied must not refill with the calculated length until it loses focus.
  const [isTypingLength, setIsTypingLength] = useState(false);

  const unit = LENGTH_UNITS[unitSystem];
  const isCalculated = lengthOverride === '' && !isTypingLength;

  function handleLengthChange(text: string): void {
    setIsTypingLength(true);
    onChange(text);
  }

  return (
    <FieldRow>
      {mode === 'grams' && (
        <FormField control={control} name="grams" label={t('usage.gramsUsed')} kind="decimal" suffix="g" />
      )}
      {mode === 'skeins' && (
        <FormField control={control} name="skeins" label={t('usage.skeinsUsed')} kind="decimal" />
      )}
      {mode === 'leftover' && (
        <FormField
          control={control}
          name="scaleGrams"
          label={t('usage.scaleGrams')}
          kind="decimal"
          suffix="g"
        />
      )}
      {mode === 'leftover' && (
        <FormField
          control={control}
          name="unopenedSkeins"
          label={t('usage.unopenedSkeins')}
          kind="decimal"
          placeholder="0"
        />
      )}
      <InputField
        ref={ref}
        label={t(isCalculated ? 'usage.calculatedLength' : 'usage.ownLength')}
        value={
          isCalculated
            ? formatInputText({ decimalSeparator, storedValue: calculatedLengthM, unit })
            : lengthOverride
        }
        hint={isCalculated ? undefined : t('usage.ownLengthHint')}
        errorMessage={fieldState.error?.message}
        kind="decimal"
        suffix={unit}
        isLast
        onChangeText={handleLengthChange}
        onBlur={() => setIsTypingLength(false)}
      />
    </FieldRow>
  );
}
