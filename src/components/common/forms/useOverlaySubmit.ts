import { useRef } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { SchemaForm } from '@/hooks/useSchemaForm';

/** Returns a function that validates `form`, calls `onSave`, and calls `onClose` if `onSave` returns true. */
export function useOverlaySubmit<Input extends FieldValues, Output>(
  form: SchemaForm<Input, Output>,
  onSave: (values: Output) => boolean,
  onClose: () => void,
): () => void {
  const isSavedRef = useRef(false);

  // Validation is asynchronous, so a second press can complete after the first has saved.
  function handleValid(values: Output): void {
    if (isSavedRef.current || !onSave(values)) return;
    isSavedRef.current = true;
    onClose();
  }

  return () => void form.handleSubmit(handleValid)();
}
