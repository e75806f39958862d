import { clsx } from 'clsx';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ColorDot } from '@/components/common/artwork/ColorDot';
import { Touchable } from '@/components/common/controls/Touchable';
import { Icon } from '@/components/common/Icon';
import { YARN_COLOR_PRESETS } from '@/domain/color';
import { SIZES } from '@/styles/theme';

interface PaletteSwatchProps {
  colorHex: string;
  colorIndex: number;
  isSelected: boolean;
  onSelect: () => void;
  onEdit: () => void;
}

/** A press selects the color, and a press on the selected color edits it. */
export function PaletteSwatch({
  colorHex,
  colorIndex,
  isSelected,
  onSelect,
  onEdit,
}: PaletteSwatchProps): ReactNode {
  const { t } = useTranslation();
  const preset = YARN_COLOR_PRESETS.find((candidate) => candidate.colorHex === colorHex);
  const colorName = preset ? t(`colors.presets.${preset.name}`) : colorHex;

  return (
    <Touchable
      role="radio"
      aria-label={t('charts.palette.swatch', { colorNumber: colorIndex + 1, colorName })}
      aria-checked={isSelected}
      accessibilityHint={isSelected ? t('charts.palette.edit') : undefined}
      onPress={() => (isSelected ? onEdit() : onSelect())}
    >
      <View
        className={clsx('rounded-pill border-2 p-[3px]', isSelected ? 'border-foreground' : 'border-surface')}
      >
        <ColorDot colorHex={colorHex} size={SIZES.touchTarget} />
      </View>
      {isSelected && (
        <View className="absolute bottom-0 right-0 h-5 w-5 items-center justify-center rounded-pill bg-foreground">
          <Icon icon={Pencil} tone="surface" size={11} />
        </View>
      )}
    </Touchable>
  );
}
