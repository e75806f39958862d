import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/controls/Button';
import { FormSheet } from '@/components/common/forms/FormSheet';
import { useOverlaySubmit } from '@/components/common/forms/useOverlaySubmit';
import { useConfirmation } from '@/components/common/overlays/useConfirmation';
import { type CounterFormResult, createCounterForm } from '@/domain/counter/counterForm';
import type { Counter } from '@/domain/schemas/counter';
import { useSaving } from '@/hooks/useSaving';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useLocale } from '@/providers/LocaleProvider';
import { useSnackbar } from '@/providers/SnackbarProvider';
import { useActions } from '@/providers/StoreContext';

import { CounterFields } from './CounterFields';

interface CounterSheetProps {
  projectId: string;
  counter?: Counter;
  onDeleted?: () => void;
  onClose: () => void;
}

export function CounterSheet({ projectId, counter, onDeleted, onClose }: CounterSheetProps): ReactNode {
  const { t } = useTranslation();
  const { decimalSeparator } = useLocale();
  const { createCounter, updateCounter, duplicateCounter, deleteCounter } = useActions();
  const { trySave } = useSaving();
  const showSnackbar = useSnackbar();
  const requestConfirmation = useConfirmation();
  const { schema, initialValues } = createCounterForm(counter, decimalSeparator);
  const form = useSchemaForm(schema, initialValues);

  function handleSave(values: CounterFormResult): boolean {
    return trySave(() => (counter ? updateCounter(counter.id, values) : createCounter(projectId, values)));
  }

  function handleDuplicate(values: CounterFormResult): boolean {
    if (!counter || !handleSave(values) || !trySave(() => duplicateCounter(counter.id))) return false;
    showSnackbar({ message: t('counter.duplicated') });
    return true;
  }

  function confirmDelete({ id, label }: Counter): boolean {
    requestConfirmation({
      title: t('common.deleteTitle', { name: label }),
      message: t('counter.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm() {
        if (!trySave(() => deleteCounter(id))) return;
        onClose();
        onDeleted?.();
      },
    });
    return false;
  }

  const submitDuplicate = useOverlaySubmit(form, handleDuplicate, onClose);

  return (
    <FormSheet
      title={t(counter ? 'counter.edit' : 'counter.add')}
      form={form}
      onSave={handleSave}
      onDelete={counter && (() => confirmDelete(counter))}
      onClose={onClose}
    >
      <CounterFields control={form.control} isNew={!counter} />
      {counter && (
        <Button
          label={t('counter.duplicate')}
          icon={Copy}
          variant="outline"
          size="small"
          className="mt-1"
          onPress={submitDuplicate}
        />
      )}
    </FormSheet>
  );
}
