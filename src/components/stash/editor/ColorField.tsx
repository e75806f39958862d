import Palette from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ColorDot } from '@/components/common/artwork/ColorDot';
import { Touchable } from '@/components/common/controls/Touchable';
import { ColorSheet } from '@/components/common/forms/ColorSheet';
import { FormField } from '@/components/common/forms/FormField';
import { Icon } from '@/components/common/Icon';
import { useOverlay } from '@/components/common/overlays/useOverlay';
import { colorInputSchema } from '@/domain/color';
import type { YarnForm } from '@/hooks/useYarnForm';
import { DEFAULT_YARN_COLOR } from '@/styles/theme';

interface ColorFieldProps {
  form: YarnForm;
}

/** A hex field whose swatch opens the presets and the picker. */
export function ColorField({ form: { control, setValue } }: ColorFieldProps): ReactNode {
  const { t } = useTranslation();
  const openOverlay = useOverlay();
  const typedText = useWatch({ control, name: 'colorHex' });
  const colorHex = colorInputSchema.safeParse(typedText).data;

  function applyColor(text: string): boolean {
    setValue('colorHex', text, { shouldDirty: true, shouldValidate: true });
    return true;
  }

  function openColorSheet(): void {
    openOverlay((closeOverlay) => (
      <ColorSheet
        title={t('stash.editor.pickColor')}
        initialColorHex={colorHex ?? DEFAULT_YARN_COLOR}
        onSave={applyColor}
        onDelete={colorHex ? () => applyColor('') : undefined}
        onClose={closeOverlay}
      />
    ));
  }

  return (
    <FormField
      control={control}
      name="colorHex"
      label={t('stash.fields.color')}
      placeholder={t('common.optional')}
      kind="code"
      prefix={
        <Touchable
          aria-label={t('stash.editor.pickColor')}
          onPress={openColorSheet}
          className="min-h-12 w-11 items-end justify-center pr-1"
        >
          {colorHex ? (
            <ColorDot colorHex={colorHex} size={26} />
          ) : (
            <Icon icon={Palette} tone="primary" size={26} />
          )}
        </Touchable>
      }
    />
  );
}
