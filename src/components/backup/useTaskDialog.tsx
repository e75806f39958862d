import type { TFunction } from 'i18next';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, type StoreApi } from 'zustand';

import { AbortError, type Progress } from '@/backup/progress';
import type { ControlVariant } from '@/components/common/controls/controlVariants';
import { useOverlay } from '@/components/common/overlays/useOverlay';
import { useSnackbar } from '@/providers/SnackbarProvider';

import { TaskDialog, type TaskDialogState } from './TaskDialog';
import { TaskProgress } from './TaskProgress';

interface ProgressStep {
  title: string;
  photoProgress?: Progress;
  isCancelable?: boolean;
}

export interface PromptAction<Choice> {
  label: string;
  variant: ControlVariant;
  /** Null dismisses the dialog. */
  choice: Choice | null;
}

export interface PromptContent {
  title: string;
  message: string;
  content?: ReactNode;
}

interface PromptStep<Choice> extends PromptContent {
  actions: PromptAction<Choice>[];
}

export interface TaskControls {
  /** Aborted when the dialog is dismissed. */
  signal: AbortSignal;
  showProgress: (step: ProgressStep) => void;
  /** Resolves to the `choice` of the pressed action, or to null when the dialog is dismissed. */
  showPrompt: <Choice>(step: PromptStep<Choice>) => Promise<Choice | null>;
  hideDialog: () => void;
}

function createTaskControls(
  dialogStore: StoreApi<TaskDialogState>,
  controller: AbortController,
  t: TFunction,
): TaskControls {
  const { signal } = controller;
  const abortTask = (): void => controller.abort();
  const setDialogProps = (dialogProps: TaskDialogState['dialogProps']): void =>
    dialogStore.setState({ dialogProps });

  return {
    signal,
    hideDialog: () => setDialogProps(null),

    showProgress: ({ title, photoProgress, isCancelable = true }) =>
      setDialogProps({
        title,
        message: t('backup.keepOpen'),
        children: <TaskProgress label={title} photoProgress={photoProgress} />,
        actions: isCancelable
          ? [{ label: t('common.cancel'), variant: 'secondary', onPress: abortTask }]
          : [],
        onClose: isCancelable ? abortTask : () => undefined,
      }),

    showPrompt: ({ title, message, content, actions }) =>
      new Promise((resolve) => {
        if (signal.aborted) return resolve(null);

        signal.addEventListener('abort', () => resolve(null));
        setDialogProps({
          title,
          message,
          children: content,
          actions: actions.map(({ choice, ...action }) => ({
            ...action,
            onPress: choice === null ? abortTask : () => resolve(choice),
          })),
          onClose: abortTask,
        });
      }),
  };
}

interface TaskMessages {
  canceledMessage: string;
  describeFailure: (error: unknown, t: TFunction) => PromptContent;
}

type StartTask = (runTask: (task: TaskControls) => Promise<void>) => void;

/**
 * Returns a function that runs a task in a dialog, which closes when the task settles. The function does
 * nothing while an earlier task is running.
 */
export function useTaskDialog({ canceledMessage, describeFailure }: TaskMessages): StartTask {
  const { t } = useTranslation();
  const openOverlay = useOverlay();
  const showSnackbar = useSnackbar();
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function reportFailure(task: TaskControls, error: unknown): Promise<void> {
    if (error instanceof AbortError) {
      showSnackbar({ message: canceledMessage });
      return;
    }
    await task.showPrompt({
      ...describeFailure(error, t),
      actions: [{ label: t('common.close'), variant: 'secondary', choice: null }],
    });
  }

  return (runTask) => {
    const isRunning = controllerRef.current !== null && !controllerRef.current.signal.aborted;
    if (isRunning) return;

    const controller = new AbortController();
    const dialogStore = createStore<TaskDialogState>(() => ({ dialogProps: null }));
    controllerRef.current = controller;
    openOverlay((closeOverlay) => {
      controller.signal.addEventListener('abort', closeOverlay);
      return <TaskDialog dialogStore={dialogStore} />;
    });
    const task = createTaskControls(dialogStore, controller, t);
    void runTask(task)
      .catch((error) => reportFailure(task, error))
      .finally(() => controller.abort());
  };
}
