import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/common/forms/FieldRow';
import { FormField } from '@/components/common/forms/FormField';
import { FormSheet } from '@/components/common/forms/FormSheet';
import { createNewChartForm, type NewChartInput } from '@/domain/charts/newChart';
import { MAX_CHART_SIZE, MIN_CHART_SIZE } from '@/domain/limits';
import { useSaving } from '@/hooks/useSaving';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useLocale } from '@/providers/LocaleProvider';
import { useActions } from '@/providers/StoreContext';

import { ProjectField } from './ProjectField';

interface NewChartSheetProps {
  initialProjectId: string | null;
  onClose: () => void;
}

export function NewChartSheet({ initialProjectId, onClose }: NewChartSheetProps): ReactNode {
  const { t } = useTranslation();
  const { decimalSeparator } = useLocale();
  const navigation = useNavigation();
  const { createChart } = useActions();
  const { trySave } = useSaving();
  const { schema, initialValues } = createNewChartForm(decimalSeparator, initialProjectId);
  const form = useSchemaForm(schema, initialValues);
  const { field: projectField } = useController({ control: form.control, name: 'projectId' });
  const sizeHint = t('charts.form.sizeHint', { minimum: MIN_CHART_SIZE, maximum: MAX_CHART_SIZE });

  function handleSave(input: NewChartInput): boolean {
    return trySave(() => {
      const chartId = createChart(input);
      navigation.navigate('ChartEditor', { chartId });
    });
  }

  return (
    <FormSheet
      title={t('charts.newChart')}
      saveLabel={t('charts.form.create')}
      form={form}
      onSave={handleSave}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('common.name')}
        placeholder={t('charts.form.namePlaceholder')}
        autoFocus
      />
      <FieldRow>
        <FormField
          control={form.control}
          name="width"
          label={t('charts.form.width')}
          kind="integer"
          suffix={t('charts.form.widthUnit')}
          hint={sizeHint}
        />
        <FormField
          control={form.control}
          name="height"
          label={t('charts.form.height')}
          kind="integer"
          suffix={t('charts.form.heightUnit')}
          hint={sizeHint}
          isLast
        />
      </FieldRow>
      <ProjectField projectId={projectField.value ?? null} onChange={projectField.onChange} />
    </FormSheet>
  );
}
