import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { AppText } from '@/components/common/AppText';
import { FormField } from '@/components/common/forms/FormField';
import { FormSheet } from '@/components/common/forms/FormSheet';
import { createNumberInput } from '@/domain/numberInput';
import type { YarnUsage } from '@/domain/schemas/project';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useLocale } from '@/providers/LocaleProvider';
import { useDatabase } from '@/providers/StoreContext';
import { selectYarn } from '@/store/selectors/yarnSelectors';

import { formatUsageName } from '../usage/usageName';

interface FrogSheetProps {
  usages: YarnUsage[];
  onSave: (returnedGramsByUsageId: Map<string, number>) => boolean;
  onClose: () => void;
}

function getFieldName(usageIndex: number): string {
  return `returnedGrams${usageIndex}`;
}

export function FrogSheet({ usages, onSave, onClose }: FrogSheetProps): ReactNode {
  const { t } = useTranslation();
  const { decimalSeparator, formatGrams } = useLocale();
  const yarns = useDatabase((database) => usages.map((usage) => selectYarn(database, usage.yarnId)));

  const inputs = usages.map(({ gramsUsed }) =>
    createNumberInput(z.number().min(0).max(gramsUsed), { decimalSeparator, storedValue: gramsUsed }),
  );
  const form = useSchemaForm(
    z.object(Object.fromEntries(inputs.map((input, index) => [getFieldName(index), input.schema]))),
    Object.fromEntries(inputs.map((input, index) => [getFieldName(index), input.initialText])),
  );

  function handleSave(values: Record<string, number>): boolean {
    return onSave(new Map(usages.map((usage, index) => [usage.id, values[getFieldName(index)] ?? 0])));
  }

  return (
    <FormSheet
      title={t('projects.frog.title')}
      saveLabel={t('projects.frog.confirm')}
      form={form}
      onSave={handleSave}
      onClose={onClose}
    >
      <AppText tone="muted">{t('projects.frog.message')}</AppText>
      {usages.map((usage, index) => (
        <FormField
          key={usage.id}
          control={form.control}
          name={getFieldName(index)}
          label={formatUsageName(usage, yarns[index])}
          hint={t('projects.frog.hint', { grams: formatGrams(usage.gramsUsed) })}
          kind="decimal"
          suffix="g"
          isLast={index === usages.length - 1}
        />
      ))}
    </FormSheet>
  );
}
