import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/content/EmptyState';
import { Button } from '@/components/common/controls/Button';
import { FLOATING_BUTTON_CLEARANCE, FloatingAddButton } from '@/components/common/controls/FloatingAddButton';
import { Screen } from '@/components/common/layout/Screen';
import { TabHeader } from '@/components/common/layout/TabHeader';
import { YarnCard } from '@/components/stash/YarnCard';
import { useDatabase } from '@/providers/StoreContext';
import { selectStashEntries } from '@/store/selectors/yarnSelectors';
import { SPACING } from '@/styles/theme';

export function StashScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useDatabase(selectStashEntries);

  function openEditor(yarnId?: string): void {
    navigation.navigate('YarnEditor', { yarnId });
  }

  return (
    <Screen>
      <TabHeader title={t('common.tabs.stash')} />
      {entries.length === 0 ? (
        <EmptyState title={t('stash.empty.title')} message={t('stash.empty.message')}>
          <Button label={t('stash.addYarn')} icon={Plus} onPress={openEditor} />
        </EmptyState>
      ) : (
        <>
          <FlashList
            data={entries}
            numColumns={2}
            keyExtractor={({ yarn }) => yarn.id}
            renderItem={({ item }) => <YarnCard entry={item} onPress={() => openEditor(item.yarn.id)} />}
            contentContainerStyle={{
              paddingHorizontal: SPACING.screen - SPACING.gap / 2,
              paddingBottom: FLOATING_BUTTON_CLEARANCE,
            }}
          />
          <FloatingAddButton label={t('stash.addYarn')} onPress={openEditor} />
        </>
      )}
    </Screen>
  );
}
