import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreBackupButton } from '@/components/backup/RestoreBackupButton';
import { EmptyState } from '@/components/common/content/EmptyState';
import { Button } from '@/components/common/controls/Button';
import { FloatingAddButton } from '@/components/common/controls/FloatingAddButton';
import { Screen } from '@/components/common/layout/Screen';
import { TabHeader } from '@/components/common/layout/TabHeader';
import { StashFilterBar } from '@/components/stash/list/StashFilterBar';
import { StashGrid } from '@/components/stash/list/StashGrid';
import { StashHeader } from '@/components/stash/list/StashHeader';
import { useStashList } from '@/hooks/useStashList';

export function StashScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entries, totalCount, filter, order, updateFilter, clearFilter, setOrder } = useStashList();

  function handleAdd(): void {
    navigation.navigate('YarnEditor', {});
  }

  if (totalCount === 0) {
    return (
      <Screen>
        <TabHeader title={t('common.tabs.stash')} />
        <EmptyState title={t('stash.empty.title')} message={t('stash.empty.message')}>
          <Button label={t('stash.addYarn')} icon={Plus} onPress={handleAdd} />
          <RestoreBackupButton />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen>
      <StashHeader entries={entries} totalCount={totalCount} order={order} onOrderChange={setOrder} />
      <StashFilterBar filter={filter} onChange={updateFilter} />
      {entries.length === 0 ? (
        <EmptyState title={t('stash.noMatches.title')} message={t('stash.noMatches.message')}>
          <Button label={t('stash.filters.clear')} variant="secondary" onPress={clearFilter} />
        </EmptyState>
      ) : (
        <>
          <StashGrid entries={entries} filter={filter} order={order} />
          <FloatingAddButton label={t('stash.addYarn')} onPress={handleAdd} />
        </>
      )}
    </Screen>
  );
}
