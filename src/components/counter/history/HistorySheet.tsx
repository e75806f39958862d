import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Divider } from '@/components/common/content/Divider';
import { ListRow } from '@/components/common/content/ListRow';
import { RecordList } from '@/components/common/layout/RecordList';
import { Sheet } from '@/components/common/overlays/Sheet';
import { useToday } from '@/hooks/useCurrentTime';
import { useSaving } from '@/hooks/useSaving';
import { useLocale } from '@/providers/LocaleProvider';
import { useActions, useDatabase } from '@/providers/StoreContext';
import { selectCounterEvents } from '@/store/selectors/counterSelectors';

import { formatCounterEvent } from './formatCounterEvent';

interface HistorySheetProps {
  counterId: string;
  onClose: () => void;
}

export function HistorySheet({ counterId, onClose }: HistorySheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useLocale();
  const { updateCounter } = useActions();
  const { trySave } = useSaving();
  const today = useToday();
  const events = useDatabase((database) => [...selectCounterEvents(database, counterId)].reverse());
  const earliestValue = events.at(-1)?.previousValue;
  const restoreLabel = (
    <AppText variant="label" tone="primary">
      {t('counter.history.restore')}
    </AppText>
  );

  function restoreValue(value: number): void {
    if (trySave(() => updateCounter(counterId, { value }))) onClose();
  }

  if (earliestValue === undefined) {
    return (
      <Sheet title={t('counter.history.title')} onClose={onClose}>
        <AppText tone="muted" className="pb-4">
          {t('counter.history.empty')}
        </AppText>
      </Sheet>
    );
  }
  return (
    <Sheet title={t('counter.history.title')} hasList onClose={onClose}>
      <RecordList
        data={events}
        keyExtractor={(event) => event.id}
        renderItem={({ item: event, index }) => (
          <>
            <ListRow
              title={formatCounterEvent(event, t)}
              subtitle={formatTime(event.createdAt, today)}
              trailing={
                index === 0 ? (
                  <AppText variant="note" tone="muted">
                    {t('counter.history.current')}
                  </AppText>
                ) : (
                  restoreLabel
                )
              }
              onPress={index === 0 ? undefined : () => restoreValue(event.value)}
            />
            <Divider />
          </>
        )}
        ListFooterComponent={
          <ListRow
            title={String(earliestValue)}
            subtitle={t('counter.history.earliest')}
            trailing={restoreLabel}
            onPress={() => restoreValue(earliestValue)}
          />
        }
      />
    </Sheet>
  );
}
