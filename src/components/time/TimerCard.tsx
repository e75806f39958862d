import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/content/Card';
import { Button } from '@/components/common/controls/Button';
import { useToday } from '@/hooks/useCurrentTime';
import { useLocale } from '@/providers/LocaleProvider';
import { useDatabase } from '@/providers/StoreContext';
import { selectProjectTimer } from '@/store/selectors/projectSelectors';

import { ElapsedTime } from './ElapsedTime';
import { useTimerControls } from './useTimerControls';

const CLOCK_TEXT_PROPS = {
  variant: 'metric',
  allowFontScaling: false,
  style: { fontSize: 52, lineHeight: 62 },
} as const;

interface TimerCardProps {
  projectId: string;
}

export function TimerCard({ projectId }: TimerCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useLocale();
  const today = useToday();
  const { requestStart, requestStop } = useTimerControls();
  const timer = useDatabase((database) => selectProjectTimer(database, projectId));

  if (!timer) {
    return (
      <Card variant="tint" className="items-center gap-1 p-5">
        <AppText variant="caption" tone="muted">
          {t('time.ready')}
        </AppText>
        <AppText {...CLOCK_TEXT_PROPS} tone="muted" isTabular>
          0:00:00
        </AppText>
        <Button
          label={t('time.startTimer')}
          icon={Play}
          isIconFilled
          onPress={() => requestStart(projectId)}
        />
      </Card>
    );
  }
  return (
    <Card variant="tint" className="items-center gap-1 p-5">
      <AppText variant="caption" tone="muted">
        {t('time.since', { time: formatTime(timer.startedAt, today) })}
      </AppText>
      <ElapsedTime {...CLOCK_TEXT_PROPS} startedAt={timer.startedAt} />
      <Button label={t('time.stopAndSave')} icon={Square} isIconFilled onPress={requestStop} />
    </Card>
  );
}
