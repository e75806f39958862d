import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { CountDirection } from '@/domain/counter/counting';
import { isAtTarget } from '@/domain/counter/progress';
import { findDueReminders } from '@/domain/counter/reminders';
import { MAX_COUNT } from '@/domain/limits';
import { useLocale } from '@/providers/LocaleProvider';
import { useServices } from '@/providers/ServicesContext';
import { useSnackbar } from '@/providers/SnackbarProvider';
import { useActions, useAppStore } from '@/providers/StoreContext';
import { selectCounter, selectCounterReminders } from '@/store/selectors/counterSelectors';

import { useSaving } from './useSaving';

/** Returns a function that saves one step of the counter, plays its haptic and announces the new value. */
export function useCounting(counterId: string): (direction: CountDirection) => void {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { playHaptic } = useServices();
  const store = useAppStore();
  const { stepCounter } = useActions();
  const { trySave } = useSaving();
  const showSnackbar = useSnackbar();

  return (direction) => {
    const previousValue = selectCounter(store.getState(), counterId)?.value;
    if (direction === 'increment' && previousValue === MAX_COUNT) {
      showSnackbar({ message: t('counter.limitReached', { limit: formatNumber(MAX_COUNT) }) });
      return;
    }

    trySave(() => stepCounter(counterId, direction));
    const database = store.getState();
    const counter = selectCounter(database, counterId);
    if (!counter || counter.value === previousValue) return;

    const hasCrossedTarget = direction === 'increment' && isAtTarget(counter);
    const dueReminders = findDueReminders(counter, selectCounterReminders(database, counterId));
    if (hasCrossedTarget) playHaptic('target');
    else playHaptic(dueReminders.length > 0 ? 'reminder' : 'count');

    const announcements = [
      String(counter.value),
      ...new Set(dueReminders.map(({ reminder }) => reminder.label)),
    ];
    if (hasCrossedTarget) announcements.push(t('counter.targetReached'));
    AccessibilityInfo.announceForAccessibility(announcements.join(', '));
  };
}
