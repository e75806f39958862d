import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useVisibleSnackbar } from '@/providers/SnackbarProvider';
import { SHADOWS } from '@/styles/theme';

import { AppText } from '../AppText';
import { TextButton } from '../controls/TextButton';
import { Icon } from '../Icon';
import { HEADER_HEIGHT } from '../layout/ScreenHeader';

const BOTTOM_MARGIN = 8;

/**
 * Undo appears at the bottom, within reach. Any other message appears under the header, where the keyboard
 * cannot cover it, and lets touches through.
 */
export function Snackbar(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const snackbar = useVisibleSnackbar();
  if (!snackbar) return null;

  const { message, isError, onUndo, dismiss } = snackbar;
  const tone = isError ? 'on-primary' : 'background';
  const position = onUndo ? { bottom: insets.bottom + BOTTOM_MARGIN } : { top: insets.top + HEADER_HEIGHT };

  function handleUndo(): void {
    dismiss();
    onUndo?.();
  }

  return (
    <View
      pointerEvents={onUndo ? 'auto' : 'none'}
      className={clsx(
        'absolute inset-x-4 min-h-[52px] flex-row items-center gap-3 rounded-card px-4',
        isError ? 'bg-danger' : 'bg-foreground',
      )}
      style={{ ...SHADOWS.floating, ...position }}
    >
      {isError && <Icon icon={CircleAlert} tone={tone} />}
      <AppText tone={tone} className="flex-1 py-3">
        {message}
      </AppText>
      {onUndo && <TextButton label={t('common.undo')} tone={tone} onPress={handleUndo} />}
    </View>
  );
}
