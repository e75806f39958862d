import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/content/ListRow';
import { ProjectCover } from '@/components/projects/ProjectCover';
import { addUsageAmounts, type UsageAmount } from '@/domain/projects/usage';
import { joinDetails } from '@/i18n/joinDetails';
import { useLocale } from '@/providers/LocaleProvider';
import { useDatabase } from '@/providers/StoreContext';
import { selectProject } from '@/store/selectors/projectSelectors';

interface UsedInRowProps {
  projectId: string;
  /** The project's usages of one yarn. Must not be empty. */
  usages: UsageAmount[];
}

export function UsedInRow({ projectId, usages }: UsedInRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatGrams, formatLength } = useLocale();
  const navigation = useNavigation();
  const project = useDatabase((database) => selectProject(database, projectId));
  if (!project) return null;

  const { gramsUsed, lengthUsedM } = usages.reduce(addUsageAmounts);

  return (
    <ListRow
      leading={<ProjectCover projectId={projectId} className="h-12 w-12 rounded-field" />}
      title={project.name}
      subtitle={joinDetails(
        t(`projects.status.${project.status}`),
        formatGrams(gramsUsed),
        formatLength(lengthUsedM),
      )}
      hasChevron
      onPress={() => navigation.navigate('Project', { projectId })}
    />
  );
}
