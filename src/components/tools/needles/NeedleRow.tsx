import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { NeedleSize } from '@/domain/needles';

import { NeedleArtwork } from './NeedleArtwork';
import { useNeedleLabels } from './useNeedleLabels';

interface NeedleRowProps {
  size: NeedleSize;
  isHighlighted: boolean;
}

export function NeedleRow({ size, isHighlighted }: NeedleRowProps): ReactNode {
  const formatLabels = useNeedleLabels();
  const labels = formatLabels(size);

  return (
    <View
      accessible
      className={clsx(
        'min-h-11 flex-row items-center justify-between gap-3 px-3.5 py-1',
        isHighlighted ? 'bg-tint' : 'bg-surface',
      )}
    >
      <AppText variant="strong" className="min-w-[28%]">
        {labels.metric}
      </AppText>
      <NeedleArtwork millimeters={size.millimeters} tone={isHighlighted ? 'primary' : 'progress'} />
      <AppText
        variant={isHighlighted ? 'strong' : 'body'}
        tone={size.usSize === null ? 'muted' : 'foreground'}
        className="min-w-[30%] shrink text-right"
      >
        {labels.us}
      </AppText>
    </View>
  );
}
