import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/common/controls/IconButton';
import type { ChartEditorStore } from '@/store/createChartEditorStore';

import { PaletteSwatch } from './PaletteSwatch';
import { usePaletteSheets } from './usePaletteSheets';

interface PaletteBarProps {
  editor: ChartEditorStore;
}

export function PaletteBar({ editor }: PaletteBarProps): ReactNode {
  const { t } = useTranslation();
  const { openAddSheet, openEditSheet } = usePaletteSheets(editor);
  const palette = useStore(editor, (state) => state.history.drawing.palette);
  const selectedColorIndex = useStore(editor, (state) => state.selectedColorIndex);
  const isErasing = useStore(editor, (state) => state.tool === 'erase');
  const scrollRef = useRef<ScrollView>(null);

  function revealAddedColor(): void {
    if (selectedColorIndex === palette.length - 1) scrollRef.current?.scrollToEnd();
  }

  return (
    <View className="flex-row items-center gap-1.5 pr-4">
      <ScrollView
        ref={scrollRef}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={revealAddedColor}
        className="shrink grow-0"
      >
        <View role="radiogroup" aria-label={t('charts.palette.title')} className="flex-row gap-0.5 pl-3">
          {palette.map((colorHex, colorIndex) => (
            <PaletteSwatch
              key={colorIndex}
              colorHex={colorHex}
              colorIndex={colorIndex}
              isSelected={!isErasing && colorIndex === selectedColorIndex}
              onSelect={() => editor.getState().selectColor(colorIndex)}
              onEdit={openEditSheet}
            />
          ))}
        </View>
      </ScrollView>
      <IconButton icon={Plus} label={t('charts.palette.add')} variant="outline" onPress={openAddSheet} />
    </View>
  );
}
