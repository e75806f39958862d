import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/common/content/Section';
import { FieldRow } from '@/components/common/forms/FieldRow';
import type { SizeFields } from '@/hooks/tools/useSizeFields';

import { NumberField } from './NumberField';

interface TargetSizeSectionProps {
  target: SizeFields;
}

export function TargetSizeSection({ target }: TargetSizeSectionProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Section title={t('tools.calculator.target')}>
      <FieldRow>
        <NumberField field={target.widthField} />
        <NumberField field={target.heightField} isLast />
      </FieldRow>
    </Section>
  );
}
