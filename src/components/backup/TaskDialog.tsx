import { type ComponentProps, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { Dialog } from '@/components/common/overlays/Dialog';

export interface TaskDialogState {
  /** Null while the task shows no dialog. */
  dialogProps: ComponentProps<typeof Dialog> | null;
}

interface TaskDialogProps {
  dialogStore: StoreApi<TaskDialogState>;
}

/** Keeps one Dialog mounted through the steps of a task, so that its scrim does not flash between them. */
export function TaskDialog({ dialogStore }: TaskDialogProps): ReactNode {
  const { dialogProps } = useStore(dialogStore);
  const title = dialogProps?.title;

  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return dialogProps && <Dialog {...dialogProps} />;
}
