import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { EmptyRow } from '@/components/common/content/EmptyRow';
import { Section } from '@/components/common/content/Section';
import { TextButton } from '@/components/common/controls/TextButton';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import type { Project } from '@/domain/schemas/project';
import { useDatabase } from '@/providers/StoreContext';
import { selectPhotoPaths } from '@/store/selectors/photoSelectors';

interface NotesSectionProps {
  project: Project;
}

export function NotesSection({ project }: NotesSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photoPaths = useDatabase((database) => selectPhotoPaths(database, 'project', project.id));

  function handleEdit(): void {
    navigation.navigate('ProjectEditor', { projectId: project.id });
  }

  return (
    <Section
      title={t('projects.notes.title')}
      action={
        <TextButton
          label={t('common.edit')}
          accessibilityLabel={t('projects.notes.edit')}
          onPress={handleEdit}
        />
      }
    >
      {project.notes.trim() === '' ? (
        <EmptyRow message={t('projects.notes.empty')} onPress={handleEdit} />
      ) : (
        <AppText selectable>{project.notes}</AppText>
      )}
      <PhotoStrip photoPaths={photoPaths} />
    </Section>
  );
}
