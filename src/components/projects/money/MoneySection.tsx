import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/content/Card';
import { Divider } from '@/components/common/content/Divider';
import { Section } from '@/components/common/content/Section';
import { ValueRow } from '@/components/common/content/ValueRow';
import { AddButton } from '@/components/common/controls/AddButton';
import { Touchable } from '@/components/common/controls/Touchable';
import { useOverlay } from '@/components/common/overlays/useOverlay';
import type { CostLine, Project } from '@/domain/schemas/project';
import { useLocale } from '@/providers/LocaleProvider';
import { useActions, useDatabase } from '@/providers/StoreContext';
import { selectCostLines, selectProjectCost, selectUnpricedUsages } from '@/store/selectors/projectSelectors';

import { AmountSheet } from './AmountSheet';
import { CostLineSheet } from './CostLineSheet';
import { MissingPriceNotice } from './MissingPriceNotice';
import { ProfitPanel } from './ProfitPanel';

const ROW_CLASS = 'min-h-11 justify-center py-1';

interface MoneySectionProps {
  project: Project;
}

export function MoneySection({ project: { id: projectId, estimatedValue } }: MoneySectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const { updateProject } = useActions();
  const openOverlay = useOverlay();
  const costLines = useDatabase((database) => selectCostLines(database, projectId));
  const unpricedUsages = useDatabase((database) => selectUnpricedUsages(database, projectId));
  const { yarnCost, totalCost } = useDatabase((database) => selectProjectCost(database, projectId));

  function openCostLineSheet(costLine?: CostLine): void {
    openOverlay((closeOverlay) => (
      <CostLineSheet projectId={projectId} costLine={costLine} onClose={closeOverlay} />
    ));
  }

  function openEstimatedValueSheet(): void {
    openOverlay((closeOverlay) => (
      <AmountSheet
        title={t('money.estimatedValue')}
        label={t('money.estimatedValueField')}
        amount={estimatedValue}
        onSave={(amount) => updateProject(projectId, { estimatedValue: amount })}
        onClose={closeOverlay}
      />
    ));
  }

  return (
    <Section
      title={t('money.title')}
      action={<AddButton accessibilityLabel={t('money.addCost')} onPress={openCostLineSheet} />}
    >
      <Card className="px-4 py-1.5">
        <View className={ROW_CLASS}>
          <ValueRow
            label={t('money.yarn')}
            value={yarnCost === 0 && unpricedUsages.length > 0 ? t('usage.noPrice') : formatMoney(yarnCost)}
            emphasis="none"
          />
        </View>
        {unpricedUsages.map((usage) => (
          <MissingPriceNotice key={usage.id} usage={usage} />
        ))}
        {costLines.map((costLine) => (
          <Touchable key={costLine.id} onPress={() => openCostLineSheet(costLine)} className={ROW_CLASS}>
            <ValueRow label={costLine.label} value={formatMoney(costLine.amount)} emphasis="none" />
          </Touchable>
        ))}
        <Divider />
        <View className={ROW_CLASS}>
          <ValueRow label={t('money.totalCost')} value={formatMoney(totalCost)} emphasis="both" />
        </View>
        <Touchable onPress={openEstimatedValueSheet} className={ROW_CLASS}>
          <ValueRow
            label={t('money.estimatedValue')}
            value={estimatedValue === null ? t('common.add') : formatMoney(estimatedValue)}
            emphasis="both"
            valueTone="primary"
            valueIcon={Pencil}
          />
        </Touchable>
        {estimatedValue !== null && (
          <ProfitPanel projectId={projectId} estimatedValue={estimatedValue} totalCost={totalCost} />
        )}
      </Card>
    </Section>
  );
}
