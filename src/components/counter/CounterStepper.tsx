import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { ControlVariant } from '@/components/common/controls/controlVariants';
import { IconButton } from '@/components/common/controls/IconButton';
import type { Counter } from '@/domain/schemas/counter';
import { useCounting } from '@/hooks/useCounting';

interface CounterStepperProps {
  counter: Counter;
  incrementVariant: ControlVariant;
}

export function CounterStepper({
  counter: { id, label, step, value },
  incrementVariant,
}: CounterStepperProps): ReactNode {
  const { t } = useTranslation();
  const countStep = useCounting(id);

  return (
    <View className="flex-row items-center gap-1.5">
      <IconButton
        icon={Minus}
        label={t('counter.decrementNamed', { step, label })}
        variant="outline"
        onPress={() => countStep('decrement')}
      />
      <AppText variant="metric" isTabular className="min-w-12 text-center">
        {value}
      </AppText>
      <IconButton
        icon={Plus}
        label={t('counter.incrementNamed', { step, label })}
        variant={incrementVariant}
        onPress={() => countStep('increment')}
      />
    </View>
  );
}
