import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Play from 'lucide-react-native/icons/play';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/common/controls/Chip';
import { useMenu } from '@/components/common/overlays/useMenu';
import { getLocalDate } from '@/domain/dates';
import { applyStatus } from '@/domain/projects/status';
import {
  hasOrderedDates,
  type Project,
  PROJECT_STATUSES,
  type ProjectStatus,
} from '@/domain/schemas/project';
import { useServices } from '@/providers/ServicesContext';

import { useProjectUpdate } from './useProjectUpdate';

const STATUS_ICONS = { active: Play, planned: CalendarClock, finished: CircleCheck, frogged: Undo2 };

interface StatusChipsProps {
  project: Project;
}

export function StatusChips({ project }: StatusChipsProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const navigation = useNavigation();
  const openMenu = useMenu();
  const requestUpdate = useProjectUpdate();
  const statusLabel = t(`projects.status.${project.status}`);

  function openSummary(): void {
    navigation.navigate('FinishSummary', { projectId: project.id });
  }

  function changeStatus(status: ProjectStatus): void {
    if (status === project.status) return;

    const changes = applyStatus(project, status, getLocalDate(clock.getCurrentTime()));
    if (!hasOrderedDates(changes)) {
      navigation.navigate('ProjectEditor', { projectId: project.id, status });
      return;
    }
    requestUpdate({ project, changes, onSaved: status === 'finished' ? openSummary : undefined });
  }

  function openStatusMenu(): void {
    const items = PROJECT_STATUSES.map((status) => ({
      label: t(`projects.status.${status}`),
      icon: STATUS_ICONS[status],
      isSelected: status === project.status,
      onPress: () => changeStatus(status),
    }));
    openMenu(t('projects.fields.status'), items);
  }

  return (
    <View className="-my-1 flex-row flex-wrap gap-x-2">
      <Chip
        label={statusLabel}
        accessibilityLabel={t('common.labeledValue', {
          label: t('projects.fields.status'),
          value: statusLabel,
        })}
        variant="tint"
        trailingIcon={ChevronDown}
        onPress={openStatusMenu}
      />
      {project.status === 'planned' && (
        <Chip label={t('projects.castOn')} icon={Play} onPress={() => changeStatus('active')} />
      )}
      {project.status === 'active' && (
        <Chip label={t('projects.markFinished')} icon={Check} onPress={() => changeStatus('finished')} />
      )}
      {project.status === 'finished' && (
        <Chip label={t('projects.summary.open')} icon={Award} onPress={openSummary} />
      )}
      {project.status === 'frogged' && (
        <Chip label={t('projects.reopen')} icon={Play} onPress={() => changeStatus('active')} />
      )}
    </View>
  );
}
