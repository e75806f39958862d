import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { FormScrollView } from '@/components/common/forms/FormScrollView';
import { Screen, useContentPadding } from '@/components/common/layout/Screen';
import { ScreenHeader } from '@/components/common/layout/ScreenHeader';
import { UnitPairSection } from '@/components/tools/units/UnitPairSection';

/** Keeps the second field of a pair above the keyboard when it wraps under the focused one. */
const KEYBOARD_CLEARANCE = 130;

export function UnitConverterScreen(): ReactNode {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();

  return (
    <Screen>
      <ScreenHeader title={t('tools.units.title')} />
      <FormScrollView contentStyle={contentPadding} keyboardClearance={KEYBOARD_CLEARANCE}>
        <AppText variant="note" tone="muted">
          {t('tools.units.help')}
        </AppText>
        <UnitPairSection title={t('tools.units.quantities.length')} metricUnit="m" usUnit="yd" />
        <UnitPairSection title={t('tools.units.quantities.size')} metricUnit="cm" usUnit="in" />
        <UnitPairSection title={t('tools.units.quantities.weight')} metricUnit="g" usUnit="oz" />
      </FormScrollView>
    </Screen>
  );
}
