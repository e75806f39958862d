import { type ReactNode, useId } from 'react';
import { type DimensionValue, View } from 'react-native';
import { Circle, Defs, Ellipse, Path, RadialGradient, Stop, Svg } from 'react-native-svg';

import { DEFAULT_YARN_COLOR } from '@/styles/theme';

import { getOutlineColor } from './outlineColor';
import { STRAND_OUTLINE_PATH, TAIL_PATH, WINDING_SHADOW_PATH } from './yarnBallPaths';

interface YarnBallProps {
  colorHex?: string;
  size: DimensionValue;
}

export function YarnBall({ colorHex = DEFAULT_YARN_COLOR, size }: YarnBallProps): ReactNode {
  const gradientId = useId();
  const outlineColor = getOutlineColor(colorHex);

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width="100%" height="100%" viewBox="0 0 120 120" fill="none">
        <Defs>
          <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={44} cy={39} r={70}>
            <Stop offset={0} stopColor="#fff" stopOpacity={0.26} />
            <Stop offset={0.5} stopColor="#fff" stopOpacity={0} />
            <Stop offset={0.5} stopColor="#000" stopOpacity={0} />
            <Stop offset={1} stopColor="#000" stopOpacity={0.22} />
          </RadialGradient>
        </Defs>
        <Ellipse cx={58} cy={103} rx={32} ry={4.5} fill="#000" fillOpacity={0.1} />
        <Path d={TAIL_PATH} stroke={colorHex} strokeWidth={3.6} strokeLinecap="round" />
        <Path d={TAIL_PATH} stroke="#000" strokeOpacity={0.14} strokeWidth={3.6} strokeLinecap="round" />
        <Circle cx={58} cy={58} r={44} fill={colorHex} />
        <Path d={WINDING_SHADOW_PATH} stroke="#000" strokeOpacity={0.13} strokeWidth={3} />
        <Path d={STRAND_OUTLINE_PATH} stroke={outlineColor} strokeOpacity={0.24} strokeWidth={1.3} />
        <Circle cx={58} cy={58} r={44} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
