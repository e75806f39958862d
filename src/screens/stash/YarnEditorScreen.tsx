import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/common/forms/FieldRow';
import { FormField } from '@/components/common/forms/FormField';
import { FormScreen } from '@/components/common/forms/FormScreen';
import { useExitGuard } from '@/components/common/forms/useExitGuard';
import { createNumberInput } from '@/domain/numberInput';
import { yarnSchema } from '@/domain/schemas/yarn';
import { LENGTH_UNITS } from '@/domain/units';
import { useSaving } from '@/hooks/useSaving';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { RouteProps } from '@/navigation/routes';
import { useLocale } from '@/providers/LocaleProvider';
import { useActions, useDatabase } from '@/providers/StoreContext';
import type { YarnInput } from '@/store/actions/yarnActions';
import { selectYarn } from '@/store/selectors/yarnSelectors';

export function YarnEditorScreen({ route, navigation }: RouteProps<'YarnEditor'>): ReactNode {
  const { t } = useTranslation();
  const { decimalSeparator, unitSystem, currencySymbol } = useLocale();
  const { createYarn, updateYarn } = useActions();
  const { trySave } = useSaving();
  const yarn = useDatabase((database) => selectYarn(database, route.params.yarnId));

  const { shape } = yarnSchema;
  const unit = LENGTH_UNITS[unitSystem];
  const gramsInput = createNumberInput(shape.gramsPerSkein, {
    decimalSeparator,
    storedValue: yarn?.gramsPerSkein,
  });
  const lengthInput = createNumberInput(shape.lengthPerSkeinM, {
    decimalSeparator,
    storedValue: yarn?.lengthPerSkeinM,
    unit,
  });
  const skeinsInput = createNumberInput(shape.skeinCount, {
    decimalSeparator,
    storedValue: yarn?.skeinCount,
  });
  const priceInput = createNumberInput(shape.pricePerSkein, {
    decimalSeparator,
    storedValue: yarn?.pricePerSkein,
    isMoney: true,
  });
  const schema = yarnSchema.omit({ id: true, createdAt: true, updatedAt: true }).extend({
    gramsPerSkein: gramsInput.schema,
    lengthPerSkeinM: lengthInput.schema,
    skeinCount: skeinsInput.schema,
    pricePerSkein: priceInput.schema,
  });
  const form = useSchemaForm(schema, {
    name: '',
    weightClass: 'other',
    notes: '',
    ...yarn,
    gramsPerSkein: gramsInput.initialText,
    lengthPerSkeinM: lengthInput.initialText,
    skeinCount: skeinsInput.initialText,
    pricePerSkein: priceInput.initialText,
  });
  const { control } = form;
  const allowExit = useExitGuard(control);

  function handleSave(values: YarnInput): void {
    if (!trySave(() => (yarn ? updateYarn(yarn.id, values) : createYarn(values)))) return;
    allowExit();
    navigation.goBack();
  }

  return (
    <FormScreen title={t(yarn ? 'stash.editYarn' : 'stash.newYarn')} form={form} onSave={handleSave}>
      <FormField control={control} name="name" label={t('common.name')} />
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
          name="lengthPerSkeinM"
          label={t('stash.fields.lengthPerSkein')}
          kind="decimal"
          suffix={unit}
        />
      </FieldRow>
      <FieldRow>
        <FormField control={control} name="skeinCount" label={t('stash.fields.skeinCount')} kind="decimal" />
        <FormField
          control={control}
          name="pricePerSkein"
          label={t('money.pricePerSkein')}
          kind="decimal"
          prefix={currencySymbol}
        />
      </FieldRow>
      <FormField control={control} name="notes" label={t('common.notes')} kind="multiline" />
    </FormScreen>
  );
}
