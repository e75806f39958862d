import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { CONTROL_VARIANTS, type ControlVariant } from './controlVariants';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ControlVariant;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isIconFilled = false,
  isDisabled = false,
  className,
}: ButtonProps): ReactNode {
  const { containerClass, tone } = CONTROL_VARIANTS[variant];
  const sizeClass = size === 'small' ? 'min-h-11 px-4' : 'min-h-[52px] px-5';

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-2 rounded-pill py-1.5',
        sizeClass,
        containerClass,
        className,
      )}
    >
      {icon && <Icon icon={icon} tone={tone} size={isIconFilled ? 16 : 20} isFilled={isIconFilled} />}
      <AppText variant={size === 'small' ? 'label' : 'strong'} tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
