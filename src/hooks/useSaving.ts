import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/providers/SnackbarProvider';
import { StorageError } from '@/storage/Repository';
import type { UndoAction } from '@/store/ActionContext';

interface Saving {
  /** Runs a store action. On failure it shows an error and returns false, so that the caller keeps the edit. */
  trySave: (action: () => void) => boolean;
  /** Runs a delete action and offers Undo. Returns false on failure. */
  deleteWithUndo: (message: string, deleteRecord: () => UndoAction) => boolean;
}

export function useSaving(): Saving {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();

  function trySave(action: () => void): boolean {
    try {
      action();
      return true;
    } catch (error) {
      const isStorageError = error instanceof StorageError;
      if (!isStorageError) console.error(error);
      showSnackbar({
        message: t(isStorageError ? 'common.saveFailed' : 'common.actionFailed'),
        isError: true,
      });
      return false;
    }
  }

  function deleteWithUndo(message: string, deleteRecord: () => UndoAction): boolean {
    return trySave(() => {
      const undoDelete = deleteRecord();
      showSnackbar({ message, onUndo: () => trySave(undoDelete) });
    });
  }

  return { trySave, deleteWithUndo };
}
