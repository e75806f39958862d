import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ColorDotProps {
  colorHex: string;
  size?: number;
}

/** The border keeps a white or black dot visible in both themes. */
export function ColorDot({ colorHex, size = 12 }: ColorDotProps): ReactNode {
  return (
    <View
      className="rounded-pill border border-foreground/20"
      style={{ width: size, height: size, backgroundColor: colorHex }}
    />
  );
}
