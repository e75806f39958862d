import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { FieldRow } from '@/components/common/forms/FieldRow';
import { FormField } from '@/components/common/forms/FormField';
import { FormSheet } from '@/components/common/forms/FormSheet';
import { createNumberInput } from '@/domain/numberInput';
import { type CostLine, costLineSchema } from '@/domain/schemas/project';
import { useSaving } from '@/hooks/useSaving';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useLocale } from '@/providers/LocaleProvider';
import { useActions } from '@/providers/StoreContext';

interface CostLineSheetProps {
  projectId: string;
  costLine?: CostLine;
  onClose: () => void;
}

export function CostLineSheet({ projectId, costLine, onClose }: CostLineSheetProps): ReactNode {
  const { t } = useTranslation();
  const { decimalSeparator, currencySymbol } = useLocale();
  const { saveCostLine, deleteCostLine } = useActions();
  const { trySave, deleteWithUndo } = useSaving();

  const amountInput = createNumberInput(costLineSchema.shape.amount, {
    decimalSeparator,
    storedValue: costLine?.amount,
    isMoney: true,
  });
  const form = useSchemaForm(z.object({ label: costLineSchema.shape.label, amount: amountInput.schema }), {
    label: costLine?.label ?? '',
    amount: amountInput.initialText,
  });

  return (
    <FormSheet
      title={t(costLine ? 'money.editCost' : 'money.addCost')}
      form={form}
      onSave={(values) => trySave(() => saveCostLine({ id: costLine?.id, projectId, ...values }))}
      onDelete={costLine && (() => deleteWithUndo(t('money.costDeleted'), () => deleteCostLine(costLine.id)))}
      onClose={onClose}
    >
      <FieldRow>
        <FormField
          control={form.control}
          name="label"
          label={t('common.label')}
          placeholder={t('money.costPlaceholder')}
          autoFocus={!costLine}
        />
        <FormField
          control={form.control}
          name="amount"
          label={t('money.amount')}
          kind="decimal"
          prefix={currencySymbol}
          isLast
        />
      </FieldRow>
    </FormSheet>
  );
}
