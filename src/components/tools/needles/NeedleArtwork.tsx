import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { useTheme } from '@/providers/ThemeProvider';
import type { ColorToken } from '@/styles/theme';

const WIDTH = 130;
const HEIGHT = 24;
const CENTER_Y = HEIGHT / 2;
const TIP_START_X = 104;
const KNOB_OVERHANG = 2.5;
const UNITS_PER_MILLIMETER = 0.5;

interface NeedleArtworkProps {
  millimeters: number;
  tone: ColorToken;
}

/** A straight needle whose thickness grows with `millimeters`. A narrow parent reduces only its length. */
export function NeedleArtwork({ millimeters, tone }: NeedleArtworkProps): ReactNode {
  const color = useTheme().colors[tone];
  const shaftRadius = (millimeters * UNITS_PER_MILLIMETER) / 2;
  const knobRadius = shaftRadius + KNOB_OVERHANG;
  const topY = CENTER_Y - shaftRadius;
  const bottomY = CENTER_Y + shaftRadius;
  const tipPath = `L${WIDTH - 1} ${CENTER_Y}L${TIP_START_X} ${bottomY}`;

  return (
    <View aria-hidden className="flex-1" style={{ maxWidth: WIDTH }}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
        fill={color}
      >
        <Path
          d={`M${knobRadius} ${topY}H${TIP_START_X}${tipPath}H${knobRadius}Z`}
          stroke={color}
          strokeWidth={0.8}
          strokeLinejoin="round"
        />
        <Circle cx={knobRadius} cy={CENTER_Y} r={knobRadius} />
      </Svg>
    </View>
  );
}
