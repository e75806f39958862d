import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/components/common/forms/FieldFrame';
import type { YarnForm } from '@/hooks/useYarnForm';

import { WeightClassChips } from '../WeightClassChips';

interface WeightClassFieldProps {
  form: YarnForm;
}

export function WeightClassField({ form }: WeightClassFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'weightClass' });

  return (
    <FieldFrame label={t('stash.fields.weightClass')}>
      <WeightClassChips chipRole="radio" selection={[field.value]} onPress={field.onChange} />
    </FieldFrame>
  );
}
