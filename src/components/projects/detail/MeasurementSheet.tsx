import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { FieldRow } from '@/components/common/forms/FieldRow';
import { FormField } from '@/components/common/forms/FormField';
import { FormSheet } from '@/components/common/forms/FormSheet';
import { createNumberInput } from '@/domain/numberInput';
import { type Measurement, measurementSchema } from '@/domain/schemas/project';
import { SIZE_UNITS } from '@/domain/units';
import { useSaving } from '@/hooks/useSaving';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useLocale } from '@/providers/LocaleProvider';
import { useActions } from '@/providers/StoreContext';

interface MeasurementSheetProps {
  projectId: string;
  measurement?: Measurement;
  onClose: () => void;
}

export function MeasurementSheet({ projectId, measurement, onClose }: MeasurementSheetProps): ReactNode {
  const { t } = useTranslation();
  const { unitSystem, decimalSeparator } = useLocale();
  const { saveMeasurement, deleteMeasurement } = useActions();
  const { trySave, deleteWithUndo } = useSaving();

  const unit = SIZE_UNITS[unitSystem];
  const valueInput = createNumberInput(measurementSchema.shape.valueCm, {
    decimalSeparator,
    storedValue: measurement?.valueCm,
    unit,
  });
  const form = useSchemaForm(z.object({ label: measurementSchema.shape.label, valueCm: valueInput.schema }), {
    label: measurement?.label ?? '',
    valueCm: valueInput.initialText,
  });

  return (
    <FormSheet
      title={t(measurement ? 'projects.measurements.edit' : 'projects.measurements.add')}
      form={form}
      onSave={(values) => trySave(() => saveMeasurement({ id: measurement?.id, projectId, ...values }))}
      onDelete={
        measurement &&
        (() => deleteWithUndo(t('projects.measurements.deleted'), () => deleteMeasurement(measurement.id)))
      }
      onClose={onClose}
    >
      <FieldRow>
        <FormField
          control={form.control}
          name="label"
          label={t('common.label')}
          placeholder={t('projects.measurements.placeholder')}
          autoFocus={!measurement}
        />
        <FormField
          control={form.control}
          name="valueCm"
          label={t('projects.measurements.size')}
          kind="decimal"
          suffix={unit}
          isLast
        />
      </FieldRow>
    </FormSheet>
  );
}
