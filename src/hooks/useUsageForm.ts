import { useWatch } from 'react-hook-form';

import {
  createUsageForm,
  type UsageEntryMode,
  type UsageFormResult,
  type UsageFormValues,
} from '@/domain/projects/usageForm';
import type { YarnUsage } from '@/domain/schemas/project';
import type { Yarn } from '@/domain/schemas/yarn';
import { roundGrams } from '@/domain/stash/balance';
import { LENGTH_UNITS } from '@/domain/units';
import { useLocale } from '@/providers/LocaleProvider';
import { useActions, useDatabase } from '@/providers/StoreContext';
import { selectProjectUsages } from '@/store/selectors/projectSelectors';
import { selectYarn, selectYarnBalance } from '@/store/selectors/yarnSelectors';

import { useSaving } from './useSaving';
import { type SchemaForm, useSchemaForm } from './useSchemaForm';

interface UsageFormOptions {
  projectId: string;
  /** Null when `editedUsage` belongs to a deleted yarn. */
  yarnId: string | null;
  editedUsage: YarnUsage | undefined;
  initialMode: UsageEntryMode;
}

interface UsageFormState {
  form: SchemaForm<UsageFormValues, UsageFormResult>;
  mode: UsageEntryMode;
  yarn: Yarn | undefined;
  storedUsage: YarnUsage | undefined;
  availableGrams: number;
  /** The result of the current field values, or undefined while they are incomplete or invalid. */
  preview: UsageFormResult | undefined;
  saveUsage: (result: UsageFormResult) => boolean;
}

export function useUsageForm({
  projectId,
  yarnId,
  editedUsage,
  initialMode,
}: UsageFormOptions): UsageFormState {
  const { decimalSeparator, unitSystem } = useLocale();
  const { addYarnUsage, updateYarnUsage } = useActions();
  const { trySave } = useSaving();
  const yarn = useDatabase((database) => selectYarn(database, yarnId));
  const remainingGrams = useDatabase((database) => selectYarnBalance(database, yarnId)?.remainingGrams ?? 0);
  const storedUsage = useDatabase(
    (database) =>
      editedUsage ?? selectProjectUsages(database, projectId).find((usage) => usage.yarnId === yarnId),
  );
  const availableGrams = roundGrams(remainingGrams + (storedUsage?.gramsUsed ?? 0));

  const { schema, initialValues } = createUsageForm({
    // The usage of a deleted yarn keeps its own ratio of length to grams.
    skein: yarn ?? {
      gramsPerSkein: storedUsage?.gramsUsed ?? 1,
      lengthPerSkeinM: storedUsage?.lengthUsedM ?? 0,
    },
    availableGrams,
    storedAmount: storedUsage,
    isEditing: editedUsage !== undefined,
    initialMode: yarn ? initialMode : 'grams',
    decimalSeparator,
    lengthUnit: LENGTH_UNITS[unitSystem],
  });
  const form = useSchemaForm(schema, initialValues);
  const values = useWatch({ control: form.control });

  function saveUsage({ totalAmount }: UsageFormResult): boolean {
    return trySave(() => {
      if (storedUsage) updateYarnUsage(storedUsage.id, totalAmount);
      else if (yarn) addYarnUsage(projectId, yarn.id, totalAmount);
    });
  }

  return {
    form,
    mode: values.mode ?? initialMode,
    yarn,
    storedUsage,
    availableGrams,
    preview: schema.safeParse(values).data,
    saveUsage,
  };
}
