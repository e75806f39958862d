import { type ReactNode, useId } from 'react';
import { type DimensionValue, View } from 'react-native';
import { Circle, ClipPath, Defs, Ellipse, G, Path, RadialGradient, Stop, Svg } from 'react-native-svg';

import { DEFAULT_YARN_COLOR } from '@/styles/theme';

import { getOutlineColor } from './outlineColor';

const STRAND_WIDTH = 6.5;
const TAIL_PATH = 'M70 99c14 7 24 8 31 3s1-12-4-8 3 15 17 12';

/** Each winding is a band of concentric strands, clipped to the ball. */
const WINDINGS = [
  { cx: 150, cy: 130, innerRadius: 70, strandCount: 14 },
  { cx: -22, cy: 122, innerRadius: 112, strandCount: 6 },
  { cx: 96, cy: -32, innerRadius: 108, strandCount: 4 },
].map(({ cx, cy, innerRadius, strandCount }) => {
  const bandWidth = strandCount * STRAND_WIDTH;
  const outlines = Array.from({ length: strandCount + 1 }, (_, strandIndex) => {
    const radius = innerRadius + strandIndex * STRAND_WIDTH;
    const arc = `a${radius} ${radius} 0 1 0`;
    return `M${cx - radius} ${cy}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
  });
  return { band: { cx, cy, r: innerRadius + bandWidth / 2 }, bandWidth, outlinePath: outlines.join('') };
});

interface YarnBallProps {
  colorHex?: string;
  size: DimensionValue;
}

/** The shapes use currentColor, so that a recycled list item changes one prop instead of rerendering them. */
export function YarnBall({ colorHex = DEFAULT_YARN_COLOR, size }: YarnBallProps): ReactNode {
  const clipId = useId();
  const gradientId = useId();
  const outlineColor = getOutlineColor(colorHex);

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width="100%" height="100%" viewBox="0 0 120 120" fill="none" color={colorHex}>
        <Defs>
          <ClipPath id={clipId}>
            <Circle cx={58} cy={58} r={44} />
          </ClipPath>
          <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={44} cy={39} r={70}>
            <Stop offset={0} stopColor="#fff" stopOpacity={0.26} />
            <Stop offset={0.5} stopColor="#fff" stopOpacity={0} />
            <Stop offset={0.5} stopColor="#000" stopOpacity={0} />
            <Stop offset={1} stopColor="#000" stopOpacity={0.22} />
          </RadialGradient>
        </Defs>
        <Ellipse cx={58} cy={103} rx={32} ry={4.5} fill="#000" fillOpacity={0.1} />
        <Path d={TAIL_PATH} stroke="currentColor" strokeWidth={3.6} strokeLinecap="round" />
        <Path d={TAIL_PATH} stroke="#000" strokeOpacity={0.14} strokeWidth={3.6} strokeLinecap="round" />
        <G clipPath={`url(#${clipId})`}>
          {WINDINGS.map(({ band, bandWidth, outlinePath }) => (
            <G key={band.cx}>
              <Circle {...band} stroke="#000" strokeOpacity={0.13} strokeWidth={bandWidth + 6} />
              <Circle {...band} stroke="currentColor" strokeWidth={bandWidth} />
              <Path d={outlinePath} stroke={outlineColor} strokeOpacity={0.24} strokeWidth={1.3} />
            </G>
          ))}
        </G>
        <Circle cx={58} cy={58} r={44} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
