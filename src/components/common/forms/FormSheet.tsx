import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SchemaForm } from '@/hooks/useSchemaForm';

import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useOverlaySubmit } from './useOverlaySubmit';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Sheet } from '../overlays/Sheet';

interface FormSheetProps<Input extends FieldValues, Output> {
  title: string;
  form: SchemaForm<Input, Output>;
  /** Returns true to close the sheet, or false to keep the edit. */
  onSave: (values: Output) => boolean;
  /** Adds a Delete button. Returns true to close the sheet. */
  onDelete?: () => boolean;
  onClose: () => void;
  saveLabel?: string;
  children: ReactNode;
}

export function FormSheet<Input extends FieldValues, Output>({
  title,
  form,
  onSave,
  onDelete,
  onClose,
  saveLabel,
  children,
}: FormSheetProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const { isDirty } = useFormState({ control: form.control });
  const submitForm = useOverlaySubmit(form, onSave, onClose);

  function handleDelete(): void {
    if (onDelete?.()) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={() => (isDirty ? confirmDiscard(onClose) : onClose())}
      headerActions={
        onDelete && (
          <IconButton icon={Trash2} label={t('common.delete')} variant="dangerTint" onPress={handleDelete} />
        )
      }
      footer={<Button label={saveLabel ?? t('common.save')} onPress={submitForm} />}
    >
      {children}
    </Sheet>
  );
}
