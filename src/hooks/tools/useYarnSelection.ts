import { useState } from 'react';

import type { Yarn } from '@/domain/schemas/yarn';
import { useDatabase } from '@/providers/StoreContext';
import { selectYarn } from '@/store/selectors/yarnSelectors';

export interface YarnSelection {
  yarn: Yarn | undefined;
  setYarnId: (yarnId: string | null) => void;
}

export function useYarnSelection(): YarnSelection {
  const [yarnId, setYarnId] = useState<string | null>(null);
  const yarn = useDatabase((database) => selectYarn(database, yarnId));
  return { yarn, setYarnId };
}
