import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Strand } from '@/hooks/tools/useHeldDoubleCalculator';

import { NumberField } from '../calculator/NumberField';
import { LengthPer100GramsRow } from '../yarn/LengthPer100GramsRow';
import { StashYarnSection } from '../yarn/StashYarnSection';

interface StrandSectionProps {
  strand: Strand;
}

export function StrandSection({ strand }: StrandSectionProps): ReactNode {
  const { t } = useTranslation();
  const { yarn, setYarnId, lengthField } = strand;

  return (
    <StashYarnSection
      title={lengthField.label}
      yarn={yarn}
      onChange={setYarnId}
      yarnDetails={yarn && <LengthPer100GramsRow yarn={yarn} />}
      fallback={
        <NumberField
          field={lengthField}
          isLabelHidden
          placeholder={t('tools.heldDouble.lengthPlaceholder')}
          suffix={t('tools.yarn.per100Grams', { length: lengthField.unit })}
        />
      }
    />
  );
}
