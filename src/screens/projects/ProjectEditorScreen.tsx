import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/common/forms/DateField';
import { FieldFrame } from '@/components/common/forms/FieldFrame';
import { FieldRow } from '@/components/common/forms/FieldRow';
import { FormField } from '@/components/common/forms/FormField';
import { FormScreen } from '@/components/common/forms/FormScreen';
import { MissingRecordScreen } from '@/components/common/layout/MissingRecordScreen';
import { PhotosField } from '@/components/photos/PhotosField';
import { usePhotoEditor } from '@/components/photos/usePhotoEditor';
import { StatusControl } from '@/components/projects/status/StatusControl';
import { useProjectUpdate } from '@/components/projects/status/useProjectUpdate';
import type { ProjectFormResult } from '@/domain/projects/projectForm';
import { useProjectForm } from '@/hooks/useProjectForm';
import { useSaving } from '@/hooks/useSaving';
import type { RouteProps } from '@/navigation/routes';
import { useActions, useDatabase } from '@/providers/StoreContext';
import { selectProject } from '@/store/selectors/projectSelectors';

export function ProjectEditorScreen({ route, navigation }: RouteProps<'ProjectEditor'>): ReactNode {
  const { t } = useTranslation();
  const { createProject } = useActions();
  const { trySave } = useSaving();
  const requestUpdate = useProjectUpdate();
  const project = useDatabase((database) => selectProject(database, route.params.projectId));
  const { form, status, changeStatus, usNeedleSize } = useProjectForm(project, route.params.status);
  const { control } = form;
  const photoEditor = usePhotoEditor({
    form,
    ownerType: 'project',
    ownerId: project?.id,
    restoredDraft: route.params.draft,
    createDraft: (content) => ({ kind: 'project', projectId: project?.id, ...content }),
  });
  const { photoPaths, checkImportFinished, allowExit } = photoEditor;
  if (route.params.projectId && !project) return <MissingRecordScreen />;

  function handleSave(values: ProjectFormResult): void {
    if (!checkImportFinished()) return;
    if (!project) {
      trySave(() => {
        const projectId = createProject(
          { ...values, estimatedValue: null },
          t('counter.defaultLabel'),
          photoPaths,
        );
        allowExit();
        navigation.replace('Project', { projectId });
      });
      return;
    }

    const isFinishing = values.status === 'finished' && project.status !== 'finished';
    requestUpdate({
      project,
      changes: values,
      photoPaths,
      onSaved() {
        allowExit();
        if (isFinishing) navigation.replace('FinishSummary', { projectId: project.id });
        else navigation.goBack();
      },
    });
  }

  return (
    <FormScreen
      title={t(project ? 'projects.editProject' : 'projects.newProject')}
      form={form}
      onSave={handleSave}
    >
      <PhotosField editor={photoEditor} />
      <FormField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('projects.fields.namePlaceholder')}
        autoFocus={!project && !route.params.draft}
      />
      <FieldRow>
        <FormField control={control} name="patternName" label={t('projects.fields.patternName')} />
        <FormField
          control={control}
          name="needleMm"
          label={t('projects.fields.needle')}
          hint={usNeedleSize === null ? undefined : t('common.usNeedleSize', { usSize: usNeedleSize })}
          kind="decimal"
          suffix="mm"
        />
      </FieldRow>
      <FieldFrame label={t('projects.fields.status')}>
        <StatusControl value={status} onChange={changeStatus} />
      </FieldFrame>
      <DateField control={control} name="startDate" label={t('projects.fields.startDate')} />
      <DateField control={control} name="finishDate" label={t('projects.fields.finishDate')} />
      <FormField control={control} name="notes" label={t('common.notes')} kind="multiline" />
    </FormScreen>
  );
}
