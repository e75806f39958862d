import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CONTROL_VARIANTS } from '@/components/common/controls/controlVariants';
import { Touchable } from '@/components/common/controls/Touchable';
import { Icon } from '@/components/common/Icon';

interface ToolButtonProps {
  icon: LucideIcon;
  label: string;
  /** Set for a tool that stays selected, and absent for a command. */
  isSelected?: boolean;
  /** Shrinks the circle and hides the label. */
  isCompact: boolean;
  onPress: () => void;
}

export function ToolButton({ icon, label, isSelected, isCompact, onPress }: ToolButtonProps): ReactNode {
  const { containerClass, tone } = CONTROL_VARIANTS[isSelected ? 'primary' : 'tint'];

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="flex-1 items-center gap-1"
    >
      <View
        className={clsx(
          'items-center justify-center rounded-pill',
          isCompact ? 'h-11 w-11' : 'h-[52px] w-[52px]',
          containerClass,
        )}
      >
        <Icon icon={icon} tone={tone} size={24} />
      </View>
      {!isCompact && (
        <AppText variant="caption" className="text-center">
          {label}
        </AppText>
      )}
    </Touchable>
  );
}
