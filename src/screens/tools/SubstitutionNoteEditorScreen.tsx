import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/controls/Button';
import { FormField } from '@/components/common/forms/FormField';
import { FormScreen } from '@/components/common/forms/FormScreen';
import { useExitGuard } from '@/components/common/forms/useExitGuard';
import { MissingRecordScreen } from '@/components/common/layout/MissingRecordScreen';
import { useConfirmation } from '@/components/common/overlays/useConfirmation';
import { SubstituteYarnField } from '@/components/tools/notes/SubstituteYarnField';
import type { SubstitutionNote } from '@/domain/schemas/substitutionNote';
import { getInitialNoteFields, substitutionNoteFormSchema } from '@/domain/tools/substitutionNoteForm';
import { useSaving } from '@/hooks/useSaving';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { RouteProps } from '@/navigation/routes';
import { useActions, useAppStore } from '@/providers/StoreContext';
import { selectSubstitutionNote } from '@/store/selectors/substitutionNoteSelectors';

export function SubstitutionNoteEditorScreen({
  route,
  navigation,
}: RouteProps<'SubstitutionNoteEditor'>): ReactNode {
  const { noteId } = route.params;
  const { t } = useTranslation();
  const store = useAppStore();
  const { saveSubstitutionNote, deleteSubstitutionNote } = useActions();
  const { trySave } = useSaving();
  const requestConfirmation = useConfirmation();
  // Read once, so that deleting the note does not render MissingRecordScreen during the exit transition.
  const [note] = useState(() => selectSubstitutionNote(store.getState(), noteId));
  const form = useSchemaForm(substitutionNoteFormSchema, getInitialNoteFields(note));
  const { control } = form;
  const allowExit = useExitGuard(control);
  if (noteId && !note) return <MissingRecordScreen />;

  function saveAndExit(action: () => void): void {
    if (!trySave(action)) return;
    allowExit();
    navigation.goBack();
  }

  function confirmDelete({ id, title }: SubstitutionNote): void {
    requestConfirmation({
      title: t('common.deleteTitle', { name: title }),
      message: t('tools.notes.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => saveAndExit(() => deleteSubstitutionNote(id)),
    });
  }

  return (
    <FormScreen
      title={t(note ? 'tools.notes.editNote' : 'tools.notes.newNote')}
      form={form}
      onSave={(fields) => saveAndExit(() => saveSubstitutionNote({ ...fields, id: noteId }))}
    >
      <FormField
        control={control}
        name="title"
        label={t('tools.notes.fields.title')}
        placeholder={t('tools.notes.fields.titlePlaceholder')}
        autoFocus={!note}
      />
      <FormField
        control={control}
        name="originalDescription"
        label={t('tools.notes.fields.original')}
        placeholder={t('tools.notes.fields.originalPlaceholder')}
        kind="multiline"
      />
      <SubstituteYarnField control={control} />
      <FormField
        control={control}
        name="body"
        label={t('common.notes')}
        placeholder={t('tools.notes.fields.bodyPlaceholder')}
        kind="multiline"
      />
      {note && (
        <Button
          label={t('tools.notes.delete')}
          icon={Trash2}
          variant="dangerTint"
          onPress={() => confirmDelete(note)}
          className="mt-3"
        />
      )}
    </FormScreen>
  );
}
