import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/content/ListRow';
import { RowGroup } from '@/components/common/content/RowGroup';
import { Button } from '@/components/common/controls/Button';
import { IconBadge } from '@/components/common/IconBadge';
import { Sheet } from '@/components/common/overlays/Sheet';
import { useOverlay } from '@/components/common/overlays/useOverlay';
import type { RowReminder } from '@/domain/schemas/counter';
import { useDatabase } from '@/providers/StoreContext';
import { selectCounterReminders } from '@/store/selectors/counterSelectors';

import { formatReminderRows } from './formatReminderRows';
import { ReminderEditorSheet } from './ReminderEditorSheet';

interface RemindersSheetProps {
  counterId: string;
  onClose: () => void;
}

export function RemindersSheet({ counterId, onClose }: RemindersSheetProps): ReactNode {
  const { t } = useTranslation();
  const openOverlay = useOverlay();
  const reminders = useDatabase((database) => selectCounterReminders(database, counterId));

  function openEditor(reminder?: RowReminder): void {
    openOverlay((closeOverlay) => (
      <ReminderEditorSheet counterId={counterId} reminder={reminder} onClose={closeOverlay} />
    ));
  }

  return (
    <Sheet
      title={t('counter.reminders.title')}
      onClose={onClose}
      footer={<Button label={t('counter.reminders.add')} icon={Plus} onPress={openEditor} />}
    >
      {reminders.length === 0 ? (
        <AppText tone="muted">{t('counter.reminders.empty')}</AppText>
      ) : (
        <RowGroup>
          {reminders.map((reminder) => (
            <ListRow
              key={reminder.id}
              leading={<IconBadge icon={Bell} />}
              title={reminder.label}
              subtitle={formatReminderRows(reminder, t)}
              hasChevron
              onPress={() => openEditor(reminder)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
