import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import * as z from 'zod';

import { colorInputSchema, YARN_COLOR_PRESETS } from '@/domain/color';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { SIZES } from '@/styles/theme';

import { FormField } from './FormField';
import { FormSheet } from './FormSheet';
import { ColorDot } from '../artwork/ColorDot';
import { Touchable } from '../controls/Touchable';

const colorFormSchema = z.object({ colorHex: colorInputSchema });

interface ColorSheetProps {
  title: string;
  initialColorHex: string;
  /** Receives `#RRGGBB`. Returns true to close the sheet. */
  onSave: (colorHex: string) => boolean;
  /** Adds a Delete button. Returns true to close the sheet. */
  onDelete?: () => boolean;
  onClose: () => void;
}

export function ColorSheet({
  title,
  initialColorHex,
  onSave,
  onDelete,
  onClose,
}: ColorSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(colorFormSchema, { colorHex: initialColorHex });
  const typedText = useWatch({ control: form.control, name: 'colorHex' });
  const selectedHex = colorInputSchema.safeParse(typedText).data ?? initialColorHex;

  function selectColor(colorHex: string): void {
    form.setValue('colorHex', colorHex.toUpperCase(), { shouldValidate: true });
  }

  return (
    <FormSheet
      title={title}
      saveLabel={t('common.done')}
      form={form}
      onSave={(values) => onSave(values.colorHex)}
      onDelete={onDelete}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap">
        {YARN_COLOR_PRESETS.map(({ name, colorHex }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`colors.presets.${name}`)}
            aria-checked={colorHex === selectedHex}
            onPress={() => selectColor(colorHex)}
            className="w-[16.6%] items-center py-0.5"
          >
            <View
              className={clsx(
                'rounded-pill border-2 p-0.5',
                colorHex === selectedHex ? 'border-foreground' : 'border-surface',
              )}
            >
              <ColorDot colorHex={colorHex} size={36} />
            </View>
          </Touchable>
        ))}
      </View>
      <ColorPicker
        value={selectedHex}
        thumbSize={32}
        sliderThickness={SIZES.touchTarget}
        boundedThumb
        onCompleteJS={({ hex }) => selectColor(hex.slice(0, 7))}
        style={{ gap: 12 }}
      >
        <Panel1
          accessibilityLabel={t('colors.shade')}
          accessibilityHint={t('colors.shadeHint')}
          style={{ height: 120, borderRadius: 12 }}
        />
        <HueSlider accessibilityLabel={t('colors.hue')} style={{ borderRadius: 12 }} />
      </ColorPicker>
      <FormField
        control={form.control}
        name="colorHex"
        label={t('colors.hexCode')}
        kind="code"
        isLast
        prefix={
          <View className="pl-3.5 pr-1">
            <ColorDot colorHex={selectedHex} size={22} />
          </View>
        }
      />
    </FormSheet>
  );
}
