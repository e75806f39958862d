import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { CONTROL_VARIANTS, type ControlVariant } from './controlVariants';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  variant?: ControlVariant;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

/** A 36-point pill inside a 44-point target, so rows of chips need no vertical gap. */
export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  variant = 'outline',
  accessibilityLabel,
  icon,
  trailingIcon,
}: ChipProps): ReactNode {
  const { containerClass, tone } = CONTROL_VARIANTS[isSelected ? 'primary' : variant];

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className="min-w-11 max-w-full py-1"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-pill px-3.5 py-1',
          containerClass,
        )}
      >
        {icon && <Icon icon={icon} tone={tone} size={16} />}
        <AppText variant="label" tone={tone} className="shrink">
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} tone={tone} size={16} />}
      </View>
    </Touchable>
  );
}
