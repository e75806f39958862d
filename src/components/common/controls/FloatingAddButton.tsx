import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOWS, SIZES, SPACING } from '@/styles/theme';

import { IconButton } from './IconButton';

/** The bottom padding that lets a list's last item scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZES.actionButton + 2 * SPACING.screen;

interface FloatingAddButtonProps {
  label: string;
  onPress: () => void;
}

/** For tab screens, where the tab bar covers the bottom inset. */
export function FloatingAddButton({ label, onPress }: FloatingAddButtonProps): ReactNode {
  return (
    <View className="absolute bottom-4 right-4 rounded-pill" style={SHADOWS.floating}>
      <IconButton icon={Plus} label={label} variant="primary" size="large" onPress={onPress} />
    </View>
  );
}
