import { useIsFocused } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/controls/IconButton';
import { MissingRecordScreen } from '@/components/common/layout/MissingRecordScreen';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenHeader } from '@/components/common/layout/ScreenHeader';
import { useOverlay } from '@/components/common/overlays/useOverlay';
import { CounterSheet } from '@/components/counter/CounterSheet';
import { HistorySheet } from '@/components/counter/history/HistorySheet';
import { RemindersSheet } from '@/components/counter/reminders/RemindersSheet';
import { CountingSurface } from '@/components/counter/surface/CountingSurface';
import { TargetStrip } from '@/components/counter/surface/TargetStrip';
import { useWakeLock } from '@/hooks/useWakeLock';
import type { RouteProps } from '@/navigation/routes';
import { useDatabase } from '@/providers/StoreContext';
import { selectCounter } from '@/store/selectors/counterSelectors';
import { selectProject } from '@/store/selectors/projectSelectors';

export function CounterScreen({ route, navigation }: RouteProps<'Counter'>): ReactNode {
  const { counterId } = route.params;
  const { t } = useTranslation();
  const openOverlay = useOverlay();
  const counter = useDatabase((database) => selectCounter(database, counterId));
  const project = useDatabase((database) => selectProject(database, counter?.projectId));
  useWakeLock(useIsFocused());
  if (!counter || !project) return <MissingRecordScreen />;

  const openEditor = (): void =>
    openOverlay((closeOverlay) => (
      <CounterSheet
        projectId={project.id}
        counter={counter}
        onDeleted={navigation.goBack}
        onClose={closeOverlay}
      />
    ));
  const openReminders = (): void =>
    openOverlay((closeOverlay) => <RemindersSheet counterId={counterId} onClose={closeOverlay} />);
  const openHistory = (): void =>
    openOverlay((closeOverlay) => <HistorySheet counterId={counterId} onClose={closeOverlay} />);

  return (
    <Screen background="surface">
      <ScreenHeader
        title={counter.label}
        subtitle={project.name}
        iconActions={
          <>
            <IconButton icon={Bell} label={t('counter.reminders.title')} onPress={openReminders} />
            <IconButton icon={History} label={t('counter.history.title')} onPress={openHistory} />
          </>
        }
      />
      <TargetStrip counter={counter} />
      <CountingSurface counter={counter} onEdit={openEditor} />
    </Screen>
  );
}
