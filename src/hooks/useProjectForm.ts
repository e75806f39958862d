import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { findUsNeedleSize } from '@/domain/needles';
import { parseDecimal } from '@/domain/parseDecimal';
import {
  createProjectForm,
  type ProjectFormResult,
  type ProjectFormValues,
} from '@/domain/projects/projectForm';
import type { Project, ProjectStatus } from '@/domain/schemas/project';
import { useLocale } from '@/providers/LocaleProvider';

import { useToday } from './useCurrentTime';
import { type SchemaForm, useSchemaForm } from './useSchemaForm';

interface ProjectFormState {
  form: SchemaForm<ProjectFormValues, ProjectFormResult>;
  status: ProjectStatus;
  changeStatus: (status: ProjectStatus) => void;
  usNeedleSize: string | null;
}

export function useProjectForm(
  project: Project | undefined,
  requestedStatus: ProjectStatus | undefined,
): ProjectFormState {
  const { decimalSeparator } = useLocale();
  const today = useToday();
  const { schema, initialValues, getDefaultStatusFields } = createProjectForm({
    project,
    requestedStatus,
    today,
    decimalSeparator,
  });
  const form = useSchemaForm(schema, initialValues);
  const { control, getValues, setValue, trigger } = form;
  const [status, startDate, finishDate, needleText] = useWatch({
    control,
    name: ['status', 'startDate', 'finishDate', 'needleMm'],
  });
  const needleMm = parseDecimal(needleText, decimalSeparator).value;

  // The order of the dates is reported at finishDate, whichever date changed.
  useEffect(() => {
    void trigger('finishDate');
  }, [trigger, startDate, finishDate]);

  /** A date that the user has not changed follows the status. */
  function changeStatus(nextStatus: ProjectStatus): void {
    const currentDefaults = getDefaultStatusFields(status);
    const nextDefaults = getDefaultStatusFields(nextStatus);

    setValue('status', nextStatus, { shouldDirty: true });
    for (const fieldName of ['startDate', 'finishDate'] as const) {
      if (getValues(fieldName) === currentDefaults[fieldName])
        setValue(fieldName, nextDefaults[fieldName], { shouldDirty: true });
    }
  }

  return { form, status, changeStatus, usNeedleSize: needleMm === null ? null : findUsNeedleSize(needleMm) };
}
