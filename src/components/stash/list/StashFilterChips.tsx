import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/common/controls/Chip';
import { ScrollingRow } from '@/components/common/layout/ScrollingRow';
import { useOverlay } from '@/components/common/overlays/useOverlay';
import { type StashFilter, STOCK_FILTERS } from '@/domain/stash/stashList';

import { WeightFilterSheet } from './WeightFilterSheet';

interface StashFilterChipsProps extends Omit<StashFilter, 'query'> {
  onChange: (changes: Partial<StashFilter>) => void;
}

/** Does not receive the query, so that a keystroke in the search field does not rerender the chips. */
export function StashFilterChips({ stock, weightClasses, onChange }: StashFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const openOverlay = useOverlay();

  function formatWeightSelection(): string | undefined {
    const [firstClass, secondClass] = weightClasses;
    if (secondClass) return t('stash.filters.weightCount', { weightCount: weightClasses.length });
    return firstClass && t(`common.weightClass.${firstClass}`);
  }

  function openWeightSheet(): void {
    openOverlay((closeOverlay) => (
      <WeightFilterSheet
        initialSelection={weightClasses}
        onChange={(selection) => onChange({ weightClasses: selection })}
        onClose={closeOverlay}
      />
    ));
  }

  const weightLabel = t('stash.fields.weightClass');
  const weightSelection = formatWeightSelection();

  return (
    <ScrollingRow>
      <View role="radiogroup" aria-label={t('stash.filters.stock')} className="flex-row gap-2">
        {STOCK_FILTERS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`stash.filters.${option}`)}
            isSelected={option === stock}
            onPress={() => onChange({ stock: option })}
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
  );
}
