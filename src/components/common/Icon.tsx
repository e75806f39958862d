import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/providers/ThemeProvider';
import { type ColorToken, SIZES } from '@/styles/theme';

interface IconProps {
  icon: LucideIcon;
  tone?: ColorToken;
  size?: number;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  tone = 'foreground',
  size = SIZES.icon,
  isFilled = false,
}: IconProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Glyph color={colors[tone]} fill={isFilled ? colors[tone] : 'none'} size={size} />
    </View>
  );
}
