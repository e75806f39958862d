import * as z from 'zod';

import { createNumberInput } from '../numberInput';
import type { DecimalSeparator } from '../parseDecimal';
import { applyStatus, type StatusFields } from './status';
import { dateSchema } from '../schemas/fields';
import { dateOrderCheck, type Project, projectSchema, type ProjectStatus } from '../schemas/project';

/** The shape of the editor's unvalidated values. */
export const projectFormValuesSchema = z.object({
  name: z.string(),
  patternName: z.string().nullish(),
  needleMm: z.string(),
  status: projectSchema.shape.status,
  startDate: dateSchema.nullable(),
  finishDate: dateSchema.nullable(),
  notes: z.string().optional(),
});

export type ProjectFormValues = z.output<typeof projectFormValuesSchema>;

export type ProjectFormResult = StatusFields & Pick<Project, 'name' | 'patternName' | 'needleMm' | 'notes'>;

interface ProjectFormOptions {
  project: Project | undefined;
  requestedStatus: ProjectStatus | undefined;
  today: string;
  decimalSeparator: DecimalSeparator;
}

interface ProjectForm {
  schema: z.ZodType<ProjectFormResult, ProjectFormValues>;
  initialValues: ProjectFormValues;
  /** Returns the dates that `status` gives the project before the user picks any. */
  getDefaultStatusFields: (status: ProjectStatus) => StatusFields;
}

export function createProjectForm({
  project,
  requestedStatus,
  today,
  decimalSeparator,
}: ProjectFormOptions): ProjectForm {
  const { shape } = projectSchema;
  const needleInput = createNumberInput(shape.needleMm, { decimalSeparator, storedValue: project?.needleMm });
  const storedFields: StatusFields = {
    status: project?.status ?? 'planned',
    startDate: project?.startDate ?? null,
    finishDate: project?.finishDate ?? null,
  };

  function getDefaultStatusFields(status: ProjectStatus): StatusFields {
    return status === storedFields.status ? storedFields : applyStatus(storedFields, status, today);
  }

  const schema = z
    .object({
      name: shape.name,
      patternName: shape.patternName,
      needleMm: needleInput.schema,
      status: shape.status,
      startDate: dateSchema.nullable(),
      finishDate: dateSchema.nullable(),
      notes: shape.notes,
    })
    .overwrite((values) => {
      const isFinishing = values.status === 'finished' && storedFields.status !== 'finished';
      return isFinishing ? { ...values, ...applyStatus(values, 'finished', today) } : values;
    })
    .check(dateOrderCheck);

  return {
    schema,
    getDefaultStatusFields,
    initialValues: {
      name: project?.name ?? '',
      patternName: project?.patternName ?? '',
      needleMm: needleInput.initialText,
      notes: project?.notes ?? '',
      ...getDefaultStatusFields(requestedStatus ?? project?.status ?? 'active'),
    },
  };
}
