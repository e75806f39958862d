import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/content/Card';

interface ResultCardProps {
  title: string;
  children: ReactNode;
}

export function ResultCard({ title, children }: ResultCardProps): ReactNode {
  return (
    <Card variant="tint" className="gap-3 p-5">
      <AppText role="heading" variant="label" tone="muted">
        {title}
      </AppText>
      {children}
    </Card>
  );
}
