import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Eraser from 'lucide-react-native/icons/eraser';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useIsSplitScreen } from '@/hooks/useIsSplitScreen';
import type { ChartEditorStore, ChartTool } from '@/store/createChartEditorStore';

import { PaletteBar } from './PaletteBar';
import { ToolButton } from './ToolButton';

const TOOLS: { tool: ChartTool; icon: LucideIcon }[] = [
  { tool: 'paint', icon: Paintbrush },
  { tool: 'erase', icon: Eraser },
  { tool: 'fill', icon: PaintBucket },
];

interface ToolPanelProps {
  editor: ChartEditorStore;
  onFit: () => void;
}

export function ToolPanel({ editor, onFit }: ToolPanelProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useIsSplitScreen();
  const selectedTool = useStore(editor, (state) => state.tool);

  return (
    <View
      className="-mx-px rounded-t-dialog border border-b-0 border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      <View className={clsx('mx-4 flex-row border-b border-border', isCompact ? 'py-1.5' : 'pb-3.5 pt-5')}>
        {TOOLS.map(({ tool, icon }) => (
          <ToolButton
            key={tool}
            icon={icon}
            label={t(`charts.tools.${tool}`)}
            isSelected={tool === selectedTool}
            isCompact={isCompact}
            onPress={() => editor.getState().selectTool(tool)}
          />
        ))}
        <ToolButton icon={Scan} label={t('charts.tools.fit')} isCompact={isCompact} onPress={onFit} />
      </View>
      <View className={isCompact ? 'py-0.5' : 'py-3'}>
        <PaletteBar editor={editor} />
      </View>
    </View>
  );
}
