import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { Counter, CounterEvent } from '@/domain/schemas/counter';
import { useToday } from '@/hooks/useCurrentTime';
import { joinDetails } from '@/i18n/joinDetails';
import { useLocale } from '@/providers/LocaleProvider';
import { useDatabase } from '@/providers/StoreContext';
import { selectCounterEvents } from '@/store/selectors/counterSelectors';

import { EdgePanel } from '../EdgePanel';
import { formatCounterEvent } from './formatCounterEvent';
import { UndoButton } from './UndoButton';

interface RecentChangesPanelProps {
  counter: Counter;
}

export function RecentChangesPanel({ counter }: RecentChangesPanelProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useLocale();
  const today = useToday();
  const [newestEvent, previousEvent] = useDatabase((database) =>
    selectCounterEvents(database, counter.id).slice(-2).reverse(),
  );

  function formatLine(event: CounterEvent): string {
    return joinDetails(formatCounterEvent(event, t), formatTime(event.createdAt, today));
  }

  return (
    <EdgePanel>
      <View className="flex-1">
        <AppText variant="label" tone={newestEvent ? 'foreground' : 'muted'} numberOfLines={1}>
          {newestEvent
            ? formatLine(newestEvent)
            : t('counter.history.updatedAt', { time: formatTime(counter.updatedAt, today) })}
        </AppText>
        {previousEvent && (
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {formatLine(previousEvent)}
          </AppText>
        )}
      </View>
      <UndoButton counterId={counter.id} variant="tint" />
    </EdgePanel>
  );
}
