import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';

interface FieldFrameProps {
  label?: string;
  errorMessage?: string;
  hint?: string;
  children: ReactNode;
  ref?: Ref<View>;
}

/** A control with its label above it, and its error message or hint below it. */
export function FieldFrame({ label, errorMessage, hint, children, ref }: FieldFrameProps): ReactNode {
  return (
    <View ref={ref} collapsable={false} className="gap-1.5">
      {label !== undefined && (
        <AppText variant="label" tone="muted">
          {label}
        </AppText>
      )}
      {children}
      {errorMessage !== undefined && (
        <AppText role="alert" aria-live="polite" variant="caption" tone="danger">
          {errorMessage}
        </AppText>
      )}
      {errorMessage === undefined && hint !== undefined && (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}
