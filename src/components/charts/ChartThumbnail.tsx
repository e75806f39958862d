import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartContent } from '@/domain/charts/drawing';
import { useTheme } from '@/providers/ThemeProvider';

import { renderThumbnail } from './canvas/renderThumbnail';

/** A chart with a higher ratio of long edge to short edge is shown whole instead of cropped to a square. */
const MAX_CROPPED_ASPECT_RATIO = 1.5;

interface ChartThumbnailProps {
  chart: ChartContent;
  className: string;
}

export function ChartThumbnail({ chart, className }: ChartThumbnailProps): ReactNode {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  // A screen behind the editor keeps its thumbnail, so that saving a stroke does not encode a PNG.
  const [displayedChart, setDisplayedChart] = useState(chart);
  if (isFocused && displayedChart !== chart) setDisplayedChart(chart);
  // The screen is painted first, and the PNG is encoded in a second render.
  const encodedChart = useDeferredValue(displayedChart, null);

  const { width, height } = displayedChart;
  const aspectRatio = Math.max(width / height, height / width);

  return (
    <View aria-hidden className={clsx('overflow-hidden bg-tint-strong', className)}>
      <Image
        source={encodedChart && { uri: renderThumbnail(encodedChart, colors) }}
        contentFit={aspectRatio > MAX_CROPPED_ASPECT_RATIO ? 'contain' : 'cover'}
        cachePolicy="memory"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
