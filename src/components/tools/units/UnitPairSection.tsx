import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/content/Card';
import { Section } from '@/components/common/content/Section';
import { FieldRow } from '@/components/common/forms/FieldRow';
import { InputField } from '@/components/common/forms/InputField';
import { formatInputText } from '@/domain/numberInput';
import { nonNegativeQuantitySchema } from '@/domain/schemas/fields';
import { convertToMetric, type Unit } from '@/domain/units';
import { useNumberField } from '@/hooks/tools/useNumberField';
import { useLocale } from '@/providers/LocaleProvider';

import { Footnote } from '../calculator/Footnote';

interface UnitPairSectionProps {
  title: string;
  metricUnit: Unit;
  usUnit: Unit;
}

/** Two fields for one quantity. The field edited last keeps its text, and the other shows the conversion. */
export function UnitPairSection({ title, metricUnit, usUnit }: UnitPairSectionProps): ReactNode {
  const { t } = useTranslation();
  const { decimalSeparator } = useLocale();
  const [sourceUnit, setSourceUnit] = useState(metricUnit);
  const sourceField = useNumberField(title, { schema: nonNegativeQuantitySchema, unit: sourceUnit });

  function getFieldText(unit: Unit): string {
    if (unit === sourceUnit) return sourceField.text;
    return formatInputText({ decimalSeparator, storedValue: sourceField.value, unit });
  }

  function handleChangeText(unit: Unit, text: string): void {
    setSourceUnit(unit);
    sourceField.setText(text);
  }

  return (
    <Section title={title}>
      <Card variant="tint" className="gap-2 p-3">
        <FieldRow>
          {[metricUnit, usUnit].map((unit) => (
            <InputField
              key={unit}
              label={t(`tools.units.names.${unit}`)}
              value={getFieldText(unit)}
              onChangeText={(text) => handleChangeText(unit, text)}
              errorMessage={unit === sourceUnit ? sourceField.errorMessage : undefined}
              kind="decimal"
              suffix={unit}
              isLast
            />
          ))}
        </FieldRow>
        <Footnote text={`1 ${usUnit} = ${convertToMetric(1, usUnit)} ${metricUnit}`} />
      </Card>
    </Section>
  );
}
