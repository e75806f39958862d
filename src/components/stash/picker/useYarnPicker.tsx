import { useOverlay } from '@/components/common/overlays/useOverlay';
import type { Yarn } from '@/domain/schemas/yarn';

import { YarnPickerSheet } from './YarnPickerSheet';

export function useYarnPicker(): (onPick: (yarn: Yarn) => void) => void {
  const openOverlay = useOverlay();
  return (onPick) =>
    openOverlay((closeOverlay) => <YarnPickerSheet onPick={onPick} onClose={closeOverlay} />);
}
