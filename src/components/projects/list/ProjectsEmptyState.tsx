import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KnitSwatch } from '@/components/common/artwork/KnitSwatch';
import { EmptyState } from '@/components/common/content/EmptyState';
import { Button } from '@/components/common/controls/Button';
import { isClosedStatus } from '@/domain/projects/status';
import type { ProjectStatus } from '@/domain/schemas/project';
import { DEFAULT_YARN_COLOR, PALETTES } from '@/styles/theme';

const SWATCH_COLORS = [DEFAULT_YARN_COLOR, PALETTES.light.background];

interface ProjectsEmptyStateProps {
  status: ProjectStatus;
  onAdd: () => void;
  onShowActive: () => void;
}

export function ProjectsEmptyState({ status, onAdd, onShowActive }: ProjectsEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const hasFabric = status === 'active' || status === 'finished';

  return (
    <EmptyState
      title={t(`projects.empty.${status}.title`)}
      message={t(`projects.empty.${status}.message`)}
      artwork={hasFabric ? <KnitSwatch colors={SWATCH_COLORS} /> : undefined}
    >
      {isClosedStatus(status) ? (
        <Button label={t('projects.showActive')} variant="secondary" onPress={onShowActive} />
      ) : (
        <Button
          label={t(status === 'planned' ? 'projects.planProject' : 'projects.startProject')}
          icon={Plus}
          onPress={onAdd}
        />
      )}
    </EmptyState>
  );
}
