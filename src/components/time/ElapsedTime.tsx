import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from '@/components/common/AppText';
import { useCurrentTime } from '@/hooks/useCurrentTime';

const SECOND_MS = 1000;

function formatElapsedSeconds(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${hours}:${minutes}:${seconds}`;
}

interface ElapsedTimeProps extends AppTextProps {
  startedAt: string;
}

/** The only component that renders every second while a timer runs. */
export function ElapsedTime({ startedAt, ...textProps }: ElapsedTimeProps): ReactNode {
  const currentTime = useCurrentTime(SECOND_MS);
  const elapsedSeconds = Math.max(0, dayjs(currentTime).diff(startedAt, 'second'));

  return (
    <AppText isTabular {...textProps}>
      {formatElapsedSeconds(elapsedSeconds)}
    </AppText>
  );
}
