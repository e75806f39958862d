import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, type TextTone } from '../AppText';
import { Icon } from '../Icon';

interface ValueRowProps {
  label: string;
  value: string;
  emphasis?: 'none' | 'value' | 'both';
  valueTone?: TextTone;
  valueIcon?: LucideIcon;
}

/** One line of a summary: a label on the left and its value on the right. */
export function ValueRow({
  label,
  value,
  emphasis = 'value',
  valueTone = 'foreground',
  valueIcon,
}: ValueRowProps): ReactNode {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <AppText
        variant={emphasis === 'both' ? 'strong' : 'body'}
        tone={emphasis === 'value' ? 'muted' : 'foreground'}
        className="flex-1"
      >
        {label}
      </AppText>
      <View className="max-w-[60%] flex-row items-center gap-1.5">
        {valueIcon && <Icon icon={valueIcon} tone={valueTone} size={15} />}
        <AppText
          variant={emphasis === 'none' ? 'body' : 'strong'}
          tone={valueTone}
          className="shrink text-right"
        >
          {value}
        </AppText>
      </View>
    </View>
  );
}
