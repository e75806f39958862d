import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/common/controls/Chip';
import { SearchField } from '@/components/common/controls/SearchField';
import { ScrollingRow } from '@/components/common/layout/ScrollingRow';
import { useOverlay } from '@/components/common/overlays/useOverlay';
import { type StashFilter, STOCK_FILTERS } from '@/domain/stash/stashList';

import { WeightFilterSheet } from './WeightFilterSheet';

interface StashFilterBarProps {
  filter: StashFilter;
  onChange: (changes: Partial<StashFilter>) => void;
}

export function StashFilterBar({ filter, onChange }: StashFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const openOverlay = useOverlay();

  function formatWeightSelection(): string | undefined {
    const [firstClass, secondClass] = filter.weightClasses;
    if (secondClass) return t('stash.filters.weightCount', { weightCount: filter.weightClasses.length });
    return firstClass && t(`common.weightClass.${firstClass}`);
  }

  function openWeightSheet(): void {
    openOverlay((closeOverlay) => (
      <WeightFilterSheet
        initialSelection={filter.weightClasses}
        onChange={(weightClasses) => onChange({ weightClasses })}
        onClose={closeOverlay}
      />
    ));
  }

  const weightLabel = t('stash.fields.weightClass');
  const weightSelection = formatWeightSelection();

  return (
    <View className="gap-2 px-4 pb-2">
      <SearchField
        value={filter.query}
        placeholder={t('stash.searchPlaceholder')}
        onChangeText={(query) => onChange({ query })}
      />
      <ScrollingRow>
        <View role="radiogroup" aria-label={t('stash.filters.stock')} className="flex-row gap-2">
          {STOCK_FILTERS.map((stock) => (
            <Chip
              key={stock}
              role="radio"
              label={t(`stash.filters.${stock}`)}
              isSelected={stock === filter.stock}
              onPress={() => onChange({ stock })}
            />
          ))}
        </View>
        <Chip
          label={weightSelection ?? weightLabel}
          accessibilityLabel={
            weightSelection && t('common.labeledValue', { label: weightLabel, value: weightSelection })
          }
          isSelected={weightSelection !== undefined}
          trailingIcon={ChevronDown}
          onPress={openWeightSheet}
        />
      </ScrollingRow>
    </View>
  );
}
