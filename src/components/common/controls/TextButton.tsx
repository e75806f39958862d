import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { AppText, type TextTone } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** Names the target when `label` alone is ambiguous: "Add counter" for "Add". */
  accessibilityLabel?: string;
  tone?: TextTone;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  className?: string;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  tone = 'primary',
  icon,
  trailingIcon,
  className,
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={clsx('min-h-11 min-w-11 max-w-full flex-row items-center justify-end gap-1', className)}
    >
      {icon && <Icon icon={icon} tone={tone} size={16} />}
      <AppText variant="label" tone={tone} className="shrink">
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} tone={tone} size={16} />}
    </Touchable>
  );
}
