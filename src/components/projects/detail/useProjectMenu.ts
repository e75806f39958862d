import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/common/overlays/useConfirmation';
import { useMenu } from '@/components/common/overlays/useMenu';
import { sumValues } from '@/domain/numbers';
import type { Project } from '@/domain/schemas/project';
import { useSaving } from '@/hooks/useSaving';
import { useLocale } from '@/providers/LocaleProvider';
import { useActions, useAppStore } from '@/providers/StoreContext';
import { selectReturnableUsages } from '@/store/selectors/projectSelectors';

export function useProjectMenu(): (project: Project) => void {
  const { t } = useTranslation();
  const { formatGrams } = useLocale();
  const navigation = useNavigation();
  const store = useAppStore();
  const { deleteProject } = useActions();
  const { trySave } = useSaving();
  const openMenu = useMenu();
  const requestConfirmation = useConfirmation();

  function confirmDelete(project: Project): void {
    const returnedGrams = sumValues(
      selectReturnableUsages(store.getState(), project.id),
      (usage) => usage.gramsUsed,
    );
    requestConfirmation({
      title: t('common.deleteTitle', { name: project.name }),
      message:
        returnedGrams > 0
          ? t('projects.deleteMessageWithYarn', { grams: formatGrams(returnedGrams) })
          : t('projects.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm() {
        if (trySave(() => deleteProject(project.id))) navigation.goBack();
      },
    });
  }

  return (project) => {
    const projectId = project.id;
    openMenu(project.name, [
      {
        label: t('projects.editProject'),
        icon: Pencil,
        onPress: () => navigation.navigate('ProjectEditor', { projectId }),
      },
      { label: t('time.timeLog'), icon: Clock, onPress: () => navigation.navigate('TimeLog', { projectId }) },
      {
        label: t('projects.deleteProject'),
        icon: Trash2,
        isDestructive: true,
        onPress: () => confirmDelete(project),
      },
    ]);
  };
}
