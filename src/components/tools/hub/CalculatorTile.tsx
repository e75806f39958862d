import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/content/Card';
import { IconBadge } from '@/components/common/IconBadge';

import { type CalculatorName, CALCULATORS } from '../toolCatalog';

interface CalculatorTileProps {
  name: CalculatorName;
}

export function CalculatorTile({ name }: CalculatorTileProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { routeName, icon } = CALCULATORS[name];

  return (
    <Card onPress={() => navigation.navigate(routeName)} className="grow py-3.5 pl-3.5 pr-2">
      <IconBadge icon={icon} />
      <AppText variant="strong" className="mt-2.5">
        {t(`tools.${name}.title`)}
      </AppText>
      <AppText variant="caption" tone="muted" className="mt-0.5">
        {t(`tools.${name}.subtitle`)}
      </AppText>
    </Card>
  );
}
