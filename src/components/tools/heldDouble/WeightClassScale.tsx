import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WeightClass } from '@/domain/schemas/yarn';
import { WEIGHT_CLASS_BOUNDS } from '@/domain/tools/yarnWeight';

import { Footnote } from '../calculator/Footnote';

const MIN_SEGMENT_HEIGHT = 4;
const SEGMENT_HEIGHT_STEP = 2;

interface WeightClassScaleProps {
  selectedClass: WeightClass;
}

/** One segment for each weight class, from thinnest to thickest. */
export function WeightClassScale({ selectedClass }: WeightClassScaleProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View aria-hidden className="gap-1">
      <View className="flex-row items-center gap-1">
        {WEIGHT_CLASS_BOUNDS.map(({ weightClass }, classIndex) => (
          <View
            key={weightClass}
            className={clsx(
              'flex-1 rounded-pill',
              weightClass === selectedClass ? 'bg-primary' : 'bg-tint-strong',
            )}
            style={{ height: MIN_SEGMENT_HEIGHT + classIndex * SEGMENT_HEIGHT_STEP }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Footnote text={t('common.weightClass.lace')} />
        <Footnote text={t('common.weightClass.superBulky')} />
      </View>
    </View>
  );
}
