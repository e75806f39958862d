import { clsx } from 'clsx';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { CONTROL_VARIANTS, type ControlVariant } from '@/components/common/controls/controlVariants';
import { Touchable } from '@/components/common/controls/Touchable';
import { Icon } from '@/components/common/Icon';
import { useDatabase } from '@/providers/StoreContext';
import { selectProjectTimer } from '@/store/selectors/projectSelectors';

import { ElapsedTime } from './ElapsedTime';
import { useTimerControls } from './useTimerControls';

interface TimerPillProps {
  projectId: string;
  variant: ControlVariant;
  startLabel: string;
}

/** Starts the project's timer, or shows the elapsed time and stops it. */
export function TimerPill({ projectId, variant, startLabel }: TimerPillProps): ReactNode {
  const { t } = useTranslation();
  const { requestStart, requestStop } = useTimerControls();
  const timer = useDatabase((database) => selectProjectTimer(database, projectId));
  const { containerClass, tone } = CONTROL_VARIANTS[variant];

  return (
    <Touchable
      aria-label={timer ? undefined : t('time.startTimer')}
      accessibilityHint={timer ? t('time.stopAndSave') : undefined}
      onPress={() => (timer ? requestStop() : requestStart(projectId))}
      className={clsx('min-h-12 flex-row items-center gap-2 rounded-pill px-5', containerClass)}
    >
      <Icon icon={timer ? Square : Play} tone={tone} size={16} isFilled />
      {timer ? (
        <ElapsedTime startedAt={timer.startedAt} variant="heading" tone={tone} />
      ) : (
        <AppText variant="strong" tone={tone}>
          {startLabel}
        </AppText>
      )}
    </Touchable>
  );
}
