import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { needleSizeSchemas } from '@/domain/tools/calculatorInput';
import { findNeedlesByDiameter, findNeedlesByUsSize, type NeedleLookup } from '@/domain/tools/needleLookup';
import type { UnitSystem } from '@/domain/units';
import { useLocale } from '@/providers/LocaleProvider';

import { type NumberFieldState, useNumberField } from './useNumberField';

interface NeedleLookupState {
  /** The system of the typed size. */
  system: UnitSystem;
  setSystem: (system: UnitSystem) => void;
  sizeField: NumberFieldState;
  lookup: NeedleLookup | null;
}

function findNeedles(system: UnitSystem, { value, text }: NumberFieldState): NeedleLookup | null {
  if (value === null) return null;
  return system === 'metric' ? findNeedlesByDiameter(value) : findNeedlesByUsSize(value, text);
}

export function useNeedleLookup(): NeedleLookupState {
  const { t } = useTranslation();
  const { unitSystem } = useLocale();
  const [system, setSystem] = useState(unitSystem);
  const sizeField = useNumberField(t(`tools.needles.size.${system}`), { schema: needleSizeSchemas[system] });

  return { system, setSystem, sizeField, lookup: findNeedles(system, sizeField) };
}
