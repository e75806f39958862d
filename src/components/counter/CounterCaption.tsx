import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import type { Counter } from '@/domain/schemas/counter';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { joinDetails } from '@/i18n/joinDetails';
import { useLocale } from '@/providers/LocaleProvider';
import { useDatabase } from '@/providers/StoreContext';
import { selectLastUsedTime } from '@/store/selectors/counterSelectors';

import { useCounterBanners } from './surface/useCounterBanners';

interface CounterCaptionProps {
  counter: Counter;
}

/** "26 to go · 2 min ago", or a due reminder. Always one line, so that counting never moves the buttons. */
export function CounterCaption({ counter }: CounterCaptionProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatTimeAgo } = useLocale();
  const currentTime = useCurrentTime();
  const lastUsedTime = useDatabase((database) => selectLastUsedTime(database, counter));
  const reminderBanner = useCounterBanners(counter).find((banner) => banner.kind === 'reminder');
  const { value, target } = counter;

  function formatCaption(): string {
    if (target !== null && value >= target) return t('counter.targetReached');

    const remainingText = target !== null && t('counter.toGo', { remaining: formatNumber(target - value) });
    if (value === 0) return remainingText || t('counter.notStarted');
    return joinDetails(remainingText, formatTimeAgo(lastUsedTime, currentTime));
  }

  return (
    <AppText variant="caption" tone={reminderBanner ? 'warning' : 'muted'} numberOfLines={1}>
      {reminderBanner?.message ?? formatCaption()}
    </AppText>
  );
}
