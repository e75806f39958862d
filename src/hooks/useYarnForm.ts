import {
  createYarnForm,
  type YarnFormResult,
  type YarnFormRules,
  type YarnFormValues,
} from '@/domain/stash/yarnForm';
import { LENGTH_UNITS } from '@/domain/units';
import { useLocale } from '@/providers/LocaleProvider';
import { useDatabase } from '@/providers/StoreContext';
import { selectFiberParts, selectYarn } from '@/store/selectors/yarnSelectors';

import { type SchemaForm, useSchemaForm } from './useSchemaForm';

export type YarnForm = SchemaForm<YarnFormValues, YarnFormResult>;

/** Returns a form that is prefilled from the yarn with `yarnId`, or blank if there is none. */
export function useYarnForm(yarnId: string | undefined): { form: YarnForm; rules: YarnFormRules } {
  const { decimalSeparator, unitSystem } = useLocale();
  const yarn = useDatabase((database) => selectYarn(database, yarnId));
  const fiberParts = useDatabase((database) => (yarnId ? selectFiberParts(database, yarnId) : []));
  const rules = createYarnForm({ yarn, fiberParts, lengthUnit: LENGTH_UNITS[unitSystem], decimalSeparator });
  const form = useSchemaForm(rules.schema, rules.initialValues);

  return { form, rules };
}
