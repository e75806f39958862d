import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: a button role, a pressed state and a disabled state. */
export function Touchable({ className, role = 'button', ...pressableProps }: PressableProps): ReactNode {
  return (
    <Pressable
      role={role}
      className={clsx('active:opacity-60', pressableProps.disabled && 'opacity-40', className)}
      {...pressableProps}
    />
  );
}
