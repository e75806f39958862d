import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';

import { DEFAULT_YARN_COLOR } from '@/styles/theme';

import { getOutlineColor } from './outlineColor';

const STITCH_WIDTH = 20;
const ROW_HEIGHT = 15;
const STITCH_PATH = 'c6 3 9 12 8.5 24c-6.5-4-9.5-13-8.5-24zm18 0c-6 3-9 12-8.5 24c6.5-4 9.5-13 8.5-24z';
/** The color index of each stitch in one repeat of the motif. */
const MOTIF_ROWS = ['0000', '0000', '1000', '0101', '0010', '0000', '0000', '2020'];

interface Fabric {
  width: number;
  height: number;
  /** One path per color index. */
  paths: string[];
}

function createFabric(columnCount: number, rowCount: number): Fabric {
  const paths = ['', '', ''];
  // Row 0 starts above the view box, so that its stitches fill the gaps along the top edge.
  for (let rowIndex = 0; rowIndex <= rowCount; rowIndex++) {
    const motifRow = MOTIF_ROWS[rowIndex % MOTIF_ROWS.length] ?? '';
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
      const colorIndex = Number(motifRow[columnIndex % motifRow.length]);
      paths[colorIndex] += `M${columnIndex * STITCH_WIDTH + 1} ${(rowIndex - 1) * ROW_HEIGHT}${STITCH_PATH}`;
    }
  }
  return { width: columnCount * STITCH_WIDTH, height: rowCount * ROW_HEIGHT, paths };
}

const FABRICS = { thumbnail: createFabric(9, 12), banner: createFabric(21, 16) };

export type SwatchSize = keyof typeof FABRICS;

interface KnitSwatchProps {
  /** The main color and up to two contrast colors. */
  colors?: readonly string[];
  size?: SwatchSize;
}

/** Fills its parent with stockinette fabric. */
export function KnitSwatch({ colors = [], size = 'thumbnail' }: KnitSwatchProps): ReactNode {
  const { width, height, paths } = FABRICS[size];
  const mainColor = colors[0] ?? DEFAULT_YARN_COLOR;

  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="xMidYMid slice">
        <Rect width={width} height={height} fill={mainColor} />
        <Rect width={width} height={height} fill="#000" fillOpacity={0.26} />
        {paths.map((path, colorIndex) => {
          const color = colors[colorIndex] ?? colors.at(-1) ?? mainColor;
          return (
            <Path
              key={colorIndex}
              d={path}
              fill={color}
              stroke={getOutlineColor(color)}
              strokeOpacity={0.16}
              strokeWidth={0.7}
            />
          );
        })}
      </Svg>
    </View>
  );
}
