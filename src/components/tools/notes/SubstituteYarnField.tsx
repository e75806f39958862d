import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SubstitutionNoteFields, SubstitutionNoteFormValues } from '@/domain/tools/substitutionNoteForm';
import { useDatabase } from '@/providers/StoreContext';
import { selectYarn } from '@/store/selectors/yarnSelectors';

import { DeletedYarnCard } from './DeletedYarnCard';
import { SubstituteYarnDetails } from './SubstituteYarnDetails';
import { StashYarnSection } from '../yarn/StashYarnSection';

interface SubstituteYarnFieldProps {
  control: Control<SubstitutionNoteFormValues, unknown, SubstitutionNoteFields>;
}

export function SubstituteYarnField({ control }: SubstituteYarnFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field: yarnIdField } = useController({ control, name: 'yarnId' });
  const { field: snapshotField } = useController({ control, name: 'yarnNameSnapshot' });
  const yarn = useDatabase((database) => selectYarn(database, yarnIdField.value));

  function handleChange(yarnId: string | null): void {
    yarnIdField.onChange(yarnId);
    snapshotField.onChange(null);
  }

  return (
    <StashYarnSection
      title={t('tools.notes.fields.yarn')}
      yarn={yarn}
      onChange={handleChange}
      yarnDetails={yarn && <SubstituteYarnDetails yarn={yarn} />}
      pickPrompt={t('tools.notes.fields.yarnPrompt')}
      fallback={
        snapshotField.value && (
          <DeletedYarnCard name={snapshotField.value} onRemove={() => handleChange(null)} />
        )
      }
    />
  );
}
