import { useTranslation } from 'react-i18next';

import { ColorSheet } from '@/components/common/forms/ColorSheet';
import { useConfirmation } from '@/components/common/overlays/useConfirmation';
import { useOverlay } from '@/components/common/overlays/useOverlay';
import { countCells } from '@/domain/charts/drawing';
import { YARN_COLOR_PRESETS } from '@/domain/color';
import { MAX_PALETTE_SIZE } from '@/domain/limits';
import { useLocale } from '@/providers/LocaleProvider';
import { useSnackbar } from '@/providers/SnackbarProvider';
import type { ChartEditorStore } from '@/store/createChartEditorStore';
import { DEFAULT_YARN_COLOR } from '@/styles/theme';

interface PaletteSheets {
  openAddSheet: () => void;
  /** Edits or removes the selected color. */
  openEditSheet: () => void;
}

export function usePaletteSheets(editor: ChartEditorStore): PaletteSheets {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const showSnackbar = useSnackbar();
  const openOverlay = useOverlay();
  const requestConfirmation = useConfirmation();

  function openAddSheet(): void {
    const { history, addColor } = editor.getState();
    const { palette } = history.drawing;
    if (palette.length === MAX_PALETTE_SIZE) {
      showSnackbar({ message: t('charts.palette.full', { limit: MAX_PALETTE_SIZE }) });
      return;
    }

    const unusedPreset = YARN_COLOR_PRESETS.find(({ colorHex }) => !palette.includes(colorHex));
    openOverlay((closeOverlay) => (
      <ColorSheet
        title={t('charts.palette.add')}
        initialColorHex={unusedPreset?.colorHex ?? DEFAULT_YARN_COLOR}
        onSave={(colorHex) => {
          addColor(colorHex);
          return true;
        }}
        onClose={closeOverlay}
      />
    ));
  }

  /** Removes an unused color and returns true. For a color in use it asks first, and returns false. */
  function requestRemoval(closeSheet: () => void): boolean {
    const { history, selectedColorIndex, removeSelectedColor } = editor.getState();
    const cellCount = countCells(history.drawing, selectedColorIndex);
    if (cellCount === 0) {
      removeSelectedColor();
      return true;
    }

    requestConfirmation({
      title: t('charts.palette.removeTitle'),
      message: t('charts.palette.removeMessage', { count: cellCount, cellCount: formatNumber(cellCount) }),
      confirmLabel: t('charts.palette.remove'),
      onConfirm() {
        removeSelectedColor();
        closeSheet();
      },
    });
    return false;
  }

  function openEditSheet(): void {
    const { history, selectedColorIndex, replaceSelectedColor } = editor.getState();
    const { palette } = history.drawing;
    openOverlay((closeOverlay) => (
      <ColorSheet
        title={t('charts.palette.edit')}
        initialColorHex={palette[selectedColorIndex] ?? DEFAULT_YARN_COLOR}
        onSave={(colorHex) => {
          replaceSelectedColor(colorHex);
          return true;
        }}
        onDelete={palette.length > 1 ? () => requestRemoval(closeOverlay) : undefined}
        onClose={closeOverlay}
      />
    ));
  }

  return { openAddSheet, openEditSheet };
}
