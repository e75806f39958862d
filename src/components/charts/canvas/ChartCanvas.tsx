import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Canvas, ClipOp, createPicture, Picture, Skia, useFont } from '@shopify/react-native-skia';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useTheme } from '@/providers/ThemeProvider';
import type { ChartEditorStore } from '@/store/createChartEditorStore';

import { calculateChartFrame, calculateRulerFontSize } from './chartFrame';
import { drawGrid, getGridColors } from './drawGrid';
import { drawRulers } from './drawRulers';
import { useChartGesture } from './useChartGesture';
import { useChartImages } from './useChartImages';
import { projectViewport, type Viewport } from './viewport';

interface ChartCanvasProps {
  editor: ChartEditorStore;
  viewport: SharedValue<Viewport>;
  accessibilityLabel: string;
}

export function ChartCanvas({ editor, viewport, accessibilityLabel }: ChartCanvasProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const columnCount = useStore(editor, (state) => state.history.drawing.width);
  const rowCount = useStore(editor, (state) => state.history.drawing.height);
  const [canvasSize, setCanvasSize] = useState({ width: 0, height: 0 });
  const rulerFontSize = calculateRulerFontSize(fontScale);
  const font = useFont(Figtree_400Regular, rulerFontSize);

  const isMeasured = canvasSize.width > 0;
  const rulerColor = colors.muted;
  const gridColors = getGridColors(colors);
  const layout = { columnCount, rowCount, frame: calculateChartFrame(canvasSize, rulerFontSize) };
  const { images, strokeHandlers } = useChartImages(editor, gridColors.emptyCell);
  const gesture = useChartGesture(layout, viewport, strokeHandlers);

  const picture = useDerivedValue(() => {
    const currentImages = images.get();
    const projection = projectViewport(viewport.get(), layout);

    return createPicture((canvas) => {
      if (!isMeasured || !currentImages) return;
      if (font) drawRulers(canvas, { layout, projection, font, color: rulerColor });
      canvas.clipRect(Skia.XYWHRect(0, 0, layout.frame.right, layout.frame.bottom), ClipOp.Intersect, false);
      drawGrid(canvas, { images: currentImages, projection, colors: gridColors, hasHeavyLines: true });
    });
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        collapsable={false}
        className="flex-1"
        onLayout={({ nativeEvent }) => setCanvasSize(nativeEvent.layout)}
      >
        <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
          <Picture picture={picture} />
        </Canvas>
      </View>
    </GestureDetector>
  );
}
