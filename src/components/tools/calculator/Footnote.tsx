import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';

interface FootnoteProps {
  text: string;
}

export function Footnote({ text }: FootnoteProps): ReactNode {
  return (
    <AppText variant="caption" tone="muted">
      {text}
    </AppText>
  );
}
