import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

import { useValidationMessages } from './useValidationMessages';

/** A form whose fields hold `Input` (mostly text) and whose submit handler receives the parsed `Output`. */
export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output>;

export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  initialValues: NoInfer<Input>,
): SchemaForm<Input, Output> {
  const getIssueMessage = useValidationMessages();

  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: getIssueMessage }),
    defaultValues: initialValues as DefaultValues<Input>,
  });
}
