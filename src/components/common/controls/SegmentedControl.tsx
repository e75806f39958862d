import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/providers/ThemeProvider';

import { AppText } from '../AppText';
import { CONTROL_VARIANTS } from './controlVariants';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colorScheme } = useTheme();
  // In the dark palette, surface has too little contrast with tint to mark the selection.
  const selectedStyle = CONTROL_VARIANTS[colorScheme === 'dark' ? 'primary' : 'outline'];

  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-[22px] bg-tint px-1">
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={String(segment.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            className="min-w-14 grow py-1"
          >
            <View
              className={clsx(
                'min-h-9 items-center justify-center rounded-pill px-1.5 py-1',
                isSelected ? selectedStyle.containerClass : CONTROL_VARIANTS.tint.containerClass,
              )}
            >
              <AppText
                variant="label"
                tone={isSelected ? selectedStyle.tone : 'muted'}
                className="text-center"
              >
                {segment.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
