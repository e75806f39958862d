import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';
import { useOverlay } from './useOverlay';

interface ConfirmationOptions {
  title: string;
  message: string;
  /** A verb that names the action. */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called by the cancel button, but not by the scrim or Android Back. */
  onCancel?: () => void;
}

export function useConfirmation(): (options: ConfirmationOptions) => void {
  const { t } = useTranslation();
  const openOverlay = useOverlay();

  return ({ title, message, confirmLabel, cancelLabel, isDestructive = true, onConfirm, onCancel }) =>
    openOverlay((closeOverlay) => {
      function handleCancel(): void {
        closeOverlay();
        onCancel?.();
      }

      function handleConfirm(): void {
        closeOverlay();
        onConfirm();
      }

      return (
        <Dialog
          title={title}
          message={message}
          onClose={closeOverlay}
          actions={[
            { label: cancelLabel ?? t('common.cancel'), variant: 'secondary', onPress: handleCancel },
            { label: confirmLabel, variant: isDestructive ? 'danger' : 'primary', onPress: handleConfirm },
          ]}
        />
      );
    });
}
