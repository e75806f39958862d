import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface FieldBoxProps {
  isInvalid: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

export function FieldBox({ isInvalid, isFocused = false, children }: FieldBoxProps): ReactNode {
  const validBorderClass = isFocused ? 'border-primary' : 'border-border-strong';

  return (
    <View className="min-h-12 flex-row items-center rounded-field bg-surface">
      {/* The border is a separate layer, so that its width can change without moving the content. */}
      <View
        pointerEvents="none"
        className={clsx(
          'absolute inset-0 rounded-field',
          isFocused ? 'border-2' : 'border',
          isInvalid ? 'border-danger' : validBorderClass,
        )}
      />
      {children}
    </View>
  );
}
