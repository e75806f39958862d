import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../overlays/useConfirmation';

export function useDiscardConfirmation(): (onDiscard: () => void) => void {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  return (onDiscard) =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      onConfirm: onDiscard,
    });
}
