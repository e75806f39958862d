import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/controls/Button';
import { Sheet } from '@/components/common/overlays/Sheet';
import type { WeightClass } from '@/domain/schemas/yarn';

import { WeightClassChips } from '../WeightClassChips';

interface WeightFilterSheetProps {
  initialSelection: readonly WeightClass[];
  /** Called on every change, so that the list behind the sheet follows. */
  onChange: (selection: readonly WeightClass[]) => void;
  onClose: () => void;
}

export function WeightFilterSheet({
  initialSelection,
  onChange,
  onClose,
}: WeightFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(initialSelection);

  function toggleWeightClass(weightClass: WeightClass): void {
    const nextSelection = selection.includes(weightClass)
      ? selection.filter((selectedClass) => selectedClass !== weightClass)
      : [...selection, weightClass];
    setSelection(nextSelection);
    onChange(nextSelection);
  }

  function handleClear(): void {
    onChange([]);
    onClose();
  }

  return (
    <Sheet
      title={t('stash.fields.weightClass')}
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-3">
          <Button
            label={t('stash.filters.anyWeight')}
            variant="secondary"
            className="min-w-[44%] grow"
            onPress={handleClear}
          />
          <Button label={t('common.done')} className="min-w-[44%] grow" onPress={onClose} />
        </View>
      }
    >
      <WeightClassChips chipRole="checkbox" selection={selection} onPress={toggleWeightClass} />
    </Sheet>
  );
}
