import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/common/overlays/useConfirmation';
import type { Counter } from '@/domain/schemas/counter';
import { useSaving } from '@/hooks/useSaving';
import { useSnackbar } from '@/providers/SnackbarProvider';
import { useActions, useAppStore } from '@/providers/StoreContext';
import { selectCounter } from '@/store/selectors/counterSelectors';

/** Returns a function that asks, resets `counter`, and offers Undo until the counter changes again. */
export function useCounterReset(counter: Counter): () => void {
  const { t } = useTranslation();
  const store = useAppStore();
  const { resetCounter, undoCounterEvent } = useActions();
  const { trySave } = useSaving();
  const showSnackbar = useSnackbar();
  const requestConfirmation = useConfirmation();

  function handleConfirm(): void {
    // Resetting 0 appends no event, so Undo would revert an earlier change.
    if (counter.value === 0 || !trySave(() => resetCounter(counter.id))) return;

    const resetRecord = selectCounter(store.getState(), counter.id);
    const dismissSnackbar = showSnackbar({
      message: t('counter.reset.done'),
      onUndo: () => trySave(() => undoCounterEvent(counter.id)),
    });
    const unsubscribe = store.subscribe((state) => {
      if (selectCounter(state, counter.id) === resetRecord) return;
      dismissSnackbar();
      unsubscribe();
    });
  }

  return () =>
    requestConfirmation({
      title: t('counter.reset.title', { name: counter.label }),
      message: t('counter.reset.message', { value: counter.value }),
      confirmLabel: t('counter.reset.confirm'),
      onConfirm: handleConfirm,
    });
}
