import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/content/Card';
import { ProgressFill } from '@/components/common/content/ProgressFill';
import { Icon } from '@/components/common/Icon';
import type { Project } from '@/domain/schemas/project';
import { joinDetails } from '@/i18n/joinDetails';
import { useLocale } from '@/providers/LocaleProvider';
import { useDatabase } from '@/providers/StoreContext';
import { selectProjectProgress } from '@/store/selectors/projectSelectors';

import { ProjectCover } from '../ProjectCover';

interface ProjectCardProps {
  project: Project;
}

export function ProjectCard({ project }: ProjectCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatDuration } = useLocale();
  const navigation = useNavigation();
  const { rowCount, percent, loggedMinutes } = useDatabase((database) =>
    selectProjectProgress(database, project.id),
  );

  return (
    <Card onPress={() => navigation.navigate('Project', { projectId: project.id })} className="mb-3">
      {/* The key stops a recycled card from animating from another project's progress. */}
      {percent !== null && <ProgressFill key={project.id} percent={percent} />}
      <View className="flex-row items-center gap-3 p-3 pr-4">
        <ProjectCover projectId={project.id} className="h-20 w-20 rounded-field" />
        <View className="flex-1 gap-1">
          <AppText variant="caption" tone="muted">
            {joinDetails(t(`projects.status.${project.status}`), percent !== null && `${percent}%`)}
          </AppText>
          <AppText variant="heading" numberOfLines={2}>
            {project.name}
          </AppText>
          <View className="flex-row items-center gap-1">
            <Icon icon={Clock} tone="muted" size={14} />
            <AppText variant="caption" tone="muted" className="shrink">
              {formatDuration(loggedMinutes)}
            </AppText>
          </View>
        </View>
        <View className="items-end">
          <AppText variant="metric">{formatNumber(rowCount)}</AppText>
          <AppText variant="caption" tone="muted">
            {t('projects.rows', { count: rowCount })}
          </AppText>
        </View>
      </View>
    </Card>
  );
}
