import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/common/content/Section';
import { FieldRow } from '@/components/common/forms/FieldRow';
import { FormField } from '@/components/common/forms/FormField';
import { FormScreen } from '@/components/common/forms/FormScreen';
import { MissingRecordScreen } from '@/components/common/layout/MissingRecordScreen';
import { PhotosField } from '@/components/photos/PhotosField';
import { usePhotoEditor } from '@/components/photos/usePhotoEditor';
import { BalancePreview } from '@/components/stash/editor/BalancePreview';
import { ColorField } from '@/components/stash/editor/ColorField';
import { DeleteYarnButton } from '@/components/stash/editor/DeleteYarnButton';
import { FiberFields } from '@/components/stash/editor/FiberFields';
import { SkeinFields } from '@/components/stash/editor/SkeinFields';
import { WeightClassField } from '@/components/stash/editor/WeightClassField';
import type { YarnFormResult } from '@/domain/stash/yarnForm';
import { useSaving } from '@/hooks/useSaving';
import { useYarnForm } from '@/hooks/useYarnForm';
import type { RouteProps } from '@/navigation/routes';
import { useSnackbar } from '@/providers/SnackbarProvider';
import { useActions, useDatabase } from '@/providers/StoreContext';
import { selectYarn } from '@/store/selectors/yarnSelectors';

export function YarnEditorScreen({ route, navigation }: RouteProps<'YarnEditor'>): ReactNode {
  const { yarnId, sourceYarnId, draft } = route.params;
  const { t } = useTranslation();
  const { createYarn, updateYarn } = useActions();
  const { trySave } = useSaving();
  const showSnackbar = useSnackbar();
  const yarn = useDatabase((database) => selectYarn(database, yarnId));
  const { form, rules } = useYarnForm(yarnId ?? sourceYarnId);
  const { control } = form;
  const photoEditor = usePhotoEditor({
    form,
    ownerType: 'yarn',
    ownerId: yarnId,
    sourceOwnerId: sourceYarnId,
    restoredDraft: draft,
    createDraft: (content) => ({ kind: 'yarn', yarnId, sourceYarnId, ...content }),
  });
  const { photoPaths, checkImportFinished, allowExit } = photoEditor;
  if (yarnId && !yarn) return <MissingRecordScreen />;

  /** Returns the id of the saved yarn. */
  function saveYarn({ fiberParts, ...input }: YarnFormResult): string {
    if (!yarnId) return createYarn(input, { fiberParts, photoPaths });
    updateYarn(yarnId, input, { fiberParts, photoPaths });
    return yarnId;
  }

  function handleSave(values: YarnFormResult): void {
    if (!checkImportFinished()) return;
    trySave(() => {
      const savedYarnId = saveYarn(values);
      allowExit();
      if (sourceYarnId) {
        navigation.popTo('Yarn', { yarnId: savedYarnId });
        showSnackbar({ message: t('stash.duplicateSaved') });
      } else {
        navigation.goBack();
      }
    });
  }

  function handleDeleted(): void {
    allowExit();
    navigation.popToTop();
  }

  const newYarnTitle = t(sourceYarnId ? 'stash.duplicateYarn' : 'stash.newYarn');

  return (
    <FormScreen title={yarn ? t('stash.editYarn') : newYarnTitle} form={form} onSave={handleSave}>
      <PhotosField editor={photoEditor} />
      <FormField
        control={control}
        name="name"
        label={t('common.name')}
        autoFocus={!yarnId && !sourceYarnId && !draft}
      />
      <FormField
        control={control}
        name="brand"
        label={t('stash.fields.brand')}
        placeholder={t('common.optional')}
      />
      <FieldRow>
        <FormField
          control={control}
          name="colorway"
          label={t('stash.fields.colorway')}
          placeholder={t('common.optional')}
        />
        <ColorField form={form} />
      </FieldRow>
      <WeightClassField form={form} />
      <SkeinFields form={form} rules={rules} />
      {yarn && <BalancePreview form={form} rules={rules} yarnId={yarn.id} />}
      <FiberFields form={form} />
      <Section title={t('stash.editor.moreDetails')}>
        <FieldRow>
          <FormField control={control} name="dyeLot" label={t('stash.fields.dyeLot')} kind="code" />
          <FormField control={control} name="storageLocation" label={t('stash.fields.storageLocation')} />
        </FieldRow>
        <FormField control={control} name="notes" label={t('common.notes')} kind="multiline" />
      </Section>
      {yarn && <DeleteYarnButton yarn={yarn} onDeleted={handleDeleted} />}
    </FormScreen>
  );
}
