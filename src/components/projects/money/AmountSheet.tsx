import type { ReactNode } from 'react';
import * as z from 'zod';

import { FormField } from '@/components/common/forms/FormField';
import { FormSheet } from '@/components/common/forms/FormSheet';
import { createNumberInput } from '@/domain/numberInput';
import { moneySchema } from '@/domain/schemas/fields';
import { useSaving } from '@/hooks/useSaving';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useLocale } from '@/providers/LocaleProvider';

interface AmountSheetProps {
  title: string;
  label: string;
  amount: number | null;
  /** Calls a store action, which may throw. Receives null for an empty field. */
  onSave: (amount: number | null) => void;
  onClose: () => void;
}

export function AmountSheet({ title, label, amount, onSave, onClose }: AmountSheetProps): ReactNode {
  const { decimalSeparator, currencySymbol } = useLocale();
  const { trySave } = useSaving();

  const amountInput = createNumberInput(moneySchema.nullable(), {
    decimalSeparator,
    storedValue: amount,
    isMoney: true,
  });
  const form = useSchemaForm(z.object({ amount: amountInput.schema }), { amount: amountInput.initialText });

  return (
    <FormSheet
      title={title}
      form={form}
      onSave={(values) => trySave(() => onSave(values.amount))}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="amount"
        label={label}
        kind="decimal"
        prefix={currencySymbol}
        autoFocus
        isLast
      />
    </FormSheet>
  );
}
