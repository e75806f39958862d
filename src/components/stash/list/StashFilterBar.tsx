import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchField } from '@/components/common/controls/SearchField';
import type { StashFilter } from '@/domain/stash/stashList';

import { StashFilterChips } from './StashFilterChips';

interface StashFilterBarProps {
  filter: StashFilter;
  onChange: (changes: Partial<StashFilter>) => void;
}

export function StashFilterBar({ filter, onChange }: StashFilterBarProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="gap-2 px-4 pb-2">
      <SearchField
        value={filter.query}
        placeholder={t('stash.searchPlaceholder')}
        onChangeText={(query) => onChange({ query })}
      />
      <StashFilterChips stock={filter.stock} weightClasses={filter.weightClasses} onChange={onChange} />
    </View>
  );
}
