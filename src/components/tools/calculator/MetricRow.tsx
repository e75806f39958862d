import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Metric } from '@/components/common/content/Metric';

export interface MetricText {
  value: string;
  caption: string;
}

interface MetricRowProps {
  metrics: MetricText[];
}

export function MetricRow({ metrics }: MetricRowProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-3">
      {metrics.map((metric, metricIndex) => (
        <Metric key={metricIndex} {...metric} className="grow" />
      ))}
    </View>
  );
}
