import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/common/overlays/useConfirmation';
import { useOverlay } from '@/components/common/overlays/useOverlay';
import { assessTimer } from '@/domain/projects/timer';
import { useSaving } from '@/hooks/useSaving';
import { useLocale } from '@/providers/LocaleProvider';
import { useServices } from '@/providers/ServicesContext';
import { useSnackbar } from '@/providers/SnackbarProvider';
import { useActions, useAppStore } from '@/providers/StoreContext';
import { selectLastCountTime } from '@/store/selectors/counterSelectors';
import { selectProject } from '@/store/selectors/projectSelectors';

import { TimeReviewDialog } from './TimeReviewDialog';

interface TimerControls {
  /** Starts the timer, after offering to stop one that is already running. */
  requestStart: (projectId: string) => void;
  /** Stops and logs the timer, after a review if its duration is implausible. */
  requestStop: (onStopped?: () => void) => void;
}

export function useTimerControls(): TimerControls {
  const { t } = useTranslation();
  const { formatDuration } = useLocale();
  const { clock } = useServices();
  const store = useAppStore();
  const { startTimer, stopTimer } = useActions();
  const { trySave } = useSaving();
  const showSnackbar = useSnackbar();
  const openOverlay = useOverlay();
  const requestConfirmation = useConfirmation();

  function requestStop(onStopped?: () => void): void {
    const database = store.getState();
    const { runningTimer } = database.settings;
    if (!runningTimer) return;

    function logMinutes(minutes: number): boolean {
      if (!trySave(() => stopTimer(minutes))) return false;
      showSnackbar({
        message:
          minutes === 0 ? t('time.nothingLogged') : t('time.logged', { duration: formatDuration(minutes) }),
      });
      onStopped?.();
      return true;
    }

    const lastCountAt = selectLastCountTime(database, runningTimer.projectId);
    const { elapsedMinutes, activeMinutes, reviewReason } = assessTimer(
      runningTimer.startedAt,
      clock.getCurrentTime().toISOString(),
      lastCountAt,
    );
    if (reviewReason === null) {
      logMinutes(elapsedMinutes);
      return;
    }
    openOverlay((closeOverlay) => (
      <TimeReviewDialog
        source="timer"
        reason={reviewReason}
        elapsedMinutes={elapsedMinutes}
        activeMinutes={activeMinutes}
        onSave={logMinutes}
        onClose={closeOverlay}
      />
    ));
  }

  function requestStart(projectId: string): void {
    const database = store.getState();
    const timedProject = selectProject(database, database.settings.runningTimer?.projectId);
    const startProjectTimer = (): boolean => trySave(() => startTimer(projectId));

    if (timedProject?.id === projectId) return;
    if (!timedProject) {
      startProjectTimer();
      return;
    }
    requestConfirmation({
      title: t('time.switchTimer.title'),
      message: t('time.switchTimer.message', { name: timedProject.name }),
      confirmLabel: t('time.switchTimer.confirm'),
      isDestructive: false,
      onConfirm: () => requestStop(startProjectTimer),
    });
  }

  return { requestStart, requestStop };
}
