import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/controls/Button';
import { useConfirmation } from '@/components/common/overlays/useConfirmation';
import type { Yarn } from '@/domain/schemas/yarn';
import { useSaving } from '@/hooks/useSaving';
import { useActions, useDatabase } from '@/providers/StoreContext';
import { selectYarnUsages } from '@/store/selectors/yarnSelectors';

interface DeleteYarnButtonProps {
  yarn: Yarn;
  onDeleted: () => void;
}

export function DeleteYarnButton({ yarn, onDeleted }: DeleteYarnButtonProps): ReactNode {
  const { t } = useTranslation();
  const { deleteYarn } = useActions();
  const { trySave } = useSaving();
  const requestConfirmation = useConfirmation();
  const usages = useDatabase((database) => selectYarnUsages(database, yarn.id));

  function confirmDelete(): void {
    const projectCount = new Set(usages.map((usage) => usage.projectId)).size;
    requestConfirmation({
      title: t('common.deleteTitle', { name: yarn.name }),
      message:
        projectCount > 0 ? t('stash.deleteMessageInUse', { count: projectCount }) : t('stash.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm() {
        if (trySave(() => deleteYarn(yarn.id))) onDeleted();
      },
    });
  }

  return (
    <Button
      label={t('stash.deleteYarn')}
      icon={Trash2}
      variant="dangerTint"
      className="mt-3"
      onPress={confirmDelete}
    />
  );
}
