import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { RowGroup } from '@/components/common/content/RowGroup';
import { Button } from '@/components/common/controls/Button';
import { Sheet } from '@/components/common/overlays/Sheet';
import { useDatabase } from '@/providers/StoreContext';
import { selectReturnableUsages } from '@/store/selectors/projectSelectors';

import { UsageRow } from './UsageRow';
import { useUsageSheets } from './useUsageSheets';

interface LeftoversSheetProps {
  projectId: string;
  onClose: () => void;
}

export function LeftoversSheet({ projectId, onClose }: LeftoversSheetProps): ReactNode {
  const { t } = useTranslation();
  const { openNewUsage, openUsage } = useUsageSheets(projectId, 'leftover');
  const usages = useDatabase((database) => selectReturnableUsages(database, projectId));

  return (
    <Sheet
      title={t('usage.weighLeftovers')}
      onClose={onClose}
      footer={<Button label={t('usage.add')} icon={Plus} variant="secondary" onPress={openNewUsage} />}
    >
      <AppText tone="muted">{t('usage.leftoversMessage')}</AppText>
      {usages.length > 0 && (
        <RowGroup>
          {usages.map((usage) => (
            <UsageRow key={usage.id} usage={usage} onPress={() => openUsage(usage)} />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
