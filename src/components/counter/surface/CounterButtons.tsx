import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/common/controls/IconButton';
import type { Counter } from '@/domain/schemas/counter';

import { useCounterReset } from './useCounterReset';
import { UndoButton } from '../history/UndoButton';

interface CounterButtonsProps {
  counter: Counter;
  hasUndo: boolean;
  isCompact: boolean;
  onEdit: () => void;
}

export function CounterButtons({ counter, hasUndo, isCompact, onEdit }: CounterButtonsProps): ReactNode {
  const { t } = useTranslation();
  const confirmReset = useCounterReset(counter);
  const size = isCompact ? 'regular' : 'large';

  return (
    <View pointerEvents="box-none" className="flex-row justify-center gap-4">
      {hasUndo && <UndoButton counterId={counter.id} variant="secondary" />}
      <IconButton
        icon={RotateCcw}
        label={t('counter.reset.action')}
        variant="secondary"
        size={size}
        onPress={confirmReset}
      />
      <IconButton icon={Pencil} label={t('counter.edit')} variant="secondary" size={size} onPress={onEdit} />
    </View>
  );
}
