import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { Draft, FormDraft } from '@/domain/draft';
import { useServices } from '@/providers/ServicesContext';

import type { SchemaForm } from './useSchemaForm';

export interface FormDraftOptions<Input extends FieldValues, Output> {
  form: SchemaForm<Input, Output>;
  /** The draft that the editor was reopened with at launch. */
  restoredDraft: FormDraft<Input> | undefined;
  createDraft: (content: FormDraft<Input>) => Draft;
}

interface FormDraftControls {
  /** Returns false on failure. Afterwards the stored draft follows every edit, until clearDraft. */
  saveDraft: () => boolean;
  clearDraft: () => void;
}

/** Unmounting does not clear the draft, because Android also unmounts the app when it destroys the activity. */
export function useFormDraft<Input extends FieldValues, Output>(
  { form, restoredDraft, createDraft }: FormDraftOptions<Input, Output>,
  photoPaths: string[],
): FormDraftControls {
  const { draftStore } = useServices();
  const { getValues, reset, subscribe } = form;
  const hasDraftRef = useRef(restoredDraft !== undefined);

  function saveDraft(): boolean {
    hasDraftRef.current = true;
    return draftStore.saveDraft(createDraft({ values: getValues(), photoPaths }));
  }

  function clearDraft(): void {
    if (hasDraftRef.current) draftStore.clearDraft();
    hasDraftRef.current = false;
  }

  // The defaults stay those of the stored record, so that the restored values count as unsaved edits.
  useEffect(() => {
    if (restoredDraft) reset(restoredDraft.values, { keepDefaultValues: true, keepFieldsRef: true });
  }, [reset, restoredDraft]);

  const updateDraft = useEffectEvent(() => {
    if (hasDraftRef.current) saveDraft();
  });
  useEffect(() => updateDraft(), [photoPaths]);
  useEffect(() => subscribe({ formState: { values: true }, callback: () => updateDraft() }), [subscribe]);

  return { saveDraft, clearDraft };
}
