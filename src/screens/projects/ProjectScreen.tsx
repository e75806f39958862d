import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProjectChartsSection } from '@/components/charts/ProjectChartsSection';
import { CoverScreen } from '@/components/common/layout/CoverScreen';
import { MissingRecordScreen } from '@/components/common/layout/MissingRecordScreen';
import { CountersSection } from '@/components/counter/CountersSection';
import { MeasurementsSection } from '@/components/projects/detail/MeasurementsSection';
import { NotesSection } from '@/components/projects/detail/NotesSection';
import { ProjectBanner } from '@/components/projects/detail/ProjectBanner';
import { ProjectTotalsCard } from '@/components/projects/detail/ProjectTotalsCard';
import { useProjectMenu } from '@/components/projects/detail/useProjectMenu';
import { MoneySection } from '@/components/projects/money/MoneySection';
import { StatusChips } from '@/components/projects/status/StatusChips';
import { YarnUsedSection } from '@/components/projects/usage/YarnUsedSection';
import { TimeSection } from '@/components/time/TimeSection';
import { useToday } from '@/hooks/useCurrentTime';
import { joinDetails } from '@/i18n/joinDetails';
import type { RouteProps } from '@/navigation/routes';
import { useLocale } from '@/providers/LocaleProvider';
import { useDatabase } from '@/providers/StoreContext';
import { selectProject } from '@/store/selectors/projectSelectors';

const COVER_HEIGHT = 108;

export function ProjectScreen({ route, navigation }: RouteProps<'Project'>): ReactNode {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const { formatNeedle, formatDate } = useLocale();
  const today = useToday();
  const openProjectMenu = useProjectMenu();
  const project = useDatabase((database) => selectProject(database, projectId));
  if (!project) return <MissingRecordScreen />;

  const subtitle = joinDetails(
    project.patternName,
    project.needleMm !== null && formatNeedle(project.needleMm),
    project.startDate && t('projects.castOnDate', { date: formatDate(project.startDate, today) }),
    project.status === 'finished' &&
      project.finishDate &&
      t('projects.finishedDate', { date: formatDate(project.finishDate, today) }),
  );

  return (
    <CoverScreen
      title={project.name}
      subtitle={subtitle}
      cover={<ProjectBanner projectId={projectId} />}
      coverHeight={COVER_HEIGHT}
      actions={[
        {
          icon: Pencil,
          label: t('projects.editProject'),
          onPress: () => navigation.navigate('ProjectEditor', { projectId }),
        },
        { icon: Ellipsis, label: t('common.more'), onPress: () => openProjectMenu(project) },
      ]}
    >
      <StatusChips project={project} />
      <ProjectTotalsCard projectId={projectId} />
      <CountersSection projectId={projectId} />
      <YarnUsedSection projectId={projectId} />
      <MeasurementsSection projectId={projectId} />
      <TimeSection projectId={projectId} />
      <MoneySection project={project} />
      <NotesSection project={project} />
      <ProjectChartsSection projectId={projectId} />
    </CoverScreen>
  );
}
