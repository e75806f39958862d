import type { ReactNode } from 'react';

export function ProjectChartsSection(_props: { projectId: string }): ReactNode {
  return null;
}
