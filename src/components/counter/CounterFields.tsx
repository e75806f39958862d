import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { FieldRow } from '@/components/common/forms/FieldRow';
import { FormField } from '@/components/common/forms/FormField';
import { SegmentedField } from '@/components/common/forms/SegmentedField';
import type { CounterFormResult, CounterFormValues } from '@/domain/counter/counterForm';

interface CounterFieldsProps {
  control: Control<CounterFormValues, unknown, CounterFormResult>;
  isNew: boolean;
}

export function CounterFields({ control, isNew }: CounterFieldsProps): ReactNode {
  const { t } = useTranslation();
  const isRowCounter = useWatch({ control, name: 'isRowCounter' });

  return (
    <>
      <FormField
        control={control}
        name="label"
        label={t('common.label')}
        placeholder={t('counter.fields.labelPlaceholder')}
        autoFocus={isNew}
      />
      <FieldRow>
        <FormField control={control} name="value" label={t('counter.fields.value')} kind="integer" />
        <FormField control={control} name="step" label={t('counter.fields.step')} kind="integer" />
      </FieldRow>
      <FieldRow>
        <FormField
          control={control}
          name="target"
          label={t('counter.fields.target')}
          placeholder={t('common.optional')}
          kind="integer"
        />
        <FormField
          control={control}
          name="repeatLength"
          label={t('counter.fields.repeatLength')}
          placeholder={t('common.optional')}
          kind="integer"
          isLast
        />
      </FieldRow>
      <SegmentedField
        control={control}
        name="isRowCounter"
        label={t('counter.fields.unit')}
        segments={[
          { value: true, label: t('counter.fields.rows') },
          { value: false, label: t('counter.fields.stitchesOrRepeats') },
        ]}
      />
      {isRowCounter ? (
        <SegmentedField
          control={control}
          name="firstRowSide"
          label={t('counter.fields.firstRowSide')}
          segments={[
            { value: null, label: t('counter.fields.inTheRound') },
            { value: 'right', label: t('counter.fields.rightSide') },
            { value: 'wrong', label: t('counter.fields.wrongSide') },
          ]}
        />
      ) : (
        <AppText variant="caption" tone="muted">
          {t('counter.fields.excludedHint')}
        </AppText>
      )}
    </>
  );
}
