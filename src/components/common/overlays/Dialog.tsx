import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../AppText';
import { OverlayFrame } from './OverlayFrame';
import { Button } from '../controls/Button';
import type { ControlVariant } from '../controls/controlVariants';
import { FormScrollView } from '../forms/FormScrollView';

const ENTRY_OFFSET = 16;

interface DialogAction {
  label: string;
  variant: ControlVariant;
  onPress: () => void;
}

interface DialogProps {
  title: string;
  message?: string;
  actions: DialogAction[];
  onClose: () => void;
  children?: ReactNode;
}

export function Dialog({ title, message, actions, onClose, children }: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <OverlayFrame label={title} entryOffset={ENTRY_OFFSET} onClose={onClose}>
      <View
        pointerEvents="box-none"
        className="flex-1 items-center justify-center px-4 py-2"
        style={{ marginBottom: insets.bottom }}
      >
        <View className="w-full max-w-[340px] shrink gap-5 rounded-dialog border border-border bg-surface p-6">
          <FormScrollView isInOverlay>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message !== undefined && <AppText tone="muted">{message}</AppText>}
            {children}
          </FormScrollView>
          <View className="flex-row flex-wrap gap-3">
            {actions.map((action) => (
              <Button key={action.label} className="min-w-[44%] grow" {...action} />
            ))}
          </View>
        </View>
      </View>
    </OverlayFrame>
  );
}
