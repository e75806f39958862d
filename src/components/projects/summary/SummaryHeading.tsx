import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { countDays } from '@/domain/dates';
import type { Project } from '@/domain/schemas/project';
import { useToday } from '@/hooks/useCurrentTime';
import { useIsSplitScreen } from '@/hooks/useIsSplitScreen';
import { joinDetails } from '@/i18n/joinDetails';
import { useLocale } from '@/providers/LocaleProvider';

import { ProjectCover } from '../ProjectCover';

interface SummaryHeadingProps {
  project: Project;
}

export function SummaryHeading({ project }: SummaryHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const today = useToday();
  const isSplitScreen = useIsSplitScreen();
  const { startDate, finishDate } = project;

  function formatPeriod(): string | null {
    if (!finishDate) return null;
    if (!startDate) return t('projects.finishedDate', { date: formatDate(finishDate, today) });
    return joinDetails(
      t('projects.summary.period', {
        start: formatDate(startDate, today),
        finish: formatDate(finishDate, today),
      }),
      t('projects.summary.days', { count: countDays(startDate, finishDate) }),
    );
  }

  return (
    <View className="items-center">
      <ProjectCover
        projectId={project.id}
        swatchSize="banner"
        className={clsx('w-full rounded-dialog', isSplitScreen ? 'h-24' : 'aspect-[17/10]')}
      />
      <View className="-mt-9 h-[70px] w-[70px] items-center justify-center rounded-pill border-[5px] border-background bg-primary">
        <Icon icon={Check} tone="on-primary" size={30} />
      </View>
      <AppText role="heading" variant="display" className="mt-3 text-center">
        {t('projects.summary.title')}
      </AppText>
      <AppText tone="muted" className="text-center">
        {joinDetails(project.name, formatPeriod())}
      </AppText>
    </View>
  );
}
