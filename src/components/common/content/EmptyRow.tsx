import type { ReactNode } from 'react';

import { AppText } from '../AppText';
import { Touchable } from '../controls/Touchable';

interface EmptyRowProps {
  message: string;
  onPress: () => void;
}

/** The content of an empty section. Pressing it runs the section's Add action. */
export function EmptyRow({ message, onPress }: EmptyRowProps): ReactNode {
  return (
    <Touchable
      onPress={() => onPress()}
      className="min-h-12 justify-center rounded-card border border-border px-3.5 py-3"
    >
      <AppText variant="note" tone="muted">
        {message}
      </AppText>
    </Touchable>
  );
}
