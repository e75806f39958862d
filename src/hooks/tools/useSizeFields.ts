import { useTranslation } from 'react-i18next';

import { DEFAULT_SWATCH_SIZES } from '@/domain/tools/calculatorInput';
import { SIZE_UNITS } from '@/domain/units';
import { useLocale } from '@/providers/LocaleProvider';

import { type NumberFieldState, useNumberField } from './useNumberField';

export interface SizeFields {
  widthField: NumberFieldState;
  heightField: NumberFieldState;
  areaCm2: number | null;
}

/** The width and height of a piece of fabric. A swatch starts at the standard size. */
export function useSizeFields(fabric: 'swatch' | 'target'): SizeFields {
  const { t } = useTranslation();
  const { unitSystem } = useLocale();
  const options = {
    unit: SIZE_UNITS[unitSystem],
    initialValue: fabric === 'swatch' ? DEFAULT_SWATCH_SIZES[unitSystem] : undefined,
  };
  const widthField = useNumberField(t(`tools.calculator.${fabric}Width`), options);
  const heightField = useNumberField(t(`tools.calculator.${fabric}Height`), options);
  const areaCm2 =
    widthField.value === null || heightField.value === null ? null : widthField.value * heightField.value;

  return { widthField, heightField, areaCm2 };
}
