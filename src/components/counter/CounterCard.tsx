import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/content/Card';
import { ProgressFill } from '@/components/common/content/ProgressFill';
import { Touchable } from '@/components/common/controls/Touchable';
import { calculateTargetPercent } from '@/domain/counter/progress';
import type { Counter } from '@/domain/schemas/counter';

import { CounterCaption } from './CounterCaption';
import { CounterStepper } from './CounterStepper';

interface CounterCardProps {
  counter: Counter;
  onEdit: (counter: Counter) => void;
}

export function CounterCard({ counter, onEdit }: CounterCardProps): ReactNode {
  const navigation = useNavigation();

  return (
    <Card>
      <ProgressFill percent={calculateTargetPercent([counter]) ?? 0} />
      <View className="flex-row items-center pr-3">
        <Touchable
          onPress={() => navigation.navigate('Counter', { counterId: counter.id })}
          onLongPress={() => onEdit(counter)}
          className="min-h-16 flex-1 justify-center py-2.5 pl-4 pr-2"
        >
          <AppText variant="strong" numberOfLines={2}>
            {counter.label}
          </AppText>
          <CounterCaption counter={counter} />
        </Touchable>
        <CounterStepper counter={counter} incrementVariant="primary" />
      </View>
    </Card>
  );
}
