import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getLocalDate } from '@/domain/dates';
import { useServices } from '@/providers/ServicesContext';

const MINUTE_MS = 60_000;

/** Rerenders the calling component every `intervalMs`, and when the app returns to the foreground. */
export function useCurrentTime(intervalMs = MINUTE_MS): Date {
  const { clock } = useServices();
  const [currentTime, setCurrentTime] = useState(() => clock.getCurrentTime());

  useEffect(() => {
    const updateTime = (): void => setCurrentTime(clock.getCurrentTime());
    const interval = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [clock, intervalMs]);

  return currentTime;
}

/** Returns the local `YYYY-MM-DD` date. */
export function useToday(): string {
  return getLocalDate(useCurrentTime());
}
