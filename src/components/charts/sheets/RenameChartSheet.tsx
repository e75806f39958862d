import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { FormField } from '@/components/common/forms/FormField';
import { FormSheet } from '@/components/common/forms/FormSheet';
import { type PixelChart, pixelChartSchema } from '@/domain/schemas/pixelChart';
import { useSaving } from '@/hooks/useSaving';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useActions } from '@/providers/StoreContext';

const renameFormSchema = z.object({ name: pixelChartSchema.shape.name });

interface RenameChartSheetProps {
  chart: PixelChart;
  onClose: () => void;
}

export function RenameChartSheet({ chart, onClose }: RenameChartSheetProps): ReactNode {
  const { t } = useTranslation();
  const { renameChart } = useActions();
  const { trySave } = useSaving();
  const form = useSchemaForm(renameFormSchema, { name: chart.name });

  return (
    <FormSheet
      title={t('charts.menu.rename')}
      form={form}
      onSave={({ name }) => trySave(() => renameChart(chart.id, name))}
      onClose={onClose}
    >
      <FormField control={form.control} name="name" label={t('common.name')} autoFocus isLast />
    </FormSheet>
  );
}
