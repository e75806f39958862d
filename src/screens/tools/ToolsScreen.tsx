import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/layout/Screen';
import { TabHeader } from '@/components/common/layout/TabHeader';

export function ToolsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <TabHeader title={t('common.tabs.tools')} />
    </Screen>
  );
}
