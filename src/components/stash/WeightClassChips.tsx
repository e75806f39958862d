import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/common/controls/Chip';
import { WEIGHT_CLASSES, type WeightClass } from '@/domain/schemas/yarn';

interface WeightClassChipsProps {
  chipRole: 'radio' | 'checkbox';
  selection: readonly WeightClass[];
  onPress: (weightClass: WeightClass) => void;
}

export function WeightClassChips({ chipRole, selection, onPress }: WeightClassChipsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View
      role={chipRole === 'radio' ? 'radiogroup' : 'group'}
      aria-label={t('stash.fields.weightClass')}
      className="flex-row flex-wrap gap-x-2"
    >
      {WEIGHT_CLASSES.map((weightClass) => (
        <Chip
          key={weightClass}
          role={chipRole}
          label={t(`common.weightClass.${weightClass}`)}
          isSelected={selection.includes(weightClass)}
          onPress={() => onPress(weightClass)}
        />
      ))}
    </View>
  );
}
