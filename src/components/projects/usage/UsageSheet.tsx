import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/content/Card';
import { ListRow } from '@/components/common/content/ListRow';
import { TextButton } from '@/components/common/controls/TextButton';
import { FormSheet } from '@/components/common/forms/FormSheet';
import { SegmentedField } from '@/components/common/forms/SegmentedField';
import { useYarnPicker } from '@/components/stash/picker/useYarnPicker';
import { YarnRow } from '@/components/stash/picker/YarnRow';
import { YarnCover } from '@/components/stash/YarnCover';
import type { UsageEntryMode } from '@/domain/projects/usageForm';
import type { YarnUsage } from '@/domain/schemas/project';
import { useSaving } from '@/hooks/useSaving';
import { useUsageForm } from '@/hooks/useUsageForm';
import { useActions } from '@/providers/StoreContext';

import { UsageFields } from './UsageFields';
import { UsagePreview } from './UsagePreview';

const ENTRY_MODES: UsageEntryMode[] = ['grams', 'skeins', 'leftover'];

interface UsageSheetProps {
  projectId: string;
  initialYarnId: string | null;
  initialMode: UsageEntryMode;
  editedUsage?: YarnUsage;
  onClose: () => void;
}

export function UsageSheet({
  projectId,
  initialYarnId,
  initialMode,
  editedUsage,
  onClose,
}: UsageSheetProps): ReactNode {
  const { t } = useTranslation();
  const { deleteYarnUsage } = useActions();
  const { deleteWithUndo } = useSaving();
  const pickYarn = useYarnPicker();
  const [yarnId, setYarnId] = useState(initialYarnId);
  const { form, mode, yarn, storedUsage, availableGrams, preview, saveUsage } = useUsageForm({
    projectId,
    yarnId,
    editedUsage,
    initialMode,
  });

  const changeButton = (
    <TextButton
      label={t('usage.changeYarn')}
      onPress={() => pickYarn((pickedYarn) => setYarnId(pickedYarn.id))}
    />
  );

  return (
    <FormSheet
      title={t('usage.title')}
      form={form}
      onSave={saveUsage}
      onDelete={
        editedUsage && (() => deleteWithUndo(t('usage.deleted'), () => deleteYarnUsage(editedUsage.id)))
      }
      onClose={onClose}
    >
      <Card>
        {yarn ? (
          <YarnRow yarn={yarn} trailing={!editedUsage && changeButton} />
        ) : (
          <ListRow
            leading={<YarnCover yarn={undefined} />}
            title={storedUsage?.yarnNameSnapshot ?? ''}
            subtitle={t('usage.deletedYarn')}
          />
        )}
      </Card>
      {yarn && (
        <SegmentedField
          control={form.control}
          name="mode"
          label={t('usage.entryMode')}
          isLabelHidden
          segments={ENTRY_MODES.map((mode) => ({ value: mode, label: t(`usage.modes.${mode}`) }))}
        />
      )}
      <UsageFields control={form.control} calculatedLengthM={preview?.enteredAmount.lengthUsedM} />
      <UsagePreview
        mode={mode}
        yarn={yarn}
        storedUsage={storedUsage}
        isEditing={editedUsage !== undefined}
        availableGrams={availableGrams}
        enteredTotalGrams={preview?.totalAmount.gramsUsed}
      />
    </FormSheet>
  );
}
