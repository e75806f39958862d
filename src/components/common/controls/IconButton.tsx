import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { SIZES } from '@/styles/theme';

import { Icon } from '../Icon';
import { CONTROL_VARIANTS, type ControlVariant } from './controlVariants';
import { Touchable } from './Touchable';

const BUTTON_SIZES = {
  regular: { sizeClass: 'h-11 w-11', iconSize: SIZES.icon },
  medium: { sizeClass: 'h-[52px] w-[52px]', iconSize: 24 },
  large: { sizeClass: 'h-[60px] w-[60px]', iconSize: 28 },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: ControlVariant;
  size?: keyof typeof BUTTON_SIZES;
  isIconFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'regular',
  isIconFilled = false,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { containerClass, tone } = CONTROL_VARIANTS[variant];
  const { sizeClass, iconSize } = BUTTON_SIZES[size];

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      className={clsx('items-center justify-center rounded-pill', sizeClass, containerClass)}
    >
      <Icon icon={icon} tone={tone} size={isIconFilled ? 18 : iconSize} isFilled={isIconFilled} />
    </Touchable>
  );
}
