import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Section } from '@/components/common/content/Section';
import { AddButton } from '@/components/common/controls/AddButton';
import { Chip } from '@/components/common/controls/Chip';
import { IconButton } from '@/components/common/controls/IconButton';
import { FormField } from '@/components/common/forms/FormField';
import { ScrollingRow } from '@/components/common/layout/ScrollingRow';
import { useFiberRows } from '@/hooks/useFiberRows';
import type { YarnForm } from '@/hooks/useYarnForm';

import { FiberTotal } from './FiberTotal';

const MIN_FIELD_WIDTH = 100;

interface FiberFieldsProps {
  form: YarnForm;
}

export function FiberFields({ form }: FiberFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const fiberRows = useFiberRows(form);
  const { rowIds, activeRowId, suggestions, setActiveRowId } = fiberRows;
  const fieldWidth = MIN_FIELD_WIDTH * fontScale;

  const suggestionChips = suggestions.length > 0 && (
    <ScrollingRow>
      {suggestions.map((fiber) => (
        <Chip
          key={fiber}
          label={fiber}
          variant="tint"
          icon={activeRowId === undefined ? Plus : undefined}
          onPress={() => fiberRows.applySuggestion(fiber)}
        />
      ))}
    </ScrollingRow>
  );

  return (
    <Section
      title={t('stash.fiber.title')}
      action={<AddButton accessibilityLabel={t('stash.fiber.add')} onPress={fiberRows.addRow} />}
    >
      {rowIds.map((rowId, rowIndex) => (
        <View key={rowId} className="gap-1">
          <View className="flex-row flex-wrap items-start gap-2.5">
            <View className="grow" style={{ flexBasis: fieldWidth }}>
              <FormField
                control={form.control}
                name={`fiberParts.${rowIndex}.fiber`}
                label={t('stash.fiber.nameField', { position: rowIndex + 1 })}
                isLabelHidden
                placeholder={t('stash.fiber.title')}
                onFocus={() => setActiveRowId(rowId)}
              />
            </View>
            <View style={{ width: fieldWidth }}>
              <FormField
                control={form.control}
                name={`fiberParts.${rowIndex}.percent`}
                label={t('stash.fiber.percentField', { position: rowIndex + 1 })}
                isLabelHidden
                kind="decimal"
                suffix="%"
                onFocus={() => setActiveRowId(undefined)}
              />
            </View>
            <View className="pt-0.5">
              <IconButton
                icon={Minus}
                label={t('stash.fiber.remove', { position: rowIndex + 1 })}
                variant="tint"
                onPress={() => fiberRows.removeRow(rowIndex)}
              />
            </View>
          </View>
          {rowId === activeRowId && suggestionChips}
        </View>
      ))}
      {fiberRows.totalPercent !== 0 && (
        <FiberTotal totalPercent={fiberRows.totalPercent} isSubmitted={fiberRows.isSubmitted} />
      )}
      {activeRowId === undefined && suggestionChips}
    </Section>
  );
}
