import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Hash from 'lucide-react-native/icons/hash';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { TextButton } from '@/components/common/controls/TextButton';
import { Touchable } from '@/components/common/controls/Touchable';
import { Icon } from '@/components/common/Icon';
import { useMenu } from '@/components/common/overlays/useMenu';
import { useOverlay } from '@/components/common/overlays/useOverlay';
import { findNewest } from '@/domain/sorting';
import { useDatabase } from '@/providers/StoreContext';
import { selectProjectCounters } from '@/store/selectors/counterSelectors';

import { CounterCaption } from '../CounterCaption';
import { CounterSheet } from '../CounterSheet';
import { CounterStepper } from '../CounterStepper';
import { EdgePanel } from '../EdgePanel';

interface SecondCounterPanelProps {
  projectId: string;
  mainCounterId: string;
}

export function SecondCounterPanel({ projectId, mainCounterId }: SecondCounterPanelProps): ReactNode {
  const { t } = useTranslation();
  const openMenu = useMenu();
  const openOverlay = useOverlay();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const otherCounters = useDatabase((database) =>
    selectProjectCounters(database, projectId).filter(({ id }) => id !== mainCounterId),
  );
  const counter =
    otherCounters.find(({ id }) => id === selectedId) ??
    findNewest(otherCounters, ({ updatedAt }) => updatedAt);

  function openNewCounterSheet(): void {
    // Without a selection the panel shows the newest counter, which will be the added one.
    setSelectedId(null);
    openOverlay((closeOverlay) => <CounterSheet projectId={projectId} onClose={closeOverlay} />);
  }

  function openCounterMenu(): void {
    const counterItems = otherCounters.map(({ id, label }) => ({
      label,
      icon: Hash,
      isSelected: id === counter?.id,
      onPress: () => setSelectedId(id),
    }));
    openMenu(t('counter.second'), [
      ...counterItems,
      { label: t('counter.add'), icon: Plus, onPress: openNewCounterSheet },
    ]);
  }

  if (!counter) {
    return (
      <EdgePanel>
        <TextButton icon={Plus} label={t('counter.addSecond')} onPress={openNewCounterSheet} />
      </EdgePanel>
    );
  }
  return (
    <EdgePanel>
      <Touchable
        accessibilityHint={t('counter.second')}
        onPress={openCounterMenu}
        className="min-h-11 flex-1 justify-center"
      >
        <View className="flex-row items-center gap-1">
          <AppText variant="strong" numberOfLines={1} className="shrink">
            {counter.label}
          </AppText>
          <Icon icon={ChevronDown} size={16} />
        </View>
        <CounterCaption counter={counter} />
      </Touchable>
      <CounterStepper counter={counter} incrementVariant="secondary" />
    </EdgePanel>
  );
}
