import type { ReactNode } from 'react';

export function ChartsHubCard(): ReactNode {
  return null;
}
