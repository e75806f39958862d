import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ControlVariant } from '@/components/common/controls/controlVariants';
import { IconButton } from '@/components/common/controls/IconButton';
import { useSaving } from '@/hooks/useSaving';
import { useActions, useDatabase } from '@/providers/StoreContext';
import { selectCounterEvents } from '@/store/selectors/counterSelectors';

interface UndoButtonProps {
  counterId: string;
  variant: ControlVariant;
}

export function UndoButton({ counterId, variant }: UndoButtonProps): ReactNode {
  const { t } = useTranslation();
  const { undoCounterEvent } = useActions();
  const { trySave } = useSaving();
  const hasEvents = useDatabase((database) => selectCounterEvents(database, counterId).length > 0);

  return (
    <IconButton
      icon={Undo2}
      label={t('counter.history.undo')}
      variant={variant}
      isDisabled={!hasEvents}
      onPress={() => trySave(() => undoCounterEvent(counterId))}
    />
  );
}
