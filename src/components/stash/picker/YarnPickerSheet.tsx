import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Divider } from '@/components/common/content/Divider';
import { Button } from '@/components/common/controls/Button';
import { SearchField } from '@/components/common/controls/SearchField';
import { RecordList } from '@/components/common/layout/RecordList';
import { Sheet } from '@/components/common/overlays/Sheet';
import type { Yarn } from '@/domain/schemas/yarn';
import { searchEntries } from '@/domain/stash/search';
import { sortInStockFirst } from '@/domain/stash/stashList';
import { useYarnAddedListener } from '@/hooks/useYarnAddedListener';
import { useLocale } from '@/providers/LocaleProvider';
import { useDatabase } from '@/providers/StoreContext';
import { selectStashEntries } from '@/store/selectors/yarnSelectors';

import { YarnRow } from './YarnRow';

interface YarnPickerSheetProps {
  onPick: (yarn: Yarn) => void;
  onClose: () => void;
}

export function YarnPickerSheet({ onPick, onClose }: YarnPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { collator } = useLocale();
  const navigation = useNavigation();
  const entries = useDatabase(selectStashEntries);
  const [query, setQuery] = useState('');
  const sortedEntries = sortInStockFirst(entries, collator);
  const isStashEmpty = entries.length === 0;

  function pickYarn(yarn: Yarn): void {
    onClose();
    onPick(yarn);
  }

  // The sheet stays mounted behind the yarn editor, and picks the yarn that the editor adds.
  useYarnAddedListener(pickYarn);

  return (
    <Sheet
      title={t('usage.picker.title')}
      hasList={!isStashEmpty}
      onClose={onClose}
      footer={
        <Button
          label={t('usage.picker.addYarn')}
          icon={Plus}
          variant={isStashEmpty ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('YarnEditor', {})}
        />
      }
    >
      {isStashEmpty ? (
        <AppText tone="muted">{t('usage.picker.emptyStash')}</AppText>
      ) : (
        <>
          <View className="px-4 pb-1">
            <SearchField value={query} placeholder={t('stash.searchPlaceholder')} onChangeText={setQuery} />
          </View>
          <RecordList
            data={searchEntries(sortedEntries, query)}
            keyExtractor={({ yarn }) => yarn.id}
            renderItem={({ item: { yarn } }) => <YarnRow yarn={yarn} onPress={() => pickYarn(yarn)} />}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              <AppText tone="muted" className="p-6 text-center">
                {t('usage.picker.noMatches')}
              </AppText>
            }
          />
        </>
      )}
    </Sheet>
  );
}
