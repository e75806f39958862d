import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/common/controls/TextButton';
import { FieldRow } from '@/components/common/forms/FieldRow';
import { FormField } from '@/components/common/forms/FormField';
import { OTHER_LENGTH_UNIT, type YarnFormRules } from '@/domain/stash/yarnForm';
import { convertFromMetric } from '@/domain/units';
import type { YarnForm } from '@/hooks/useYarnForm';
import { useLocale } from '@/providers/LocaleProvider';

interface SkeinFieldsProps {
  form: YarnForm;
  rules: YarnFormRules;
}

export function SkeinFields({ form: { control, setValue }, rules }: SkeinFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { currencySymbol, formatNumber } = useLocale();
  const { isSubmitted } = useFormState({ control });
  const [amount, unit] = useWatch({ control, name: ['skeinLength.amount', 'skeinLength.unit'] });
  const otherUnit = OTHER_LENGTH_UNIT[unit];

  function formatEquivalentLength(): string | undefined {
    const lengthM = rules.parseLength({ amount, unit });
    if (lengthM === undefined) return undefined;
    const length = `${formatNumber(convertFromMetric(lengthM, otherUnit))} ${otherUnit}`;
    return t('stash.editor.equivalentLength', { length });
  }

  function handleUnitSwitch(): void {
    const nextLength = rules.switchLengthUnit({ amount, unit });
    setValue('skeinLength.unit', nextLength.unit, { shouldDirty: true });
    setValue('skeinLength.amount', nextLength.amount, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  return (
    <>
      <FieldRow>
        <FormField
          control={control}
          name="gramsPerSkein"
          label={t('stash.fields.gramsPerSkein')}
          kind="decimal"
          suffix="g"
        />
        <FormField
          control={control}
          name="skeinLength.amount"
          label={t('stash.fields.lengthPerSkein')}
          hint={formatEquivalentLength()}
          kind="decimal"
          suffix={
            <TextButton
              label={unit}
              accessibilityLabel={t(`stash.editor.switchUnit.${otherUnit}`)}
              trailingIcon={ArrowRightLeft}
              className="pr-3"
              onPress={handleUnitSwitch}
            />
          }
        />
      </FieldRow>
      <FieldRow>
        <FormField
          control={control}
          name="skeinCount"
          label={t('stash.fields.skeinCount')}
          hint={t('stash.editor.skeinsHint')}
          kind="decimal"
        />
        <FormField
          control={control}
          name="pricePerSkein"
          label={t('money.pricePerSkein')}
          placeholder={t('common.optional')}
          kind="decimal"
          prefix={currencySymbol}
        />
      </FieldRow>
    </>
  );
}
