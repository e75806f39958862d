import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/content/RowGroup';
import { Section } from '@/components/common/content/Section';
import { NEEDLE_SIZES, type NeedleSize } from '@/domain/needles';

import { NeedleRow } from './NeedleRow';
import { Footnote } from '../calculator/Footnote';

interface NeedleTableProps {
  highlightedSizes?: NeedleSize[];
}

export function NeedleTable({ highlightedSizes = [] }: NeedleTableProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Section title={t('tools.needles.allSizes')}>
      <RowGroup>
        {NEEDLE_SIZES.map((size) => (
          <NeedleRow key={size.millimeters} size={size} isHighlighted={highlightedSizes.includes(size)} />
        ))}
      </RowGroup>
      <Footnote text={t('tools.needles.footnote')} />
    </Section>
  );
}
